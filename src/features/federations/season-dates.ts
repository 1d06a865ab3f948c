import { getSeasonStartDate } from '@domain/seasons';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { Formatter } from '@/i18n/formatter';

/** Returns "1 Sep 2026 – 31 Aug 2027". */
export function formatSeasonDates(format: Formatter, season: number, seasonStartMonth: number): string {
  const lastDay = subDays(parseISO(getSeasonStartDate(season + 1, seasonStartMonth)), 1);
  return `${format.date(getSeasonStartDate(season, seasonStartMonth))} – ${format.date(lastDay)}`;
}
