import type { Event } from './event.entity.js';
import type { Trial } from './trial.entity.js';

/** A trial is cancelled alone or with its event. Published results outlast a cancellation. */
export function isTrialCancelled(trial: Trial, event: Event): boolean {
  return !trial.resultsPublished && (trial.cancellationReason !== null || event.status === 'cancelled');
}
