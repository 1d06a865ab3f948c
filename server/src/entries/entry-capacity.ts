import { LIMITS } from '../domain/limits.js';
import { ProblemException } from '../problems/problem.exception.js';
import type { EntryCounts } from './entry-counts.js';

/** Refuses one more entry in a trial that holds the platform's maximum, waitlist included. */
export function assertBelowMaximumEntryCount(trialId: string, { activeCount }: EntryCounts): void {
  const limit = LIMITS.entriesPerTrial;
  if (activeCount >= limit) {
    throw new ProblemException('ENTRY_COUNT_EXCEEDED', `Trial ${trialId} already has ${limit} entries.`, {
      params: { limit },
    });
  }
}
