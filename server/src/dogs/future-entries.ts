import type { EntityManager } from 'typeorm';

export interface FutureEntry {
  dogId: string;
  trialId: string;
}

/** Lists the submitted or accepted entries of `dogIds` that have no run and whose trial day has not ended at the venue. */
export function listFutureEntries(manager: EntityManager, dogIds: string[], now: Date): Promise<FutureEntry[]> {
  return manager.sql`
    SELECT entry.dog_id AS "dogId", entry.trial_id AS "trialId"
    FROM entries entry
    JOIN trials trial ON trial.id = entry.trial_id
    JOIN events event ON event.id = trial.event_id
    WHERE entry.dog_id = ANY(${dogIds}) AND entry.status IN ('submitted', 'accepted')
      AND trial.date >= (${now}::timestamptz AT TIME ZONE event.time_zone)::date
      AND NOT EXISTS (SELECT FROM runs run WHERE run.entry_id = entry.id)`;
}
