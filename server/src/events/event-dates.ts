import { differenceInCalendarDays, parseISO } from 'date-fns';
import { addCalendarDays } from '../common/time-zones.js';
import { EVENT_LIMITS } from '../domain/event-limits.js';
import { ProblemException } from '../problems/problem.exception.js';

interface DateRange {
  startDate: string;
  endDate: string;
}

export function getDayOffset(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function assertValidDateRange({ startDate, endDate }: DateRange): void {
  if (endDate < startDate) {
    throw new ProblemException('EVENT_ENDS_BEFORE_START', 'endDate is before startDate.', { field: 'endDate' });
  }
  const limit = EVENT_LIMITS.dayCount;
  if (getDayOffset(startDate, endDate) >= limit) {
    throw new ProblemException('EVENT_TOO_LONG', `The dates span more than ${limit} days.`, {
      field: 'endDate',
      params: { limit },
    });
  }
}

/** Returns the first of `dayOffsets` that moves every trial date into `range`. */
export function chooseTrialDayOffset(trialDates: string[], range: DateRange, dayOffsets: number[]): number {
  const dayOffset = dayOffsets.find((offset) =>
    trialDates.every((date) => isDateInRange(addCalendarDays(date, offset), range)),
  );
  if (dayOffset === undefined) {
    throw new ProblemException('EVENT_DATES_EXCLUDE_TRIALS', 'A trial falls outside startDate to endDate.', {
      field: 'endDate',
    });
  }
  return dayOffset;
}
