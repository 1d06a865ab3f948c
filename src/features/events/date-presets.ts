import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { subDays } from 'date-fns/subDays';
import { toCalendarDate } from '@/lib/dates';
import type { DateFilter } from './catalogue-params';

export interface DatePreset {
  name: 'upcoming' | 'thisWeekend' | 'next30Days' | 'next3Months' | 'past';
  filter: DateFilter;
}

function createRange(firstDay: Date, lastDay: Date): DateFilter {
  return { dateFrom: toCalendarDate(firstDay), dateTo: toCalendarDate(lastDay) };
}

export function listDatePresets(today: Date): DatePreset[] {
  const sunday = endOfISOWeek(today);
  return [
    { name: 'upcoming', filter: {} },
    { name: 'thisWeekend', filter: createRange(subDays(sunday, 1), sunday) },
    { name: 'next30Days', filter: createRange(today, addDays(today, 30)) },
    { name: 'next3Months', filter: createRange(today, addMonths(today, 3)) },
    { name: 'past', filter: { period: 'past' } },
  ];
}

/** Returns the preset equal to `dateFilter`, or undefined for a custom range. */
export function findDatePreset({ period, dateFrom, dateTo }: DateFilter, today: Date): DatePreset | undefined {
  return listDatePresets(today).find(
    ({ filter }) => filter.period === period && filter.dateFrom === dateFrom && filter.dateTo === dateTo,
  );
}
