import { fireEvent, screen } from '@testing-library/react-native';
import type { ClubEventPage, ManagedEvent } from '@/api/generated';
import { createClubWorkspace } from '@/features/clubs/clubs.fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { createManagedEvent, createManagedTrial, ORGANISER } from './managed-event.fixtures';

const TWO_TRIALS = [
  createManagedTrial({ sctSeconds: 40, startTime: '09:00' }),
  createManagedTrial({ id: 'trial-2', level: 2, sequenceIndex: 1, sctSeconds: 44 }),
];

const CLUB = createClubWorkspace();

function serveEvent(values: Partial<ManagedEvent> = {}) {
  standIn.setRoute('GET /events/:id/management', createManagedEvent(values));
}

function openEvent(path: string, values: Partial<ManagedEvent> = {}) {
  serveEvent(values);
  return renderApp(`/events/event-1/${path}`, { user: ORGANISER });
}

/** Waits for the toast that confirms a write, then returns the body of that write. */
async function waitForSavedBody(route: string, toastMessage: string) {
  await screen.findByText(toastMessage);
  return standIn.listRequests(route).at(-1)?.body;
}

describe("the club's events", () => {
  function openClubTab(drafts: ManagedEvent[]) {
    standIn.setRoute('GET /clubs/:id/workspace', CLUB);
    standIn.setRoute<ClubEventPage>('GET /clubs/:id/managed-events', ({ query }) => ({
      items:
        query.group === 'draft'
          ? drafts.map((draft) => ({
              ...draft,
              trialCount: 1,
              submittedCount: 0,
              acceptedCount: 0,
              reviewableCount: 0,
            }))
          : [],
      nextCursor: null,
      groupCounts: { active: 0, draft: drafts.length, finished: 0, cancelled: 0 },
    }));
    return renderApp('/club', { user: ORGANISER });
  }

  it('offers to create the first event', async () => {
    await openClubTab([]);

    expect(await screen.findByRole('button', { name: 'Create an event' })).toBeOnTheScreen();
  });

  it('starts on the drafts when no event is active', async () => {
    await openClubTab([createManagedEvent({ title: 'Troféu das Pontes' })]);

    expect(await screen.findByText('Troféu das Pontes')).toBeOnTheScreen();
  });
});

describe('overview', () => {
  it('names what a draft is missing', async () => {
    await openEvent('manage', { publicationBlockers: ['ENTRY_CLOSE_IN_PAST'] });

    expect(await screen.findByText('The closing date has passed. Choose a future one.')).toBeOnTheScreen();
  });

  it('states the consequence before publishing', async () => {
    await openEvent('manage');

    await pressButton('Publish event');

    expect(await screen.findByText(/handlers can enter until Sat 20 March, 23:59/)).toBeOnTheScreen();
  });

  it('shows a blocker that arose since the draft was loaded', async () => {
    await openEvent('manage');
    await pressButton('Publish event');
    serveEvent({ publicationBlockers: ['ENTRY_CLOSE_IN_PAST'] });
    standIn.setProblem('POST /events/:id/publish', 422, 'ENTRY_CLOSE_IN_PAST');

    await pressButton('Publish event');

    expect(await screen.findByRole('button', { name: /The closing date has passed/ })).toBeOnTheScreen();
  });

  it('cancels the event with a reason', async () => {
    standIn.setRoute('POST /events/:id/cancel', null);
    await openEvent('manage', { status: 'published', allowedActions: ['cancel'] });
    await pressButton(/Cancel event/);

    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Storm warning');
    await pressButton('Cancel event');

    expect(await waitForSavedBody('POST /events/:id/cancel', 'Event cancelled')).toEqual({ reason: 'Storm warning' });
  });

  it.each([
    ['admin', 1],
    ['staff', 0],
  ] as const)('shows a club %s %i buttons to score the next trial', async (role, buttonCount) => {
    const trials = [createManagedTrial({ acceptedCount: 3, startListVersion: 1, startListPublished: true })];
    serveEvent({ status: 'entries_closed', trials });
    const memberships = ORGANISER.memberships?.map((membership) => ({ ...membership, role }));

    await renderApp('/events/event-1/manage', { user: { memberships } });

    await screen.findByRole('button', { name: 'Follow the rings' });
    expect(screen.queryAllByRole('button', { name: 'Score Agility · Level 1 · M' })).toHaveLength(buttonCount);
  });

  it('refuses a user from another club', async () => {
    standIn.setProblem('GET /events/:id/management', 403, 'FORBIDDEN');

    await renderApp('/events/event-1/manage', { user: {} });

    expect(await screen.findByText('This isn’t open to you')).toBeOnTheScreen();
  });
});

