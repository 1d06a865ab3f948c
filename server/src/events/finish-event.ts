import type { EntityManager } from 'typeorm';
import { getEventStatus } from './event-status.js';
import { EVENT_TRANSITIONS, isEventActionAllowed } from './event-transitions.js';
import type { Event } from './event.entity.js';

export type EventState = Pick<Event, 'id' | 'status' | 'entryClose'>;

/**
 * Finishes each of `events` in which some trial has published results and every other is published, cancelled or
 * without a submitted or accepted entry. The caller holds the events' locks.
 */
export async function finishCompleteEvents(manager: EntityManager, events: EventState[], now: Date): Promise<void> {
  const eventIds = events
    .filter((event) => isEventActionAllowed(getEventStatus(event, now), 'finish'))
    .map((event) => event.id);
  if (eventIds.length === 0) return;

  await manager.sql`
    UPDATE events SET status = ${EVENT_TRANSITIONS.finish.to}
    WHERE id = ANY(${eventIds}) AND (
      SELECT bool_or(results_published) AND bool_and(
        results_published OR trials.cancellation_reason IS NOT NULL
        OR NOT EXISTS (SELECT FROM entries WHERE trial_id = trials.id AND status IN ('submitted', 'accepted'))
      )
      FROM trials WHERE event_id = events.id
    )`;
}
