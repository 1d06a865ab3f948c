import { countDogsBefore, estimateWaitMinutes } from '../domain/running-order.js';
import type { OwnRun } from './results.schemas.js';
import { getTrialProgress, toScheduledTrial, type TrialSheet } from './trial-sheet.js';

export interface OwnEntry {
  id: string;
  dogId: string;
  dogName: string;
}

export function toOwnRun(entry: OwnEntry, event: OwnRun['event'], sheet: TrialSheet, now: Date): OwnRun {
  const progress = getTrialProgress(sheet, now);
  const isOrderVisible = progress.state !== 'scheduled';
  const sheetEntry = isOrderVisible ? sheet.entries.find(({ entryId }) => entryId === entry.id) : undefined;
  const runningEntryId = progress.runningEntry?.entryId ?? null;
  const isUnfinished = progress.state === 'ready' || progress.state === 'live';
  const dogsBeforeCount = isUnfinished ? countDogsBefore(sheet.entries, entry.id, runningEntryId) : null;
  return {
    entryId: entry.id,
    dogId: entry.dogId,
    dogName: entry.dogName,
    bib: sheetEntry?.bib ?? null,
    event,
    trial: toScheduledTrial(sheet, progress),
    order: sheetEntry?.order ?? null,
    isRunning: entry.id === runningEntryId,
    dogsBeforeCount,
    waitMinutes: estimateWaitMinutes(dogsBeforeCount, progress.secondsPerDog),
    result: sheet.results.find(({ entryId }) => entryId === entry.id) ?? null,
  };
}

/** Puts the runs of live trials first, nearest first, and keeps the order of the others. */
export function compareByUrgency(left: OwnRun, right: OwnRun): number {
  const getDistance = (run: OwnRun): number =>
    (run.trial.state === 'live' ? run.dogsBeforeCount : null) ?? Number.MAX_SAFE_INTEGER;
  return getDistance(left) - getDistance(right);
}
