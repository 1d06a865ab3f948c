import type { EntityManager } from 'typeorm';
import { getEventStatus } from './event-status.js';
import { EVENT_TRANSITIONS, isEventActionAllowed } from './event-transitions.js';
import { Event } from './event.entity.js';

/**
 * Finishes `event` when some trial has published results and every other is published, cancelled or without a
 * submitted or accepted entry. The caller holds the event's lock.
 */
export async function finishEventIfComplete(manager: EntityManager, event: Event, now: Date): Promise<void> {
  if (!isEventActionAllowed(getEventStatus(event, now), 'finish')) return;

  const [{ isComplete }] = await manager.sql<[{ isComplete: boolean | null }]>`
    SELECT bool_or(results_published) AND bool_and(
      results_published OR cancellation_reason IS NOT NULL
      OR NOT EXISTS (SELECT FROM entries WHERE trial_id = trials.id AND status IN ('submitted', 'accepted'))
    ) AS "isComplete"
    FROM trials WHERE event_id = ${event.id}`;
  if (isComplete) await manager.update(Event, event.id, { status: EVENT_TRANSITIONS.finish.to });
}
