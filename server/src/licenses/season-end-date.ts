import { addCalendarDays } from '../common/time-zones.js';
import { getSeasonStartDate } from '../domain/seasons.js';
import type { Federation } from '../federations/federation.entity.js';

/** Returns the last day on which a license of `season` is valid. */
export function getSeasonEndDate(season: number, { seasonStartMonth }: Pick<Federation, 'seasonStartMonth'>): string {
  return addCalendarDays(getSeasonStartDate(season + 1, seasonStartMonth), -1);
}
