import type { RawRun, RunScore } from '@scoring/score-run';
import type { CourseFigures } from '../offline/queued-upload';

const MIN_TIME_SECONDS = 10;
const MAX_TIME_SECONDS = 150;
const MAX_SPEED_METRES_PER_SECOND = 8;
const MIN_SHARE_OF_SCT = 0.4;

/** Detects a missing or an extra digit. A time that does not decide the result is never questioned. */
export function isTimeImplausible({ timeSeconds }: RawRun, score: RunScore, course: CourseFigures): boolean {
  const isTimeRelevant = score.timeSeconds !== null || score.eliminationReason === 'time';
  if (timeSeconds === null || !isTimeRelevant) return false;

  const minimumSeconds = Math.max(
    MIN_TIME_SECONDS,
    (course.courseLengthM ?? 0) / MAX_SPEED_METRES_PER_SECOND,
    (course.sctSeconds ?? 0) * MIN_SHARE_OF_SCT,
  );
  return timeSeconds < minimumSeconds || timeSeconds > Math.max(MAX_TIME_SECONDS, course.mctSeconds ?? 0);
}
