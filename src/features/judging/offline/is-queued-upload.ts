import type { QueuedUpload } from './queued-upload';

const HEADER_TYPES = { id: 'string', confirmedAt: 'string', syncState: 'string' };
const TRIAL_TYPES = { id: 'string', discipline: 'string', level: 'number', sizeCategory: 'string' };
const COMPETITOR_TYPES = { entryId: 'string', dogName: 'string' };
const RUN_TYPES = { faults: 'number', refusals: 'number' };

/** Returns whether `value` is an object whose properties have the `typeof` results in `types`. */
function hasTypes(value: unknown, types: Record<string, string>): value is Record<string, unknown> {
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(types).every(([name, type]) => typeof Reflect.get(value, name) === type);
}

/** Checks what the app needs to show and send a stored upload. The server validates the values. */
export function isQueuedUpload(value: unknown): value is QueuedUpload {
  if (!hasTypes(value, HEADER_TYPES) || !hasTypes(value.trial, TRIAL_TYPES)) return false;
  if (Number.isNaN(Date.parse(String(value.confirmedAt)))) return false;
  if (value.syncState !== 'local' && value.syncState !== 'refused') return false;
  if (value.type === 'figures') return hasTypes(value.figures, {});
  return (
    value.type === 'run' &&
    hasTypes(value.competitor, COMPETITOR_TYPES) &&
    (value.run === null || hasTypes(value.run, RUN_TYPES))
  );
}
