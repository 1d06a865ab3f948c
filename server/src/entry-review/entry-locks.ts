import { hasEventEnded } from '../entries/entry-window.js';
import type { Entry } from '../entries/entry.entity.js';
import type { Event } from '../events/event.entity.js';
import type { Trial } from '../events/trial.entity.js';

/** The organiser can change no entry of a locked trial. */
export function isTrialLocked(event: Event, trial: Pick<Trial, 'resultsPublished' | 'cancellationReason'>): boolean {
  return hasEventEnded(event) || trial.resultsPublished || trial.cancellationReason !== null;
}

/**
 * A locked entry cannot be accepted, rejected, reinstated or moved.
 * A deleted dog's accepted entry is unlocked once its run is voided, so that the organiser can reject it.
 */
export function isEntryLocked(
  event: Event,
  trial: Trial,
  entry: Pick<Entry, 'status'> & { hasRun: boolean; isDogDeleted: boolean },
): boolean {
  return isTrialLocked(event, trial) || entry.hasRun || (entry.isDogDeleted && entry.status !== 'accepted');
}
