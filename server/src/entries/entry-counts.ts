import type { EntityManager } from 'typeorm';

export interface EntryCounts {
  /** Submitted and accepted entries, the waitlist included. */
  activeCount: number;
  acceptedCount: number;
}

/** Counts the entries of each trial in one query. The map has an item for every id in `trialIds`. */
export async function countEntriesByTrial(
  manager: EntityManager,
  trialIds: string[],
): Promise<Map<string, EntryCounts>> {
  const rows = await manager.sql<({ trialId: string } & EntryCounts)[]>`
    SELECT trial.id AS "trialId",
           count(entries.id)::int AS "activeCount",
           (count(entries.id) FILTER (WHERE entries.status = 'accepted'))::int AS "acceptedCount"
    FROM unnest(${[...new Set(trialIds)]}::uuid[]) AS trial(id)
    LEFT JOIN entries ON entries.trial_id = trial.id AND entries.status IN ('submitted', 'accepted')
    GROUP BY trial.id`;
  return new Map(rows.map(({ trialId, ...counts }) => [trialId, counts]));
}

/**
 * Returns the one-based waitlist position of each waitlisted entry of `trialIds`, by entry id.
 * Accepted entries fill a trial's `entryLimit` first, then submitted ones in order of submission.
 */
export async function getWaitlistPositions(manager: EntityManager, trialIds: string[]): Promise<Map<string, number>> {
  const rows = await manager.sql<{ id: string; position: number }[]>`
    SELECT id, position FROM (
      SELECT entries.id, entries.status,
             row_number() OVER (
               PARTITION BY entries.trial_id ORDER BY entries.status = 'submitted', entries.submission_index
             )::int - trials.entry_limit AS position
      FROM trials
      JOIN entries ON entries.trial_id = trials.id AND entries.status IN ('submitted', 'accepted')
      WHERE trials.id = ANY(${trialIds}::uuid[]) AND trials.entry_limit IS NOT NULL
    ) AS ranked
    WHERE status = 'submitted' AND position > 0`;
  return new Map(rows.map(({ id, position }) => [id, position]));
}
