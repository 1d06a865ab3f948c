import { toLocalDate } from '../common/time-zones.js';
import { getSeason } from '../domain/seasons.js';
import type { Federation } from './federation.entity.js';

export function getCurrentSeason(federation: Pick<Federation, 'timeZone' | 'seasonStartMonth'>, now: Date): number {
  return getSeason(toLocalDate(now, federation.timeZone), federation.seasonStartMonth);
}
