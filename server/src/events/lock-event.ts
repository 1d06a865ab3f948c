import type { EntityManager } from 'typeorm';
import { Event } from './event.entity.js';

/**
 * Locks an event's row until the transaction ends.
 * Every write to an event's trials, entries, start lists or runs takes this lock first, which serializes them.
 */
export function lockEvent(manager: EntityManager, eventId: string): Promise<Event> {
  return manager.findOneOrFail(Event, { where: { id: eventId }, lock: { mode: 'for_no_key_update' } });
}
