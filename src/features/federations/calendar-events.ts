import type { SanctionedEvent } from '@/api/generated';

export function includesDate(
  { startDate, endDate }: Pick<SanctionedEvent, 'startDate' | 'endDate'>,
  date: string,
): boolean {
  return startDate <= date && date <= endDate;
}

export function hasClashOn(event: SanctionedEvent, date: string): boolean {
  return includesDate(event, date) && event.clashes.some((clash) => includesDate(clash, date));
}
