import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { SanctionedEvent } from '@/api/generated';
import { toCalendarDate } from '@/lib/dates';

const MONDAY_FIRST = { weekStartsOn: 1 } as const;

/** Returns the `yyyy-MM` of `date`. */
export function toMonthKey(date: Date): string {
  return toCalendarDate(date).slice(0, 7);
}

/** Returns the calendar dates of each week that has a day in `month`, Monday first. */
export function listWeeks(month: Date): string[][] {
  return eachWeekOfInterval({ start: startOfMonth(month), end: endOfMonth(month) }, MONDAY_FIRST).map((start) =>
    eachDayOfInterval({ start, end: endOfWeek(start, MONDAY_FIRST) }).map(toCalendarDate),
  );
}

export function includesDate(
  { startDate, endDate }: Pick<SanctionedEvent, 'startDate' | 'endDate'>,
  date: string,
): boolean {
  return startDate <= date && date <= endDate;
}

export function hasClashOn(event: SanctionedEvent, date: string): boolean {
  return includesDate(event, date) && event.clashes.some((clash) => includesDate(clash, date));
}

export function isSanctioned(event: SanctionedEvent): boolean {
  return !event.isCancelled && event.sanctionRevocationReason === null;
}
