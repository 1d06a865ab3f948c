import type { CatalogueEvent, EventStatus } from '@/api/generated';

/**
 * Returns the status to show at `now`. Entries can close while a response is cached or on screen, and an event whose
 * organiser never published the last results is no longer live after its last day.
 */
export function getDisplayStatus(
  { status, entryClose, isUpcoming }: Pick<CatalogueEvent, 'status' | 'entryClose' | 'isUpcoming'>,
  now: Date,
): EventStatus {
  if (status === 'published' && new Date(entryClose) <= now) return 'entries_closed';
  if (status === 'running' && !isUpcoming) return 'finished';
  return status;
}
