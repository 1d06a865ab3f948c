import { api } from '@/api/generated';
import type { AppThunk } from '@/store/root-reducer';

const FRESH_QUERY = { forceRefetch: true, subscribe: false };

/** Raises each trial's limit by just enough to accept those of `entryIds` that are still submitted. */
export function raiseEntryLimits(eventId: string, entryIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const review = await dispatch(api.endpoints.getEntryReview.initiate({ id: eventId }, FRESH_QUERY)).unwrap();
    const submittedEntries = review.participants
      .flatMap((participant) => participant.entries)
      .filter((entry) => entry.status === 'submitted' && entryIds.includes(entry.id));
    let { version } = await dispatch(api.endpoints.getManagedEvent.initiate({ id: eventId }, FRESH_QUERY)).unwrap();

    for (const trial of review.trials) {
      const entryLimit = trial.acceptedCount + submittedEntries.filter(({ trialId }) => trialId === trial.id).length;
      if (trial.entryLimit === null || entryLimit <= trial.entryLimit) continue;
      const trialsUpdate = { trialIds: [trial.id], entryLimit, version };
      const event = await dispatch(api.endpoints.updateTrials.initiate({ id: eventId, trialsUpdate })).unwrap();
      version = event.version;
    }
  };
}
