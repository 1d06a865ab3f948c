import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Print from 'expo-print';
import type { EntryReview, ReviewParticipant } from '@/api/generated';
import { createManagedEvent } from '@/features/event-editor/managed-event.fixtures';
import { shareFile } from '@/lib/share-file';
import { pressButton, waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { createReviewEntry, createReviewParticipant, createReviewTrial } from './entry-review.fixtures';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('@/lib/share-file');

const TRIALS = [
  createReviewTrial(),
  createReviewTrial({ id: 'jumping-m', discipline: 'jumping' }),
  createReviewTrial({ id: 'agility-i', sizeCategory: 'I' }),
  createReviewTrial({ id: 'jumping-i', discipline: 'jumping', sizeCategory: 'I' }),
];
const KIRA = createReviewParticipant('Kira', [
  createReviewEntry('kira-agility'),
  createReviewEntry('kira-jumping', { trialId: 'jumping-m' }),
]);
const BORIS = createReviewParticipant('Bóris', [createReviewEntry('boris', { warnings: ['level_mismatch'] })]);
const THOR = createReviewParticipant('Thor', [createReviewEntry('thor', { waitlistPosition: 1 })]);

async function openEntries(participants: ReviewParticipant[], trials = TRIALS) {
  standIn.setRoute<EntryReview>('GET /events/:id/entries', {
    eventTitle: 'Open do Douro',
    trials,
    participants,
  });
  standIn.setRoute('POST /events/:id/entries/:action', { acceptedCount: 1, waitlistedCount: 0, recipientCount: 1 });
  await renderApp('/events/event-1/manage/entries', { user: {} });
}

function expectAction(action: string, body: object) {
  return waitFor(() =>
    expect(standIn.listRequests('POST /events/:id/entries/:action')).toMatchObject([{ params: { action }, body }]),
  );
}

it('accepts every entry of one dog', async () => {
  await openEntries([KIRA, BORIS]);
  await pressButton('Accept Kira');

  await expectAction('accept', { entryIds: ['kira-agility', 'kira-jumping'] });
});

it('ignores the second tap of a double tap, which lands on the next dog', async () => {
  await openEntries([KIRA, BORIS]);
  const firstButton = await screen.findByRole('button', { name: 'Accept Kira' });
  const frozenClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  fireEvent.press(firstButton);
  fireEvent.press(screen.getByRole('button', { name: 'Accept Bóris' }));
  frozenClock.mockRestore();

  await expectAction('accept', { entryIds: ['kira-agility', 'kira-jumping'] });
});

it('accepts a selection of dogs', async () => {
  await openEntries([KIRA, BORIS]);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Select Bóris' }));
  await pressButton('Accept 1 entry');

  await expectAction('accept', { entryIds: ['boris'] });
});

it('leaves warned and waitlisted entries out of "without warnings"', async () => {
  await openEntries([KIRA, BORIS, THOR]);
  await pressButton('Accept 2 without warnings');
  await pressButton('Accept 2 entries');

  await expectAction('accept', { entryIds: ['kira-agility', 'kira-jumping'] });
});

it('counts waitlisted entries apart from those to review', async () => {
  await openEntries([KIRA, THOR]);

  expect(await screen.findByRole('radio', { name: 'To review 2' })).toBeChecked();
});

it("accepts all of a dog's entries from its sheet", async () => {
  await openEntries([KIRA, BORIS]);
  await pressButton(/^Kira/);
  await pressButton('Accept 2 entries');

  await expectAction('accept', { entryIds: ['kira-agility', 'kira-jumping'] });
});

describe('accepting a dog in a full trial', () => {
  const LIMIT_ROUTE = 'PATCH /events/:id/trials';

  async function acceptWaitlistedDog() {
    const nextDog = createReviewParticipant('Nala', [createReviewEntry('nala', { waitlistPosition: 2 })]);
    standIn.setRoute('GET /events/:id/management', createManagedEvent({ version: 7 }));
    standIn.setRoute(LIMIT_ROUTE, createManagedEvent());
    await openEntries([THOR, nextDog], [createReviewTrial({ entryLimit: 30, acceptedCount: 30 })]);
    standIn.setRoute('POST /events/:id/entries/:action', () =>
      standIn.listRequests(LIMIT_ROUTE).length > 0
        ? { acceptedCount: 1, waitlistedCount: 0 }
        : { acceptedCount: 0, waitlistedCount: 1 },
    );
    await pressButton('Accept Thor');
  }

  it('raises the limit for that dog alone', async () => {
    await acceptWaitlistedDog();
    await pressButton('Raise and accept');

    expect((await waitForRequest(LIMIT_ROUTE)).body).toEqual({ trialIds: ['agility-m'], entryLimit: 31, version: 7 });
  });

  it('accepts the dog after raising the limit', async () => {
    await acceptWaitlistedDog();
    await pressButton('Raise and accept');

    expect(await screen.findByText('1 entry accepted')).toBeOnTheScreen();
  });

  it('keeps the limit when the offer is declined', async () => {
    await acceptWaitlistedDog();
    await pressButton('Keep on the waitlist');
    await screen.findByText(/stays on the waitlist/);

    expect(standIn.listRequests(LIMIT_ROUTE)).toEqual([]);
  });
});

it('rejects a dog with a reason', async () => {
  await openEntries([BORIS]);
  await pressButton('Reject Bóris');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong level');
  await pressButton('Reject 1 entry');

  await expectAction('reject', { entryIds: ['boris'], reason: 'Wrong level' });
});

it('reverses a rejection', async () => {
  await openEntries([createReviewParticipant('Nala', [createReviewEntry('nala', { status: 'rejected' })])]);
  fireEvent.press(await screen.findByRole('radio', { name: 'Rejected 1' }));
  await pressButton('Reinstate Nala');

  await expectAction('reinstate', { entryIds: ['nala'] });
});

it('moves all entries of a measured dog to the new size', async () => {
  await openEntries([KIRA]);
  await pressButton(/^Kira/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Move' })[0]!);
  fireEvent.press(screen.getByRole('radio', { name: 'I' }));
  await pressButton('Move 2 entries');

  await expectAction('move', {
    moves: [
      { entryId: 'kira-agility', trialId: 'agility-i' },
      { entryId: 'kira-jumping', trialId: 'jumping-i' },
    ],
  });
});

it('sends a message to everyone entered', async () => {
  await openEntries([KIRA]);
  await pressButton('More actions');
  await pressButton(/^Message everyone/);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Parking opens at 8:00.');
  await pressButton('Send');

  await expectAction('messages', { message: 'Parking opens at 8:00.' });
});

it('replaces the menu with the message form', async () => {
  await openEntries([KIRA]);
  await pressButton('More actions');
  await pressButton(/^Message everyone/);

  expect(screen.queryByText('More actions', { includeHiddenElements: true })).toBeNull();
});

it('shares the CSV file in the language of the app', async () => {
  standIn.setRoute('GET /events/:id/entries/export', ({ query }) => ({ content: query.language }));
  await openEntries([KIRA]);
  await pressButton('More actions');
  await pressButton(/^Export CSV/);

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith({ content: 'en' }));
});

it('prints the dogs in alphabetical order', async () => {
  await openEntries([KIRA, BORIS]);
  await pressButton('More actions');
  await pressButton(/^Print/);

  await waitFor(() => expect(Print.printAsync).toHaveBeenCalledWith({ html: expect.stringMatching(/Bóris.*Kira/) }));
});

it('prints the accepted dogs when the list is empty', async () => {
  await openEntries([createReviewParticipant('Nala', [createReviewEntry('nala', { status: 'accepted' })])]);
  fireEvent.press(await screen.findByRole('radio', { name: 'To review 0' }));
  await pressButton('More actions');
  await pressButton(/^Print/);

  await waitFor(() => expect(Print.printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('Nala') }));
});

it('shows the empty state of an event without entries', async () => {
  await openEntries([]);

  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});
