import type { EventStatus, ManagedTrial } from '@/api/generated';
import { createManagedEvent, createManagedTrial } from './managed-event.fixtures';
import { getNextStep, type NextStep } from './next-step';

const PUBLISHED_LIST = { acceptedCount: 5, startListVersion: 1, startListPublished: true };

it.each<[string, EventStatus, Partial<ManagedTrial>, NextStep['kind']]>([
  ['a complete draft', 'draft', {}, 'publishEvent'],
  ['submitted entries', 'published', { submittedCount: 2 }, 'reviewEntries'],
  ['only waitlisted entries', 'published', { submittedCount: 2, acceptedCount: 5, entryLimit: 5 }, 'awaitEntries'],
  ['no entries after closing', 'entries_closed', {}, 'noAcceptedEntries'],
  ['a missing start list', 'entries_closed', { acceptedCount: 5 }, 'generateStartLists'],
  ['an unpublished start list', 'entries_closed', { acceptedCount: 5, startListVersion: 1 }, 'publishStartLists'],
  ['a published start list', 'entries_closed', PUBLISHED_LIST, 'followDay'],
  ['a partly scored trial', 'running', { ...PUBLISHED_LIST, runCount: 4 }, 'scoreTrials'],
  ['a fully scored trial', 'running', { ...PUBLISHED_LIST, runCount: 5 }, 'publishResults'],
])('returns the next step for %s', (_description, status, trial, expectedKind) => {
  expect(getNextStep(createManagedEvent({ status, trials: [createManagedTrial(trial)] })).kind).toBe(expectedKind);
});
