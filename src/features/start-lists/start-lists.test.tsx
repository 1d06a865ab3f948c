import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Print from 'expo-print';
import type { ManagedEvent, ManagedStarter, ManagedStartList, ManagedTrial } from '@/api/generated';
import { createManagedEvent, createManagedTrial, ORGANISER } from '@/features/event-editor/managed-event.fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { pasteCode, requestCode } from '../../../dev/testing/sign-in';
import { STAND_IN_CODE } from '../../../dev/testing/stand-in-routes';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const SAVE_ROUTE = 'PUT /trials/:id/start-order';

function createStarter(dogName: string, values: Partial<ManagedStarter> = {}): ManagedStarter {
  return {
    entryId: dogName,
    bib: 7,
    dogName,
    breed: 'Border Collie',
    handlerId: dogName,
    handlerName: `Owner ${dogName}`,
    isInHeat: false,
    hasRun: false,
    ...values,
  };
}

function serveStartList(starters: ManagedStarter[], version = 1) {
  const startList: ManagedStartList = { trialId: 'trial-1', eventId: 'event-1', version, starters };
  standIn.setRoute('GET /trials/:id/start-order', startList);
  standIn.setRoute('GET /events/:id/start-lists', { items: [startList] });
  standIn.setRoute(SAVE_ROUTE, startList);
}

function serveEvent(trialValues: Partial<ManagedTrial> = {}, eventValues: Partial<ManagedEvent> = {}) {
  const trials = [createManagedTrial({ acceptedCount: 4, startListVersion: 1, ...trialValues })];
  standIn.setRoute(
    'GET /events/:id/management',
    createManagedEvent({ status: 'entries_closed', allowedActions: ['order_starts'], trials, ...eventValues }),
  );
}

beforeEach(() => {
  jest.mocked(Print.printAsync).mockClear();
  serveEvent();
  serveStartList([createStarter('A'), createStarter('C'), createStarter('D'), createStarter('B', { isInHeat: true })]);
});

function getDogNames() {
  return screen.getAllByText(/^[A-E]$/).map((text) => text.props.children);
}

describe("an event's start lists", () => {
  const openStartLists = () => renderApp('/events/event-1/manage/start-lists', { user: ORGANISER });

  it('generates the missing lists', async () => {
    serveEvent({ startListVersion: 0 });
    standIn.setRoute('POST /events/:id/start-lists/generate', null);
    await openStartLists();

    await pressButton('Generate 1 list');

    await screen.findByText('Start list generated');
    expect(standIn.listRequests('POST /events/:id/start-lists/generate')).toMatchObject([
      { body: { startLists: [{ trialId: 'trial-1', version: 0 }] } },
    ]);
  });

  it('disables publishing while entries are open', async () => {
    serveEvent({}, { status: 'published' });

    await openStartLists();

    expect(await screen.findByRole('button', { name: 'Publish 1 list' })).toBeDisabled();
  });

  async function printLayout(name: RegExp) {
    await openStartLists();
    await pressButton('Print');
    await pressButton(name);
    await waitFor(() => expect(Print.printAsync).toHaveBeenCalled());
    return jest.mocked(Print.printAsync).mock.calls[0]?.[0].html;
  }

  it('prints the saved order', async () => {
    serveStartList(['D', 'A', 'C', 'B'].map((name) => createStarter(name)));

    expect(await printLayout(/To post at the ring/)).toMatch(/<td>D<.*<td>A<.*<td>C<.*<td>B</);
  });

  it('prints only the chosen ring', async () => {
    const trials = [
      createManagedTrial({ acceptedCount: 4, startListVersion: 1 }),
      createManagedTrial({ id: 'trial-2', discipline: 'jumping', ring: 2, acceptedCount: 4, startListVersion: 1 }),
    ];
    serveEvent({}, { trials });
    await openStartLists();
    await pressButton('Print');
    fireEvent.press(screen.getByRole('radio', { name: /Ring 2/ }));
    await pressButton(/To post at the ring/);
    await waitFor(() => expect(Print.printAsync).toHaveBeenCalled());

    const html = jest.mocked(Print.printAsync).mock.calls[0]?.[0].html;
    expect(html).toContain('Jumping');
    expect(html).not.toContain('Agility');
  });

  it('prints scribe sheets with empty score cells', async () => {
    expect(await printLayout(/Scribe sheet/)).toContain('<td>Owner A</td><td></td><td></td><td></td><td></td>');
  });
});

describe('the builder', () => {
  const openBuilder = () => renderApp('/trials/trial-1/start-list', { user: ORGANISER });

  async function moveDog(dogName: string, position: number) {
    await pressButton(`Move ${dogName}`);
    fireEvent.changeText(screen.getByLabelText('Move to position'), String(position));
    await pressButton('Done');
  }

  it('saves a move with the version that it was based on', async () => {
    await openBuilder();
    await moveDog('D', 1);

    await pressButton('Save order');

    await screen.findByText('Order saved');
    expect(standIn.listRequests(SAVE_ROUTE)).toMatchObject([{ body: { version: 1, entryIds: ['D', 'A', 'C', 'B'] } }]);
  });

  it("opens the event's next start list", async () => {
    const trials = [1, 2].map((number) =>
      createManagedTrial({ id: `trial-${number}`, acceptedCount: 4, startListVersion: 1 }),
    );
    serveEvent({}, { trials });
    await openBuilder();

    await pressButton('Next start list');

    expect(await screen.findByText('List 2 of 2')).toBeOnTheScreen();
  });

  it('offers to close entries in place of publishing while they are open', async () => {
    serveEvent({}, { status: 'published' });

    await openBuilder();

    expect(await screen.findByRole('button', { name: 'Close entries' })).toBeEnabled();
  });

  it('refuses a position beyond the list', async () => {
    await openBuilder();

    await moveDog('D', 5);

    expect(await screen.findByText('The maximum is 4.')).toBeOnTheScreen();
  });

  it('counts the handlers to notify before changing a published list', async () => {
    serveEvent({ startListPublished: true });
    await openBuilder();
    await moveDog('C', 1);

    await pressButton('Save order');

    expect(await screen.findByText('2 handlers whose position changes are notified.')).toBeOnTheScreen();
  });

  it('keeps the unsaved order and appends a new dog after a stale save', async () => {
    await openBuilder();
    await moveDog('D', 1);
    serveStartList(
      ['A', 'C', 'D', 'B', 'E'].map((name) => createStarter(name)),
      2,
    );
    standIn.setProblem(SAVE_ROUTE, 409, 'START_LIST_VERSION_STALE');

    await pressButton('Save order');

    await screen.findByText('This changed while you were editing');
    expect(getDogNames()).toEqual(['D', 'A', 'C', 'B', 'E']);
  });

  it('restores the unsaved order after the session expires', async () => {
    await openBuilder();
    await moveDog('D', 1);
    standIn.setProblem(SAVE_ROUTE, 401, 'UNAUTHENTICATED');
    await pressButton('Save order');

    await requestCode();
    await pasteCode(STAND_IN_CODE);

    await screen.findByRole('button', { name: 'Save order' });
    expect(getDogNames()).toEqual(['D', 'A', 'C', 'B']);
  });

  it('marks a dog that follows another of its handler', async () => {
    serveStartList([createStarter('A'), createStarter('B', { handlerName: 'Owner A' }), createStarter('C')]);

    await openBuilder();

    expect(await screen.findAllByText('Quick changeover')).toHaveLength(1);
  });
});
