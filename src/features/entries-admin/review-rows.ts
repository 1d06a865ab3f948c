import { isEntryActive } from '@domain/entry-status';
import type { EntryStatus, ReviewEntry, ReviewParticipant } from '@/api/generated';
import { matchesSearch } from '@/lib/matches-search';

export const STATUS_FILTERS = [
  'submitted',
  'accepted',
  'waitlisted',
  'warned',
  'rejected',
  'withdrawn',
  'all',
] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

/** A dog, with those of its entries that match the filters. */
export interface ReviewRow {
  participant: ReviewParticipant;
  entries: ReviewEntry[];
}

export interface ReviewFilters {
  status: StatusFilter;
  trialId: string | null;
}

function matchesStatus(entry: ReviewEntry, status: StatusFilter): boolean {
  if (status === 'all') return true;
  if (status === 'submitted') return entry.status === 'submitted' && entry.waitlistPosition === null;
  if (status === 'waitlisted') return entry.waitlistPosition !== null;
  if (status === 'warned') return entry.warnings.length > 0;
  return entry.status === status;
}

/** Returns the best waitlist position among `entries`, or null when none is waitlisted. */
export function getWaitlistPosition(entries: ReviewEntry[]): number | null {
  const positions = entries.flatMap((entry) => entry.waitlistPosition ?? []);
  return positions.length > 0 ? Math.min(...positions) : null;
}

/** Keeps the order of submission, except that the waitlist is ordered by position. */
export function filterRows(participants: ReviewParticipant[], { status, trialId }: ReviewFilters): ReviewRow[] {
  const rows = participants.flatMap((participant) => {
    const entries = participant.entries.filter(
      (entry) => matchesStatus(entry, status) && (trialId === null || entry.trialId === trialId),
    );
    return entries.length > 0 ? { participant, entries } : [];
  });
  if (status !== 'waitlisted') return rows;
  return rows.sort(
    (left, right) => Number(getWaitlistPosition(left.entries)) - Number(getWaitlistPosition(right.entries)),
  );
}

export function searchRows(rows: ReviewRow[], search: string): ReviewRow[] {
  if (search.trim() === '') return rows;
  return rows.filter(({ participant: { dog, owner, handlerName, license, bib } }) =>
    matchesSearch(
      [dog.name, owner.name, handlerName, owner.email, dog.microchip, license?.number, bib].join(' '),
      search,
    ),
  );
}

export function listEntries(rows: ReviewRow[]): ReviewEntry[] {
  return rows.flatMap((row) => row.entries);
}

export interface DecidableEntries {
  acceptable: ReviewEntry[];
  rejectable: ReviewEntry[];
  reinstatable: ReviewEntry[];
}

/**
 * Sorts `entries` by the decisions that apply to them. Waitlisted entries are acceptable only when nothing else is,
 * so that accepting a dog or a selection never lets one overtake the waitlist unnoticed.
 */
export function getDecidableEntries(entries: ReviewEntry[]): DecidableEntries {
  const unlockedEntries = entries.filter((entry) => !entry.isLocked);
  const filterByStatus = (status: EntryStatus): ReviewEntry[] =>
    unlockedEntries.filter((entry) => entry.status === status);
  const submittedEntries = filterByStatus('submitted');
  const entriesWithinLimit = submittedEntries.filter((entry) => entry.waitlistPosition === null);
  const rejectable = unlockedEntries.filter((entry) => isEntryActive(entry.status));
  return {
    acceptable: entriesWithinLimit.length > 0 ? entriesWithinLimit : submittedEntries,
    rejectable,
    reinstatable: rejectable.length > 0 ? [] : filterByStatus('rejected'),
  };
}

export function isRowDecidable({ entries }: ReviewRow): boolean {
  return entries.some((entry) => !entry.isLocked && entry.status !== 'withdrawn');
}

/** Returns the submitted entries that have no warning and are within their trial's limit. */
export function listEntriesWithoutWarnings(rows: ReviewRow[]): ReviewEntry[] {
  return getDecidableEntries(listEntries(rows)).acceptable.filter(
    (entry) => entry.warnings.length === 0 && entry.waitlistPosition === null,
  );
}
