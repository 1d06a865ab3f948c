import { type EntityManager, In, MoreThan } from 'typeorm';
import { Trial } from '../events/trial.entity.js';
import { findStartOrders, getMovedStarters, saveStartOrders } from './start-orders.js';

/**
 * Makes the generated lists among `trialIds` match their accepted entries: new ones are appended with a bib, and
 * the rest are removed. The caller holds the lock of each trial's event. After a move, pass both trials.
 */
export async function syncStartLists(manager: EntityManager, trialIds: string[]): Promise<void> {
  const removedPositions = await manager.sql<{ trialId: string }[]>`
    WITH removed AS (
      DELETE FROM start_positions USING entries
      WHERE entries.id = start_positions.entry_id AND start_positions.trial_id = ANY(${trialIds})
        AND (entries.status <> 'accepted' OR entries.trial_id <> start_positions.trial_id)
      RETURNING start_positions.trial_id
    )
    SELECT DISTINCT trial_id AS "trialId" FROM removed`;
  const shortenedTrialIds = new Set(removedPositions.map((position) => position.trialId));

  const trials = await manager.findBy(Trial, { id: In(trialIds), startListVersion: MoreThan(0) });
  if (trials.length === 0) return;

  const startOrders = await findStartOrders(
    manager,
    trials.map((trial) => trial.id),
  );
  const changedOrders = [...startOrders].filter(
    ([trialId, starters]) => shortenedTrialIds.has(trialId) || getMovedStarters(starters).length > 0,
  );
  await saveStartOrders(manager, new Map(changedOrders));
}
