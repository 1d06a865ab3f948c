import { toLocalDateTime } from '../common/time-zones.js';
import { getEventStatus } from '../events/event-status.js';
import type { Event } from '../events/event.entity.js';
import type { EnteredEvent } from './entries.schemas.js';
import { areParticipantsEditable } from './entry-window.js';

/** `event` must be loaded with its `federation`. */
export function toEnteredEvent(event: Event, now: Date): EnteredEvent {
  return {
    ...event,
    status: getEventStatus(event, now),
    entryCloseLocal: toLocalDateTime(event.entryClose, event.timeZone),
    areParticipantsEditable: areParticipantsEditable(event, now),
  };
}
