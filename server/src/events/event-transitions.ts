import { ProblemException } from '../problems/problem.exception.js';
import { getEventStatus } from './event-status.js';
import type { Event, EventStatus } from './event.entity.js';

interface EventActionRule {
  from: EventStatus[];
  /** Absent when the action leaves the status unchanged. */
  to?: EventStatus;
}

/** The statuses in which each action is allowed, and the status that it leads to. */
export const EVENT_TRANSITIONS = {
  edit: { from: ['draft', 'published', 'entries_closed', 'running'] },
  delete: { from: ['draft'] },
  publish: { from: ['draft'], to: 'published' },
  close_entries: { from: ['published'], to: 'entries_closed' },
  reopen_entries: { from: ['entries_closed'], to: 'published' },
  order_starts: { from: ['published', 'entries_closed', 'running'] },
  start: { from: ['entries_closed'], to: 'running' },
  finish: { from: ['entries_closed', 'running'], to: 'finished' },
  cancel: { from: ['published', 'entries_closed', 'running'], to: 'cancelled' },
} satisfies Record<string, EventActionRule>;

export type EventAction = keyof typeof EVENT_TRANSITIONS;

export const EVENT_ACTIONS = Object.keys(EVENT_TRANSITIONS) as EventAction[];

export function isEventActionAllowed(status: EventStatus, action: EventAction): boolean {
  const rule: EventActionRule = EVENT_TRANSITIONS[action];
  return rule.from.includes(status);
}

export function assertEventActionAllowed(event: Event, action: EventAction, now: Date): void {
  const status = getEventStatus(event, now);
  if (!isEventActionAllowed(status, action)) {
    const requiredStatuses = EVENT_TRANSITIONS[action].from.join(' or ');
    throw new ProblemException(
      'EVENT_ACTION_NOT_ALLOWED',
      `Action ${action} requires status ${requiredStatuses}, but event ${event.id} is ${status}.`,
    );
  }
}
