import { fireEvent, screen } from '@testing-library/react-native';
import type { EnteredEvent, OwnEntriesPage, OwnEntry } from '@/api/generated';
import { pressButton, waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { createEnteredEvent, createOwnEntry, createOwnParticipant } from './entries.fixtures';

const WITHDRAWAL_ROUTE = 'POST /events/:id/entries/withdraw';

async function openMyEntries(entries: OwnEntry[], event?: Partial<EnteredEvent>) {
  const items = [{ event: createEnteredEvent(event), participants: [createOwnParticipant({ entries })] }];
  standIn.setRoute<OwnEntriesPage>('GET /entries', ({ query }) => ({
    items: query.period === 'upcoming' ? items : [],
    nextCursor: null,
  }));
  await renderApp('/entries', { user: {} });
}

it.each<[string, Partial<OwnEntry>, string]>([
  ['the waitlist position', { waitlistPosition: 2 }, 'Waitlist 2'],
  ['the reason for a rejection', { status: 'rejected', reason: 'Entry fee unpaid' }, 'Entry fee unpaid'],
  ['the remedy of a warning', { warnings: ['vaccination_missing'] }, 'Add the vaccination'],
])('shows %s', async (_description, values, expectedText) => {
  await openMyEntries([createOwnEntry(values)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('links an accepted entry to the results once they are published', async () => {
  const trial = { ...createOwnEntry().trial, resultsPublished: true };
  await openMyEntries([createOwnEntry({ status: 'accepted', trial })]);

  expect(await screen.findByRole('button', { name: 'Results' })).toBeOnTheScreen();
});

it('ends the waitlist once the results are published', async () => {
  const trial = { ...createOwnEntry().trial, resultsPublished: true };
  await openMyEntries([createOwnEntry({ waitlistPosition: 1, trial })]);

  expect(await screen.findByText('Got no place')).toBeOnTheScreen();
});

it('gives the deadline for entering again once every entry is withdrawn', async () => {
  await openMyEntries([createOwnEntry({ status: 'withdrawn' })]);

  expect(await screen.findByText(/^Entries close /)).toBeOnTheScreen();
});

it('shows the empty state of past events', async () => {
  await openMyEntries([createOwnEntry()]);
  fireEvent.press(await screen.findByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('No past events yet')).toBeOnTheScreen();
});

it('withdraws only the ticked trials', async () => {
  const jumpingTrial = { ...createOwnEntry().trial, discipline: 'jumping' } as const;
  standIn.setRoute(WITHDRAWAL_ROUTE, null);
  await openMyEntries([createOwnEntry(), createOwnEntry({ id: 'entry-2', trial: jumpingTrial })]);
  await pressButton('Withdraw Faísca');
  fireEvent.press(screen.getByRole('checkbox', { name: /Agility/ }));
  await pressButton('Withdraw from 1 trial');
  await screen.findByText('1 entry withdrawn');

  expect(standIn.listRequests(WITHDRAWAL_ROUTE)).toMatchObject([{ body: { entryIds: ['entry-2'] } }]);
});

it('says "Entries closed" when the server refuses a withdrawal', async () => {
  standIn.setProblem(WITHDRAWAL_ROUTE, 409, 'ENTRIES_CLOSED');
  await openMyEntries([createOwnEntry()]);
  await pressButton('Withdraw Faísca');
  await pressButton('Withdraw from 1 trial');

  expect(await screen.findByText('Entries closed')).toBeOnTheScreen();
});

it('marks a female as in season after closing', async () => {
  standIn.setRoute('PATCH /participants/:id', null);
  await openMyEntries([createOwnEntry()], { status: 'entries_closed' });
  await pressButton('Details of Faísca');
  fireEvent.press(screen.getByRole('switch', { name: /In season/ }));
  await pressButton('Save');
  await screen.findByText('Changes saved');

  expect(standIn.listRequests('PATCH /participants/:id')).toMatchObject([{ body: { isInHeat: true } }]);
});

it('sends only the changed details, so that another device’s change stays', async () => {
  standIn.setRoute('PATCH /participants/:id', null);
  await openMyEntries([createOwnEntry()]);
  await pressButton('Details of Faísca');
  fireEvent.changeText(screen.getByLabelText('Note to the organiser'), 'Late arrival');
  await pressButton('Save');
  expect((await waitForRequest('PATCH /participants/:id')).body).toEqual({ note: 'Late arrival' });
});
