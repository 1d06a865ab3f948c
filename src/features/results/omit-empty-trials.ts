import type { TrialState } from '@/api/generated';

interface CountedTrial {
  state: TrialState;
  entryCount: number;
  heldRunCount?: number;
}

/** Leaves out the trials that no dog runs in, once a published start list shows that entries are closed. */
export function omitEmptyTrials<Trial extends CountedTrial>(trials: Trial[]): Trial[] {
  const hasStartList = trials.some(
    ({ state, entryCount }) => entryCount > 0 && state !== 'scheduled' && state !== 'cancelled',
  );
  if (!hasStartList) return trials;
  return trials.filter(
    ({ state, entryCount, heldRunCount = 0 }) => entryCount > 0 || heldRunCount > 0 || state === 'cancelled',
  );
}
