import type { Club } from '../clubs/club.entity.js';
import { toLocalDate } from '../common/time-zones.js';
import { ProblemException } from '../problems/problem.exception.js';
import type { Event } from './event.entity.js';

const BLOCKER_DESCRIPTIONS = {
  EVENT_CLUB_NOT_AFFILIATED: { field: 'federationId', detail: 'The club is not affiliated to federationId.' },
  EVENT_HAS_NO_TRIALS: { field: 'trials', detail: 'The event requires at least one trial.' },
  ENTRY_CLOSE_IN_PAST: { field: 'entryCloseLocal', detail: 'entryClose is not in the future.' },
  ENTRY_CLOSE_AFTER_START: { field: 'entryCloseLocal', detail: 'entryClose is on a later day than startDate.' },
};

export type PublicationBlocker = keyof typeof BLOCKER_DESCRIPTIONS;

export const PUBLICATION_BLOCKERS = Object.keys(BLOCKER_DESCRIPTIONS) as PublicationBlocker[];

/** Returns the reasons why entries cannot be open until `entryClose`. */
export function getEntryCloseBlockers(
  { entryClose, startDate, timeZone }: Pick<Event, 'entryClose' | 'startDate' | 'timeZone'>,
  now: Date,
): PublicationBlocker[] {
  if (entryClose <= now) return ['ENTRY_CLOSE_IN_PAST'];
  return toLocalDate(entryClose, timeZone) > startDate ? ['ENTRY_CLOSE_AFTER_START'] : [];
}

export function getPublicationBlockers(event: Event, club: Club, trialCount: number, now: Date): PublicationBlocker[] {
  const blockers: PublicationBlocker[] = [];
  if (club.affiliationStatus !== 'affiliated' || club.federationId !== event.federationId) {
    blockers.push('EVENT_CLUB_NOT_AFFILIATED');
  }
  if (trialCount === 0) blockers.push('EVENT_HAS_NO_TRIALS');
  return [...blockers, ...getEntryCloseBlockers(event, now)];
}

/** Throws a problem whose code is the first blocker and whose field errors list them all. */
export function assertNoBlockers(blockers: PublicationBlocker[]): void {
  const [firstBlocker] = blockers;
  if (!firstBlocker) return;
  const detail = blockers.map((code) => BLOCKER_DESCRIPTIONS[code].detail).join(' ');
  const errors = blockers.map((code) => ({ field: BLOCKER_DESCRIPTIONS[code].field, code, params: {} }));
  throw new ProblemException(firstBlocker, detail, { errors });
}
