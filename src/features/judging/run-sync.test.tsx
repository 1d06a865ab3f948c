import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { api } from '@/api/generated';
import { signOut } from '@/store/session-thunks';
import { pressButton } from '../../../dev/testing/interactions';
import {
  answerSyncs,
  ASSISTANT_PATH,
  openAssistant,
  pressLabels,
  serveDefaultRing,
  serveTrials,
  typeTime,
  waitForOpenDog,
  waitForRuns,
} from '../../../dev/testing/judge-assistant';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { createReceipt } from '../../../dev/testing/stand-in-routes';
import { ARIA, BORIS, createTrial, JUDGE } from './judging.fixtures';

beforeEach(serveDefaultRing);

describe('without a connection', () => {
  it('syncs two runs scored in airplane mode after reconnecting (acceptance 9)', async () => {
    await openAssistant();
    standIn.isReachable = false;
    await typeTime('3820');
    await pressLabels('Confirm');
    await waitForOpenDog('Bóris');
    await pressLabels('Eliminated', 'Confirm');
    await screen.findByText('2 to sync');
    standIn.isReachable = true;

    await screen.findByText('Synced');
    await waitForRuns([{ entryId: ARIA.entryId }, { entryId: BORIS.entryId }]);
  });

  it('shows no connection toast over the next dog', async () => {
    const app = await openAssistant();
    standIn.isReachable = false;
    await pressLabels('Eliminated', 'Confirm');
    await screen.findByText('1 to sync');
    await waitFor(() => expect(app.store.getState().connection.isOffline).toBe(true));

    expect(screen.queryByText(/can’t be reached/)).not.toBeOnTheScreen();
  });

  it('restores the trial and the run in progress after a cold launch', async () => {
    const app = await openAssistant();
    await pressLabels('+ Refusal');
    await typeTime('4320');
    await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('.account'));
    app.unmount();
    standIn.isReachable = false;
    await renderApp(ASSISTANT_PATH);

    expect(await screen.findByText('8.20')).toBeOnTheScreen();
  });

  it('reopens a trial with the start list of its last poll, not of an earlier download', async () => {
    const { store } = await renderApp('/judging', { user: JUDGE });
    fireEvent.press(await screen.findByText('Next dog: 11 Ária'));
    await waitForOpenDog('Ária');
    serveTrials(createTrial({ starters: [BORIS] }));
    await act(() =>
      store.dispatch(
        api.endpoints.getJudgingTrial.initiate({ id: 'trial-1' }, { forceRefetch: true, subscribe: false }),
      ),
    );
    await waitForOpenDog('Bóris');
    standIn.isReachable = false;
    await pressButton('Back');
    await pressLabels('Next dog: 12 Bóris');

    expect(screen.getByTestId('open-dog')).toHaveTextContent('Bóris');
    expect(screen.queryByText(/next: 11 Ária/)).toBeNull();
  });

  it('stays on the dog and says so when storage is full', async () => {
    await openAssistant();
    await pressLabels('Eliminated');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await pressLabels('Confirm');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('open-dog')).toHaveTextContent('Ária');
  });

  it('sends a run that met a 401 after its judge signs in again', async () => {
    const app = await openAssistant();
    standIn.setProblem('POST /runs/sync', 401, 'UNAUTHENTICATED');
    await pressLabels('Eliminated', 'Confirm');
    await screen.findByText('Send me a code');
    app.unmount();
    answerSyncs();
    await renderApp('/settings', { user: JUDGE });

    await waitForRuns([{ entryId: ARIA.entryId }, { entryId: ARIA.entryId }]);
  });

  it('does not send a signed-out judge’s run under another account', async () => {
    const app = await openAssistant();
    standIn.isReachable = false;
    await pressLabels('Eliminated', 'Confirm');
    await screen.findByText('1 to sync');
    await act(async () => app.store.dispatch(signOut()));
    app.unmount();
    standIn.isReachable = true;
    await openAssistant({ ...JUDGE, id: 'judge-2' });
    await pressLabels('Did not start', 'Confirm');

    await waitForRuns([{ manualOutcome: 'dns' }]);
  });

  it('syncs on return to the foreground', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await openAssistant();
    // A response without answers leaves the run queued and schedules no retry.
    standIn.setRoute('POST /runs/sync', createReceipt({ runs: [] }));
    await pressLabels('Eliminated', 'Confirm');
    await waitForRuns([{}]);
    answerSyncs();
    await act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('a run that the server does not count', () => {
  async function openRefusedRun() {
    await openAssistant();
    answerSyncs('refused', 'RUN_START_LIST_UNPUBLISHED');
    await typeTime('3820');
    await pressLabels('Confirm');
    fireEvent.press(await screen.findByText('1 to check'));
  }

  it('shows a refused run’s values and reason', async () => {
    await openRefusedRun();

    expect(screen.getByText('0 faults · 0 refusals · 38.20 s')).toBeOnTheScreen();
    expect(screen.getByText(/The start list isn’t published/)).toBeOnTheScreen();
  });

  it('retries a refused run', async () => {
    await openRefusedRun();
    answerSyncs();
    await pressLabels('Try again');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('discards a refused run after asking', async () => {
    await openRefusedRun();
    await pressLabels('Discard');
    fireEvent.press(screen.getAllByText('Discard').at(-1)!);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('says that a held run awaits the organiser', async () => {
    await openAssistant();
    answerSyncs('held');
    await pressLabels('Eliminated', 'Confirm');

    expect(await screen.findByText(/awaits the organiser’s decision/)).toBeOnTheScreen();
  });
});
