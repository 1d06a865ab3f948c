import { toLocalDate } from '../common/time-zones.js';
import { ProblemException } from '../problems/problem.exception.js';

/** UTC+14. The user's time zone is unknown, so a date is in the future only if it has started in no time zone. */
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';

export function assertDateNotInFuture(field: string, date: string, now: Date): void {
  if (date > toLocalDate(now, EASTERNMOST_TIME_ZONE)) {
    throw new ProblemException('DATE_IN_FUTURE', `${field} ${date} is in the future.`, { field });
  }
}
