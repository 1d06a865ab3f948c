import { format } from 'date-fns/format';

/** Returns the calendar date (`yyyy-MM-dd`) of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
