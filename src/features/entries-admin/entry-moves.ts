import { isEntryActive } from '@domain/entry-status';
import type { EntryMoves, ReviewEntry, ReviewTrial } from '@/api/generated';

/** Returns the trials that can receive an entry of the dog with `dogEntries`. */
export function listTargetTrials(trials: ReviewTrial[], dogEntries: ReviewEntry[]): ReviewTrial[] {
  const enteredTrialIds = dogEntries.filter((entry) => isEntryActive(entry.status)).map((entry) => entry.trialId);
  return trials.filter((trial) => !trial.isLocked && !enteredTrialIds.includes(trial.id));
}

export function isSameClass(left: ReviewTrial, right: ReviewTrial): boolean {
  return left.date === right.date && left.discipline === right.discipline && left.level === right.level;
}

/** Pairs the dog's entries other than `movedEntry` with their equivalent trials in the size category of `targetTrial`. */
export function findAccompanyingMoves(
  trials: ReviewTrial[],
  dogEntries: ReviewEntry[],
  movedEntry: ReviewEntry,
  targetTrial: ReviewTrial,
): EntryMoves['moves'] {
  const availableTrials = new Set(
    listTargetTrials(trials, dogEntries).filter(
      (trial) => trial.sizeCategory === targetTrial.sizeCategory && trial.id !== targetTrial.id,
    ),
  );
  const moves: EntryMoves['moves'] = [];
  for (const entry of dogEntries) {
    const sourceTrial = trials.find(({ id }) => id === entry.trialId);
    if (!sourceTrial || entry.id === movedEntry.id || entry.isLocked || !isEntryActive(entry.status)) continue;
    const equivalentTrial = [...availableTrials].find(
      (trial) => isSameClass(trial, sourceTrial) && trial.sizeCategory !== sourceTrial.sizeCategory,
    );
    if (!equivalentTrial) continue;
    availableTrials.delete(equivalentTrial);
    moves.push({ entryId: entry.id, trialId: equivalentTrial.id });
  }
  return moves;
}
