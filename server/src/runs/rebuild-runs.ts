import type { EntityManager } from 'typeorm';

/**
 * Makes the run of each entry equal to its last counted confirmation, with ties broken by id.
 * The result depends only on the set of confirmations, never on their arrival order.
 * Returns the ids of the trials in which a run was added, replaced or removed.
 */
export async function rebuildRuns(manager: EntityManager, entryIds: string[]): Promise<string[]> {
  const changedRows = await manager.sql<{ trialId: string }[]>`
    WITH winners AS (
      SELECT DISTINCT ON (entry_id) * FROM run_confirmations
      WHERE entry_id = ANY(${entryIds}::uuid[]) AND status = 'counted'
      ORDER BY entry_id, confirmed_at DESC, id DESC
    ), removed AS (
      DELETE FROM runs WHERE entry_id IN (SELECT entry_id FROM winners WHERE is_void) RETURNING trial_id
    ), written AS (
      INSERT INTO runs
        (trial_id, entry_id, confirmation_id, faults, refusals, time_seconds, manual_outcome, recorded_by, recorded_at)
      SELECT entries.trial_id, entry_id, winners.id, faults, refusals, time_seconds, manual_outcome,
        confirmed_by, confirmed_at
      FROM winners JOIN entries ON entries.id = winners.entry_id
      WHERE NOT is_void
      ON CONFLICT (entry_id) DO UPDATE SET
        confirmation_id = excluded.confirmation_id, faults = excluded.faults, refusals = excluded.refusals,
        time_seconds = excluded.time_seconds, manual_outcome = excluded.manual_outcome,
        recorded_by = excluded.recorded_by, recorded_at = excluded.recorded_at
      WHERE runs.confirmation_id <> excluded.confirmation_id
      RETURNING trial_id
    )
    SELECT trial_id AS "trialId" FROM removed UNION SELECT trial_id FROM written`;
  return changedRows.map((row) => row.trialId);
}
