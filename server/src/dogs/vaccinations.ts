import { addYears, formatISO, parseISO, subDays } from 'date-fns';
import type { HealthRecord } from './health-record.entity.js';

export type Vaccination = Pick<HealthRecord, 'date' | 'validUntil'>;

/** Returns the last valid day: `validUntil`, or the end of one year from `date` when it is null. */
export function getVaccinationEndDate({ date, validUntil }: Vaccination): string {
  return validUntil ?? formatISO(subDays(addYears(parseISO(date), 1), 1), { representation: 'date' });
}

/** Returns the latest end date among the `vaccinations` valid on `date`, or null when none is valid. */
export function findVaccinationEndDate(vaccinations: Vaccination[], date: string): string | null {
  const endDates = vaccinations
    .filter((vaccination) => vaccination.date <= date)
    .map(getVaccinationEndDate)
    .filter((endDate) => endDate >= date);
  return endDates.sort().at(-1) ?? null;
}
