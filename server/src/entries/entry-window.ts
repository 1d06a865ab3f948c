import { getEventStatus, isEventUpcoming } from '../events/event-status.js';
import type { Event } from '../events/event.entity.js';

/** Whether handlers can submit and withdraw entries at `now`. */
export function areEntriesOpen(event: Event, now: Date): boolean {
  return getEventStatus(event, now) === 'published';
}

export function hasEventEnded({ status }: Event): boolean {
  return status === 'finished' || status === 'cancelled';
}

/** The handler name, the note and `isInHeat` stay editable after entries close, through the event's last day. */
export function areParticipantsEditable(event: Event, now: Date): boolean {
  return !hasEventEnded(event) && isEventUpcoming(event, now);
}
