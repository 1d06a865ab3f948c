import { findRunningEntry, getSecondsPerDog } from '../domain/running-order.js';
import type { Trial } from '../events/trial.entity.js';
import type { Federation } from '../federations/federation.entity.js';
import type { RawRun } from '../scoring/score-run.js';
import type { ScheduledTrial, TrialResult, TrialState } from './results.schemas.js';

/** How long the entry that a judge opened counts as the running dog. */
const OPEN_ENTRY_TIMEOUT_MS = 2 * 60 * 1000;

/** An entry with a start position or a run. The raw values of an entry without a run are those of a DNS. */
export interface SheetEntry extends RawRun {
  trialId: string;
  entryId: string;
  dogId: string;
  dogName: string;
  breed: string | null;
  handlerId: string;
  handlerName: string | null;
  bib: number | null;
  order: number;
  hasRun: boolean;
  recordedAt: Date | null;
}

/** Identifies the state of a sheet: the revisions of its trial and of its federation's rules. */
export type SheetKey = Pick<Trial, 'id' | 'revision'> & Pick<Federation, 'rulesRevision'>;

export function getSheetVersion({ revision, rulesRevision }: SheetKey): string {
  return `${revision}-${rulesRevision}`;
}

/** `trial` must be loaded with `event.federation`. */
export function toSheetKey({ id, revision, event }: Trial): SheetKey {
  return { id, revision, rulesRevision: event.federation.rulesRevision };
}

/** Everything that one version of a trial determines. It includes unpublished scores: check visibility first. */
export interface TrialSheet {
  trial: Omit<Trial, 'event' | 'model' | 'judgeUser'>;
  /** False once the results are published: a later cancellation keeps them. */
  isCancelled: boolean;
  /** In running order. */
  entries: SheetEntry[];
  /** Best first. */
  results: TrialResult[];
}

export interface TrialProgress {
  state: TrialState;
  entryCount: number;
  runCount: number;
  runningEntry: SheetEntry | null;
  secondsPerDog: number | null;
}

export function getOpenEntryId(trial: Pick<Trial, 'openEntryId' | 'openEntrySetAt'>, now: Date): string | null {
  const isRecent = trial.openEntrySetAt && now.getTime() - trial.openEntrySetAt.getTime() < OPEN_ENTRY_TIMEOUT_MS;
  return isRecent ? trial.openEntryId : null;
}

function getTrialState({ trial, isCancelled }: TrialSheet, runCount: number, hasRunningDog: boolean): TrialState {
  if (trial.resultsPublished) return 'published';
  if (isCancelled) return 'cancelled';
  if (!trial.startListPublished) return 'scheduled';
  if (hasRunningDog) return 'live';
  return runCount > 0 ? 'complete' : 'ready';
}

function computeTrialProgress(sheet: TrialSheet, openEntryId: string | null): TrialProgress {
  const scoredEntries = sheet.entries.filter((entry) => entry.hasRun);
  const runningEntry = findRunningEntry(sheet.entries, openEntryId) ?? null;
  const state = getTrialState(sheet, scoredEntries.length, runningEntry !== null);
  // A DNS is confirmed at once, so its time would distort `secondsPerDog`.
  const confirmationTimes = scoredEntries.flatMap((entry) =>
    entry.manualOutcome === 'dns' ? [] : (entry.recordedAt ?? []),
  );
  return {
    state,
    entryCount: state === 'scheduled' ? 0 : sheet.entries.length,
    runCount: scoredEntries.length,
    runningEntry: state === 'live' ? runningEntry : null,
    secondsPerDog: state === 'live' ? getSecondsPerDog(confirmationTimes) : null,
  };
}

/** A sheet never changes, and each poll of an event day needs the progress of all its trials. */
const progressCache = new WeakMap<TrialSheet, { openEntryId: string | null; progress: TrialProgress }>();

export function getTrialProgress(sheet: TrialSheet, now: Date): TrialProgress {
  const openEntryId = getOpenEntryId(sheet.trial, now);
  const cached = progressCache.get(sheet);
  if (cached?.openEntryId === openEntryId) return cached.progress;
  const progress = computeTrialProgress(sheet, openEntryId);
  progressCache.set(sheet, { openEntryId, progress });
  return progress;
}

export function toScheduledTrial(
  { trial }: TrialSheet,
  { state, entryCount, runCount }: TrialProgress,
): ScheduledTrial {
  const { id, date, discipline, level, sizeCategory, ring, startTime } = trial;
  return { id, date, discipline, level, sizeCategory, ring, startTime, state, entryCount, runCount };
}

export function hasCourseTimes({ trial }: TrialSheet): boolean {
  return trial.sctSeconds !== null && trial.mctSeconds !== null;
}
