import { tz } from '@date-fns/tz';
import { addDays, format, parseISO } from 'date-fns';

/** Returns the calendar date (`yyyy-MM-dd`) of `instant` in `timeZone`. */
export function toLocalDate(instant: Date, timeZone: string): string {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** Returns the wall-clock time (`yyyy-MM-ddTHH:mm`) of `instant` in `timeZone`. */
export function toLocalDateTime(instant: Date, timeZone: string): string {
  return format(instant, "yyyy-MM-dd'T'HH:mm", { in: tz(timeZone) });
}

/** Returns the instant at which clocks in `timeZone` show `localDateTime` (`yyyy-MM-ddTHH:mm`). */
export function toInstant(localDateTime: string, timeZone: string): Date {
  return new Date(parseISO(localDateTime, { in: tz(timeZone) }).getTime());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}
