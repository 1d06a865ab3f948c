import type { EntityManager } from 'typeorm';
import type { Entry } from './entry.entity.js';

interface TrialEntry extends Pick<Entry, 'id' | 'trialId' | 'participantId' | 'status' | 'reason'> {
  hasRun: boolean;
}

/** Returns every entry of `trialIds`, in order of submission. */
export function findTrialEntries(manager: EntityManager, trialIds: string[]): Promise<TrialEntry[]> {
  return manager.sql<TrialEntry[]>`
    SELECT id, trial_id AS "trialId", participant_id AS "participantId", status, reason,
      id IN (SELECT entry_id FROM runs WHERE trial_id = ANY(${trialIds}::uuid[])) AS "hasRun"
    FROM entries
    WHERE trial_id = ANY(${trialIds}::uuid[])
    ORDER BY submission_index`;
}
