import { type EntityManager, In } from 'typeorm';
import { HANDLER_NAME_SQL } from '../entries/handler-name.js';
import { Trial } from '../events/trial.entity.js';
import { StartPosition } from './start-position.entity.js';

/** An accepted entry, with the fields that ordering, the editor and print need. */
export interface Starter {
  entryId: string;
  trialId: string;
  participantId: string;
  handlerId: string;
  /** Who runs the dog. Null when the owner's account is deleted. */
  handlerName: string | null;
  dogName: string;
  breed: string | null;
  bib: number | null;
  isInHeat: boolean;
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
  const starters = await manager.sql<Starter[]>`
    SELECT entries.id AS "entryId", entries.trial_id AS "trialId", entries.participant_id AS "participantId",
      entries.handler_id AS "handlerId", ${() => HANDLER_NAME_SQL} AS "handlerName",
      dogs.name AS "dogName", dogs.breed, participants.bib, participants.is_in_heat AS "isInHeat",
      EXISTS (SELECT FROM runs WHERE runs.entry_id = entries.id) AS "hasRun", start_positions."order"
    FROM entries
    JOIN participants ON participants.id = entries.participant_id
    JOIN dogs ON dogs.id = entries.dog_id
    JOIN users ON users.id = entries.handler_id
    LEFT JOIN start_positions ON start_positions.entry_id = entries.id AND start_positions.trial_id = entries.trial_id
    WHERE entries.trial_id = ANY(${trialIds}) AND entries.status = 'accepted'
    ORDER BY start_positions."order" NULLS LAST, entries.submission_index`;

  const startOrders: StartOrders = new Map(trialIds.map((trialId) => [trialId, []]));
  for (const starter of starters) startOrders.get(starter.trialId)?.push(starter);
  return startOrders;
}

/** Returns the starters whose index in `starters` differs from their stored position. */
export function getMovedStarters(starters: Starter[]): Starter[] {
  return starters.filter((starter, index) => starter.order !== index + 1);
}

/** Replaces the stored lists of one event, assigns the missing bibs and increments each list's version. */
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
    UPDATE participants
    SET bib = unnumbered.ordinal
      + (SELECT coalesce(max(bib), 0) FROM participants numbered WHERE numbered.event_id = participants.event_id)
    FROM unnest(${[...participantIds]}::uuid[]) WITH ORDINALITY AS unnumbered(id, ordinal)
    WHERE participants.id = unnumbered.id`;
}
