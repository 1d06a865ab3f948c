import type { JudgingTrial } from '@/api/generated';

export function countRuns(trial: JudgingTrial): number {
  return trial.starters.filter((starter) => starter.run !== null).length;
}

export function hasWaitingDogs(trial: JudgingTrial): boolean {
  return !trial.resultsPublished && countRuns(trial) < trial.starters.length;
}

export function isSameDay(trial: JudgingTrial, otherTrial: JudgingTrial): boolean {
  return trial.eventId === otherTrial.eventId && trial.date === otherTrial.date;
}

/** Returns the trial of a ring that is being scored or comes next. */
export function getCurrentTrial(ringTrials: JudgingTrial[]): JudgingTrial | undefined {
  // A dog that never came must not keep the ring on a trial that has been left behind.
  const lastStartedIndex = ringTrials.findLastIndex((trial) => countRuns(trial) > 0);
  return ringTrials.slice(Math.max(0, lastStartedIndex)).find(hasWaitingDogs) ?? ringTrials.find(hasWaitingDogs);
}

/** Returns the first later trial of the same ring and day that has dogs to score. */
export function getNextTrial(trial: JudgingTrial, trials: JudgingTrial[]): JudgingTrial | undefined {
  return trials
    .filter(
      (other) => isSameDay(trial, other) && other.ring === trial.ring && other.sequenceIndex > trial.sequenceIndex,
    )
    .sort((a, b) => a.sequenceIndex - b.sequenceIndex)
    .find(hasWaitingDogs);
}
