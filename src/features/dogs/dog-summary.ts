import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { OwnDog } from '@/api/generated';

/** Younger dogs show their age in months, because an entry under 18 months gets a warning. */
const MIN_MONTHS_FOR_YEARS = 24;

function formatAge(t: TFunction, birthDate: string): string {
  const monthCount = Math.max(0, differenceInMonths(new Date(), parseISO(birthDate)));
  return monthCount < MIN_MONTHS_FOR_YEARS
    ? t('dogs.ageInMonths', { count: monthCount })
    : t('dogs.ageInYears', { count: Math.floor(monthCount / 12) });
}

/** Returns "Shetland Sheepdog · Female · 4 years". */
export function formatDogSummary(t: TFunction, dog: Pick<OwnDog, 'breed' | 'sex' | 'birthDate'>): string {
  return [dog.breed, t(`dogs.sex.${dog.sex}`), formatAge(t, dog.birthDate)].join(' · ');
}
