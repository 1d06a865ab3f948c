import { RUN_LIMITS } from '../domain/run-limits.js';
import type { Entry } from '../entries/entry.entity.js';
import { isTrialCancelled } from '../events/trial-status.js';
import type { Trial } from '../events/trial.entity.js';
import type { ProblemCode } from '../problems/problem-codes.js';
import { isRunComplete, scoreRun, toHundredths } from '../scoring/score-run.js';
import type { HoldReason } from './run-confirmation.entity.js';
import type { CourseFiguresUpload, RunUpload, Upload } from './run-sync.schemas.js';
import type { SyncContext } from './sync-context.js';

function isValidCount(count: number): boolean {
  return Number.isInteger(count) && count >= 0 && count <= RUN_LIMITS.faultCount;
}

function isValidFigure(figure: number | null, maximum: number): boolean {
  return figure === null || (figure > 0 && figure <= maximum && toHundredths(figure) / 100 === figure);
}

/** A future `confirmedAt` would override every confirmation that is made before it. */
function isValidConfirmationTime(upload: Upload, now: Date): boolean {
  const time = Date.parse(upload.confirmedAt);
  return time >= 0 && time <= now.getTime() + RUN_LIMITS.clockSkewMs;
}

function requiresAdmin(upload: Upload, trial: Trial, context: SyncContext): boolean {
  if (!trial.resultsPublished || context.canAmend) return false;
  return trial.resultsPublishedAt === null || new Date(upload.confirmedAt) > trial.resultsPublishedAt;
}

export function getRunRefusalCode(upload: RunUpload, trial: Trial, context: SyncContext): ProblemCode | null {
  if (!trial.startListPublished) return 'RUN_START_LIST_UNPUBLISHED';
  if (!isValidConfirmationTime(upload, context.now)) return 'RUN_CLOCK_INVALID';
  const hasValidValues =
    isValidCount(upload.faults) &&
    isValidCount(upload.refusals) &&
    isValidFigure(upload.timeSeconds, RUN_LIMITS.timeSeconds);
  if (!hasValidValues) return 'RUN_VALUES_INVALID';
  if (!upload.isVoid && !isRunComplete(scoreRun(upload, trial, trial.model))) return 'RUN_TIME_REQUIRED';
  return null;
}

export function getHoldReason(upload: RunUpload, entry: Entry, trial: Trial, context: SyncContext): HoldReason | null {
  if (entry.trialId !== trial.id) return 'entry_moved';
  if (isTrialCancelled(trial, context.event)) return 'trial_cancelled';
  if (entry.status !== 'accepted') return 'entry_not_accepted';
  return requiresAdmin(upload, trial, context) ? 'results_published' : null;
}

export function getCourseFiguresRefusalCode(
  upload: CourseFiguresUpload,
  trial: Trial,
  context: SyncContext,
): ProblemCode | null {
  if (!context.canSetCourses) return 'FORBIDDEN';
  if (!isValidConfirmationTime(upload, context.now)) return 'RUN_CLOCK_INVALID';
  const { courseLengthM, sctSeconds, mctSeconds } = upload;
  const hasBothTimes = sctSeconds !== null && mctSeconds !== null;
  const hasValidFigures =
    isValidFigure(courseLengthM, RUN_LIMITS.courseLengthM) &&
    isValidFigure(sctSeconds, RUN_LIMITS.timeSeconds) &&
    isValidFigure(mctSeconds, RUN_LIMITS.timeSeconds) &&
    (hasBothTimes ? mctSeconds >= sctSeconds : !trial.resultsPublished);
  if (!hasValidFigures) return 'COURSE_FIGURES_INVALID';
  return requiresAdmin(upload, trial, context) ? 'COURSE_FIGURES_LOCKED' : null;
}
