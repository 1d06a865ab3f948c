import type { ManagedEvent, ManagedTrial } from '@/api/generated';

export type NextStep =
  | {
      kind:
        | 'completeDraft'
        | 'publishEvent'
        | 'awaitEntries'
        | 'noAcceptedEntries'
        | 'followDay'
        | 'finished'
        | 'cancelled';
    }
  | {
      kind: 'reviewEntries' | 'generateStartLists' | 'publishStartLists' | 'scoreTrials' | 'publishResults';
      count: number;
    };

/** Returns the trials that will be run: those that are not cancelled and have an accepted entry. */
export function getRunnableTrials({ trials }: ManagedEvent): ManagedTrial[] {
  return trials.filter((trial) => trial.cancellationReason === null && trial.acceptedCount > 0);
}

/** Counts the submitted entries that can still be accepted. The rest are on a waitlist. */
export function countReviewableEntries({ trials }: ManagedEvent): number {
  return trials
    .filter((trial) => !trial.resultsPublished)
    .reduce(
      (total, trial) => total + Math.min(trial.submittedCount, (trial.entryLimit ?? Infinity) - trial.acceptedCount),
      0,
    );
}

/** Returns the first trial, in running order, that has a published start list and a dog without a run. */
export function findTrialToScore(event: ManagedEvent): ManagedTrial | undefined {
  return getRunnableTrials(event).find(
    (trial) => trial.startListPublished && !trial.resultsPublished && trial.runCount < trial.acceptedCount,
  );
}

function getCompetitionStep(event: ManagedEvent): NextStep {
  const trials = getRunnableTrials(event).filter((trial) => !trial.resultsPublished);
  const candidates = [
    { kind: 'reviewEntries', count: event.status === 'running' ? 0 : countReviewableEntries(event) },
    { kind: 'publishResults', count: trials.filter((trial) => trial.runCount >= trial.acceptedCount).length },
    { kind: 'generateStartLists', count: trials.filter((trial) => trial.startListVersion === 0).length },
    { kind: 'publishStartLists', count: trials.filter((trial) => !trial.startListPublished).length },
    { kind: 'scoreTrials', count: event.status === 'running' ? trials.length : 0 },
  ] as const;
  return candidates.find(({ count }) => count > 0) ?? { kind: trials.length > 0 ? 'followDay' : 'noAcceptedEntries' };
}

/** Returns the organiser's most urgent task. */
export function getNextStep(event: ManagedEvent): NextStep {
  switch (event.status) {
    case 'draft':
      return { kind: event.publicationBlockers.length > 0 ? 'completeDraft' : 'publishEvent' };
    case 'published': {
      const count = countReviewableEntries(event);
      return count > 0 ? { kind: 'reviewEntries', count } : { kind: 'awaitEntries' };
    }
    case 'entries_closed':
    case 'running':
      return getCompetitionStep(event);
    default:
      return { kind: event.status };
  }
}
