import type { DogOption, EligibilityBlocker, Level, TrialOption } from '@/api/generated';

/** Blockers that the handler can resolve. Their trials can be ticked, so that the ticks outlast the remedy. */
const REMEDIABLE_BLOCKERS = ['vaccination_missing', 'license_missing', 'license_pending'] as const;
export type RemediableBlocker = (typeof REMEDIABLE_BLOCKERS)[number];

/** From the most to the least ready to enter. */
const READINESS_ORDER = ['eligible', ...REMEDIABLE_BLOCKERS, 'entered', 'entry_rejected', 'no_trials'] as const;
export type Readiness = (typeof READINESS_ORDER)[number];

export interface DogSummary {
  dog: DogOption;
  readiness: Readiness;
  /** The trials entered when `readiness` is `entered`; otherwise the trials without a blocker. */
  trialCount: number;
  level: Level | null;
}

function isRemediable(blocker: EligibilityBlocker): blocker is RemediableBlocker {
  return REMEDIABLE_BLOCKERS.some((candidate) => candidate === blocker);
}

export function isTrialSelectable(trial: TrialOption): boolean {
  return trial.blockers.every(isRemediable);
}

export function findRemediableBlocker(trials: TrialOption[]): RemediableBlocker | undefined {
  return trials.flatMap((trial) => trial.blockers).find(isRemediable);
}

export function listOfferedLevels(dog: DogOption): Level[] {
  return [...new Set(dog.trials.map((trial) => trial.level))].sort();
}

/** Returns the dog's level when the event offers it, else the event's only level, else null: the handler is asked. */
export function getDefaultLevel(dog: DogOption): Level | null {
  const levels = listOfferedLevels(dog);
  if (dog.level !== null && levels.includes(dog.level)) return dog.level;
  return levels.length > 1 ? null : (levels[0] ?? null);
}

export function summarizeDog(dog: DogOption): DogSummary {
  const level = getDefaultLevel(dog);
  const enteredCount = dog.trials.filter((trial) => trial.blockers.includes('already_entered')).length;
  if (enteredCount > 0) return { dog, level, readiness: 'entered', trialCount: enteredCount };
  if (dog.trials.length === 0) return { dog, level, readiness: 'no_trials', trialCount: 0 };

  const trials = dog.trials.filter((trial) => isTrialSelectable(trial) && (level === null || trial.level === level));
  const trialCount = trials.filter((trial) => trial.blockers.length === 0).length;
  const readiness = trialCount > 0 ? 'eligible' : (findRemediableBlocker(trials) ?? 'entry_rejected');
  return { dog, level, readiness, trialCount };
}

/** Summarizes `dogs`, the one most ready to enter first. */
export function rankDogs(dogs: DogOption[]): DogSummary[] {
  return dogs
    .map(summarizeDog)
    .sort(
      (left, right) =>
        READINESS_ORDER.indexOf(left.readiness) - READINESS_ORDER.indexOf(right.readiness) ||
        right.trialCount - left.trialCount,
    );
}
