import type { TFunction } from 'i18next';
import type { Discipline, Level, SizeCategory } from '@/api/generated';

export const DISCIPLINES: readonly Discipline[] = ['agility', 'jumping'];
export const LEVELS: readonly Level[] = [1, 2, 3];
export const SIZE_CATEGORIES: readonly SizeCategory[] = ['S', 'M', 'I', 'L'];

interface TrialClass {
  discipline: Discipline;
  level: number;
  sizeCategory?: SizeCategory;
}

/** Returns "Agility · Level 2 · M", or "Agility · Level 2" without a `sizeCategory`. */
export function formatTrialName(t: TFunction, { discipline, level, sizeCategory }: TrialClass): string {
  return [t(`sport.discipline.${discipline}`), t('sport.levelNumber', { level }), sizeCategory]
    .filter(Boolean)
    .join(' · ');
}
