import type { EntityManager } from 'typeorm';

/**
 * Returns the ids of the users with a submitted or accepted entry in the event, without deleted accounts.
 * `trialIds` limits the entries to those trials.
 */
export async function listEnteredHandlerIds(
  manager: EntityManager,
  eventId: string,
  trialIds: string[] | null = null,
): Promise<string[]> {
  const handlers = await manager.sql<{ id: string }[]>`
    SELECT DISTINCT users.id
    FROM trials
    JOIN entries ON entries.trial_id = trials.id AND entries.status IN ('submitted', 'accepted')
    JOIN users ON users.id = entries.handler_id AND users.deleted_at IS NULL
    WHERE trials.event_id = ${eventId} AND (${trialIds}::uuid[] IS NULL OR trials.id = ANY(${trialIds}))`;
  return handlers.map((handler) => handler.id);
}
