import { createReviewEntry, createReviewParticipant } from './entry-review.fixtures';
import { filterRows, getDecidableEntries, searchRows } from './review-rows';

it('keeps only the entries of the chosen trial in a row', () => {
  const participant = createReviewParticipant('Kira', [
    createReviewEntry('agility'),
    createReviewEntry('jumping', { trialId: 'jumping-m' }),
  ]);

  expect(filterRows([participant], { status: 'all', trialId: 'jumping-m' })).toMatchObject([
    { entries: [{ id: 'jumping' }] },
  ]);
});

it('orders the waitlist by position', () => {
  const participants = [
    createReviewParticipant('Thor', [createReviewEntry('second', { waitlistPosition: 2 })]),
    createReviewParticipant('Nala', [createReviewEntry('first', { waitlistPosition: 1 })]),
  ];

  expect(filterRows(participants, { status: 'waitlisted', trialId: null }).map((row) => row.participant.id)).toEqual([
    'Nala',
    'Thor',
  ]);
});

it.each(['faisca', 'MUNOZ', '941 000 012'])('finds a dog by the search "%s"', (search) => {
  const participant = createReviewParticipant('Faísca', [], { handlerName: 'João Muñoz' });

  expect(searchRows([{ participant, entries: [] }], search)).toHaveLength(1);
});

it('leaves a waitlisted entry out of an acceptance of several', () => {
  const entries = [createReviewEntry('within-limit'), createReviewEntry('waitlisted', { waitlistPosition: 1 })];

  expect(getDecidableEntries(entries).acceptable).toMatchObject([{ id: 'within-limit' }]);
});

it('offers no decision for a locked entry', () => {
  expect(getDecidableEntries([createReviewEntry('locked', { isLocked: true })])).toEqual({
    acceptable: [],
    rejectable: [],
    reinstatable: [],
  });
});
