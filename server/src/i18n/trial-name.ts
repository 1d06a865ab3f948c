import type { TFunction } from 'i18next';
import type { Trial } from '../events/trial.entity.js';

export type TrialClass = Pick<Trial, 'discipline' | 'level' | 'sizeCategory'>;

export function formatTrialName(t: TFunction, { discipline, level, sizeCategory }: TrialClass): string {
  return t('common.trialName', { discipline: t(`common.discipline.${discipline}`), level, sizeCategory });
}
