import { type EntityManager, In } from 'typeorm';
import { type Competitor, loadCompetitors } from '../entries/competitors.js';
import { findTrialEntries } from '../entries/trial-entries.js';
import { Trial } from '../events/trial.entity.js';
import { StartPosition } from './start-position.entity.js';

/** An accepted entry, with the fields that ordering, the editor and print need. */
export interface Starter extends Competitor {
  entryId: string;
  trialId: string;
  hasRun: boolean;
  /** The stored position, or null when the entry is not on its trial's list yet. */
  order: number | null;
}

/** Starters in running order, by trial id. */
export type StartOrders = Map<string, Starter[]>;

/**
 * Returns each trial's accepted entries: the listed ones in their stored order, then the others in order of
 * submission. The map keeps the order of `trialIds`.
 */
export async function findStartOrders(manager: EntityManager, trialIds: string[]): Promise<StartOrders> {
  const entries = (await findTrialEntries(manager, trialIds)).filter((entry) => entry.status === 'accepted');
  const positions = await manager.sql<Pick<StartPosition, 'entryId' | 'order'>[]>`
    SELECT entry_id AS "entryId", "order" FROM start_positions WHERE trial_id = ANY(${trialIds}::uuid[])`;
  const competitors = await loadCompetitors(
    manager,
    entries.map((entry) => entry.participantId),
  );
  const ordersByEntryId = new Map(positions.map(({ entryId, order }) => [entryId, order]));

  const startOrders: StartOrders = new Map(trialIds.map((trialId) => [trialId, []]));
  for (const { id: entryId, trialId, participantId, hasRun } of entries) {
    const { bib, dogName, breed, handlerId, handlerName, isInHeat } = competitors.get(participantId)!;
    const order = ordersByEntryId.get(entryId) ?? null;
    startOrders
      .get(trialId)!
      .push({ entryId, trialId, participantId, bib, dogName, breed, handlerId, handlerName, isInHeat, hasRun, order });
  }
  for (const starters of startOrders.values()) starters.sort((left, right) => getSortKey(left) - getSortKey(right));
  return startOrders;
}

function getSortKey({ order }: Starter): number {
  return order ?? Number.MAX_SAFE_INTEGER;
}

/** Returns the starters whose index in `starters` differs from their stored position. */
export function getMovedStarters(starters: Starter[]): Starter[] {
  return starters.filter((starter, index) => starter.order !== index + 1);
}

/** Replaces the stored lists, assigns the missing bibs and increments each list's version. */
export async function saveStartOrders(manager: EntityManager, startOrders: StartOrders): Promise<void> {
  const trialIds = [...startOrders.keys()];
  if (trialIds.length === 0) return;
  const starters = [...startOrders.values()].flat();
  const orders = [...startOrders.values()].flatMap((trialStarters) => trialStarters.map((_, index) => index + 1));

  await manager.delete(StartPosition, { trialId: In(trialIds) });
  await manager.sql`
    INSERT INTO start_positions (trial_id, entry_id, "order")
    SELECT * FROM unnest(
      ${starters.map((starter) => starter.trialId)}::uuid[],
      ${starters.map((starter) => starter.entryId)}::uuid[],
      ${orders}::integer[]
    )`;
  await assignBibs(manager, starters);
  await manager.increment(Trial, { id: In(trialIds) }, 'startListVersion', 1);
}

/** Numbers the dogs that have no bib in order of first appearance, continuing from the event's highest bib. */
async function assignBibs(manager: EntityManager, starters: Starter[]): Promise<void> {
  const participantIds = new Set(starters.filter(({ bib }) => bib === null).map((starter) => starter.participantId));
  await manager.sql`
    UPDATE participants SET bib = numbered.bib
    FROM (
      SELECT id, row_number() OVER (PARTITION BY event_id ORDER BY ordinal)
        + (SELECT coalesce(max(bib), 0) FROM participants other WHERE other.event_id = participants.event_id) AS bib
      FROM unnest(${[...participantIds]}::uuid[]) WITH ORDINALITY AS unnumbered(id, ordinal)
      JOIN participants USING (id)
    ) AS numbered
    WHERE participants.id = numbered.id`;
}