describe('event form', () => {
  it('asks for the closing date of a new event', async () => {
    standIn.setRoute('GET /clubs/:id/workspace', CLUB);
    await renderApp('/events/new?clubId=club-1', { user: ORGANISER });

    await pressButton('Create draft');

    expect(await screen.findByText('Choose the closing date and time.')).toBeOnTheScreen();
  });

  it('explains that a new event needs a federation when the server has none', async () => {
    standIn.setRoute('GET /clubs/:id/workspace', CLUB);
    standIn.setRoute('GET /federations', { items: [] });

    await renderApp('/events/new?clubId=club-1', { user: ORGANISER });

    expect(await screen.findByRole('heading', { name: 'No federations yet' })).toBeOnTheScreen();
  });

  async function saveTitleOverChange(remoteChanges: Partial<ManagedEvent>) {
    await openEvent('edit');
    fireEvent.changeText(await screen.findByLabelText('Event name'), 'Taça do Douro');
    serveEvent({ ...remoteChanges, version: 2 });
    standIn.setProblem('PUT /events/:id', 409, 'EVENT_VERSION_STALE');
    await pressButton('Save');
    await screen.findByText('This changed while you were editing');
  }

  it("saves both editors' changes after a version conflict", async () => {
    await saveTitleOverChange({ venue: 'Parque da Cidade' });
    standIn.setRoute('PUT /events/:id', createManagedEvent());

    await pressButton('Save');

    expect(await waitForSavedBody('PUT /events/:id', 'Changes saved')).toMatchObject({
      title: 'Taça do Douro',
      venue: 'Parque da Cidade',
      version: 2,
    });
  });

  it("shows the other editor's value of a field that both changed", async () => {
    await saveTitleOverChange({ title: 'Troféu do Douro' });

    expect(screen.getByText(/Event name: Troféu do Douro/)).toBeOnTheScreen();
  });
});

describe('trials', () => {
  it('counts only the combinations that the event lacks', async () => {
    await openEvent('manage/trials', { trials: TWO_TRIALS });

    await pressButton('Add trials');

    expect(await screen.findByRole('button', { name: 'Add 46 trials' })).toBeEnabled();
  });

  it('sends only the changed field for the selected trials', async () => {
    standIn.setRoute('PATCH /events/:id/trials', createManagedEvent());
    await openEvent('manage/trials', { trials: TWO_TRIALS });
    await pressButton('Select all');
    await pressButton('Edit');

    fireEvent.changeText(await screen.findByLabelText('Entry limit'), '30');
    await pressButton('Save');

    expect(await waitForSavedBody('PATCH /events/:id/trials', 'Changes saved')).toEqual({
      version: 1,
      trialIds: ['trial-1', 'trial-2'],
      entryLimit: 30,
    });
  });

  it('clears a field in which the selected trials differ', async () => {
    standIn.setRoute('PATCH /events/:id/trials', createManagedEvent());
    await openEvent('manage/trials', { trials: TWO_TRIALS });
    await pressButton('Select all');
    await pressButton('Edit');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'SCT' }));
    await pressButton('Save');

    expect(await waitForSavedBody('PATCH /events/:id/trials', 'Changes saved')).toMatchObject({ sctSeconds: null });
  });

  it('moves a trial and leaves each start time at its position', async () => {
    standIn.setRoute('PUT /events/:id/ring-order', createManagedEvent());
    await openEvent('manage/ring-order?date=2027-03-27&ring=1', { trials: TWO_TRIALS });
    await pressButton('Move Agility · Level 2 · M');
    await pressButton('Move up');
    await pressButton('Done');

    await pressButton('Save order');

    expect(await waitForSavedBody('PUT /events/:id/ring-order', 'Order saved')).toMatchObject({
      trials: [
        { id: 'trial-2', startTime: '09:00' },
        { id: 'trial-1', startTime: null },
      ],
    });
  });
});
