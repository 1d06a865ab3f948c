import { toLocalDate } from '../common/time-zones.js';
import type { Event, EventStatus } from './event.entity.js';

/** Returns the status at `now`. A stored `published` reads as `entries_closed` from `entryClose` on. */
export function getEventStatus(event: Pick<Event, 'status' | 'entryClose'>, now: Date): EventStatus {
  return event.status === 'published' && event.entryClose <= now ? 'entries_closed' : event.status;
}

/** An event is upcoming until its last day ends at the venue. */
export function isEventUpcoming(event: Pick<Event, 'endDate' | 'timeZone'>, now: Date): boolean {
  return event.endDate >= toLocalDate(now, event.timeZone);
}
