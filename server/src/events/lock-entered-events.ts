import type { EntityManager } from 'typeorm';
import { lockUser } from '../users/lock-user.js';
import type { EventState } from './finish-event.js';

/**
 * Locks a user, which blocks their new entries, and then every event that their dogs have entered, in id order.
 * Call it before renaming or deleting the user or a dog: the revision triggers then lock trials of those events.
 */
export async function lockEnteredEvents(manager: EntityManager, userId: string): Promise<EventState[]> {
  await lockUser(manager, userId);
  return manager.sql`
    SELECT id, status, entry_close AS "entryClose" FROM events
    WHERE id IN (
      SELECT event_id FROM participants JOIN dogs ON dogs.id = participants.dog_id WHERE dogs.owner_id = ${userId}
    )
    ORDER BY id FOR NO KEY UPDATE`;
}
