import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { api, type JudgingTrial, type SyncBatch } from '@/api/generated';
import { signOut } from '@/store/session-thunks';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { ARIA, BORIS, createDownload, createReceipt, createTrial, CUCA, JUDGE, withRun } from './judging.fixtures';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));

const ASSISTANT_PATH = '/trials/trial-1/judge';

function serveTrials(...trials: JudgingTrial[]) {
  standIn.setRoute('GET /judging/trials', () => createDownload(trials));
  standIn.setRoute('GET /judging/trials/:id', ({ params }) =>
    createDownload(trials.filter(({ id }) => id === params.id)),
  );
}

function answerSyncs(...answer: [status?: 'held' | 'refused', code?: 'RUN_START_LIST_UNPUBLISHED']) {
  standIn.setRoute('POST /runs/sync', ({ body }) => createReceipt(body as SyncBatch, ...answer));
}

beforeEach(() => {
  serveTrials(createTrial());
  answerSyncs();
  standIn.setRoute('PUT /judging/trials/:id/open-entry', null);
});

async function openAssistant(user = JUDGE) {
  const app = await renderApp(ASSISTANT_PATH, { user });
  await screen.findByTestId('open-dog');
  return app;
}

async function pressButtons(...labels: string[]) {
  for (const label of labels) await act(async () => void fireEvent.press(screen.getByText(label)));
}

async function typeTime(digits: string) {
  for (const digit of digits) await act(async () => fireEvent.press(screen.getAllByText(digit).at(-1)!));
}

const waitForOpenDog = (dogName: string) =>
  waitFor(() => expect(screen.getByTestId('open-dog')).toHaveTextContent(dogName));
const listBatches = () => standIn.listRequests('POST /runs/sync').map(({ body }) => body as SyncBatch);
const waitForRuns = (runs: object[]) =>
  waitFor(() => expect(listBatches().flatMap((batch) => batch.runs)).toMatchObject(runs));

describe('scoring', () => {
  it('records a clean run in five taps and opens the next dog', async () => {
    await openAssistant();
    await typeTime('3820');
    await pressButtons('Confirm');

    await waitForOpenDog('Bóris');
    await waitForRuns([{ trialId: 'trial-1', entryId: ARIA.entryId, faults: 0, timeSeconds: 38.2 }]);
  });

  it('records an elimination in two taps', async () => {
    await openAssistant();
    await pressButtons('Eliminated', 'Confirm');

    await waitForRuns([{ entryId: ARIA.entryId, manualOutcome: 'eliminated' }]);
  });

  it('shows the total and the qualification before confirming', async () => {
    await openAssistant();
    await pressButtons('+ Refusal');
    await typeTime('4320');

    expect(screen.getByText('8.20')).toBeOnTheScreen();
    expect(screen.getByText('Very good')).toBeOnTheScreen();
  });

  it('confirms three refusals without a time', async () => {
    await openAssistant();
    await pressButtons('+ Refusal', '+ Refusal', '+ Refusal', 'Confirm');

    await waitForOpenDog('Bóris');
    await waitForRuns([{ refusals: 3, timeSeconds: null }]);
  });

  it('disables Confirm until a ranked run has a time', async () => {
    await openAssistant();
    await pressButtons('+ Fault');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('asks again about an implausible time', async () => {
    await openAssistant();
    await typeTime('432');
    await pressButtons('Confirm');
    expect(screen.getByText('Is 4.32 s right?')).toBeOnTheScreen();
    await pressButtons('Fix the time');

    expect(screen.getByTestId('open-dog')).toHaveTextContent('Ária');
  });

  it('ignores a double tap although the next dog has a complete draft', async () => {
    await openAssistant();
    await pressButtons('Eliminated', 'Ária', 'Bóris', 'Did not start');
    const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
    await pressButtons('Confirm', 'Confirm');
    clock.mockRestore();

    expect(screen.getByTestId('open-dog')).toHaveTextContent('Ária');
    await waitForRuns([{ entryId: BORIS.entryId }]);
  });

  it('keeps the open dog when the office reorders the start list', async () => {
    serveTrials(createTrial({ starters: [withRun(ARIA), BORIS, CUCA] }));
    const { store } = await openAssistant();
    serveTrials(createTrial({ starters: [withRun(ARIA), { ...CUCA, bib: 99 }, BORIS] }));
    act(() => void store.dispatch(api.util.invalidateTags(['Judging'])));
    await screen.findByText(/next: 99 Cuca/);
    await pressButtons('+ Fault');
    await typeTime('3820');
    await pressButtons('Confirm');

    await waitForOpenDog('Cuca');
    await waitForRuns([{ entryId: BORIS.entryId, faults: 1, timeSeconds: 38.2 }]);
  });

  it('keeps the screen awake and reports the open dog', async () => {
    await openAssistant();

    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    await waitFor(() =>
      expect(standIn.listRequests('PUT /judging/trials/:id/open-entry')).toMatchObject([
        { body: { entryId: ARIA.entryId } },
      ]),
    );
  });
});

describe('moving between dogs', () => {
  it('reopens the last dog with its values', async () => {
    serveTrials(createTrial({ starters: [withRun(ARIA, { timeSeconds: 37.5 }), BORIS] }));
    await openAssistant();
    await pressButtons('Last dog', '+ Fault', 'Confirm');

    await waitForRuns([{ entryId: ARIA.entryId, faults: 1, timeSeconds: 37.5 }]);
  });

  it('jumps to a bib', async () => {
    await openAssistant();
    await pressButtons('Ária');
    fireEvent.changeText(screen.getByLabelText('Bib, dog or handler'), '13');
    expect(screen.queryByText('Bóris')).toBeNull();
    await pressButtons('Cuca');

    await waitForOpenDog('Cuca');
  });

  it('opens a skipped dog after the others', async () => {
    await openAssistant();
    await pressButtons('Ária', 'Ária runs later', 'Eliminated', 'Confirm');
    await waitForOpenDog('Cuca');
    await pressButtons('Eliminated', 'Confirm');

    await waitForOpenDog('Ária');
  });

  it('voids a run', async () => {
    serveTrials(createTrial({ starters: [withRun(ARIA), BORIS] }));
    await openAssistant();
    await pressButtons('Last dog', 'Ária', 'Void Ária’s run', 'Void the run');

    await waitForRuns([{ entryId: ARIA.entryId, isVoid: true }]);
  });

  it('offers the ring’s next trial after the last dog', async () => {
    serveTrials(
      createTrial({ starters: [ARIA] }),
      createTrial({ id: 'trial-2', sizeCategory: 'L', sequenceIndex: 1, starters: [CUCA] }),
    );
    await openAssistant();
    await pressButtons('Eliminated', 'Confirm');
    fireEvent.press(await screen.findByText('Next: Agility · Level 2 · L'));

    await waitForOpenDog('Cuca');
  });
});

describe('course figures', () => {
  it('queues calculated times for every size that shares the course', async () => {
    serveTrials(createTrial(), createTrial({ id: 'trial-2', sizeCategory: 'S', sequenceIndex: 1 }));
    await openAssistant();
    await pressButtons('SCT 40 · MCT 72');
    await screen.findByText('Small');
    fireEvent.press(screen.getAllByText('Speed')[0]);
    fireEvent.changeText(screen.getByLabelText('Standard speed (m/s)'), '4');
    await pressButtons('Save');

    await waitFor(() =>
      expect(listBatches()).toMatchObject([
        {
          courseFigures: [
            { trialId: 'trial-1', sctSeconds: 45 },
            { trialId: 'trial-2', sctSeconds: 45 },
          ],
        },
      ]),
    );
  });

  it('refuses an MCT below the SCT', async () => {
    await openAssistant();
    await pressButtons('SCT 40 · MCT 72');
    fireEvent.changeText(screen.getByLabelText('MCT (s)'), '39');
    await pressButtons('Save');

    expect(await screen.findByText('The MCT can’t be below the SCT.')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  it('syncs two runs scored in airplane mode after reconnecting (acceptance 9)', async () => {
    await openAssistant();
    standIn.isReachable = false;
    await typeTime('3820');
    await pressButtons('Confirm');
    await waitForOpenDog('Bóris');
    await pressButtons('Eliminated', 'Confirm');
    await screen.findByText('2 to sync');
    standIn.isReachable = true;

    await screen.findByText('Synced');
    await waitForRuns([{ entryId: ARIA.entryId }, { entryId: BORIS.entryId }]);
  });

  it('restores the trial and the run in progress after a cold launch', async () => {
    const app = await openAssistant();
    await pressButtons('+ Refusal');
    await typeTime('4320');
    await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('.account'));
    app.unmount();
    standIn.isReachable = false;
    await renderApp(ASSISTANT_PATH);

    expect(await screen.findByText('8.20')).toBeOnTheScreen();
  });

  it('stays on the dog and says so when storage is full', async () => {
    await openAssistant();
    await pressButtons('Eliminated');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await pressButtons('Confirm');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('open-dog')).toHaveTextContent('Ária');
  });

  it('sends a run that met a 401 after its judge signs in again', async () => {
    const app = await openAssistant();
    standIn.setProblem('POST /runs/sync', 401, 'UNAUTHENTICATED');
    await pressButtons('Eliminated', 'Confirm');
    await screen.findByText('Send me a code');
    app.unmount();
    answerSyncs();
    await renderApp('/settings', { user: JUDGE });

    await waitForRuns([{ entryId: ARIA.entryId }, { entryId: ARIA.entryId }]);
  });

  it('does not send a signed-out judge’s run under another account', async () => {
    const app = await openAssistant();
    standIn.isReachable = false;
    await pressButtons('Eliminated', 'Confirm');
    await screen.findByText('1 to sync');
    await act(async () => app.store.dispatch(signOut()));
    app.unmount();
    standIn.isReachable = true;
    await openAssistant({ ...JUDGE, id: 'judge-2' });
    await pressButtons('Did not start', 'Confirm');

    await waitForRuns([{ manualOutcome: 'dns' }]);
  });

  it('syncs on return to the foreground', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await openAssistant();
    // A response without answers leaves the run queued and schedules no retry.
    standIn.setRoute('POST /runs/sync', createReceipt({ runs: [] }));
    await pressButtons('Eliminated', 'Confirm');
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
    await pressButtons('Confirm');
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
    await pressButtons('Try again');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('discards a refused run after asking', async () => {
    await openRefusedRun();
    await pressButtons('Discard');
    fireEvent.press(screen.getAllByText('Discard').at(-1)!);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('says that a held run awaits the organiser', async () => {
    await openAssistant();
    answerSyncs('held');
    await pressButtons('Eliminated', 'Confirm');

    expect(await screen.findByText(/awaits the organiser’s decision/)).toBeOnTheScreen();
  });
});

describe('the Judging tab', () => {
  it('lists the day’s trials by ring as ready for offline use', async () => {
    serveTrials(createTrial(), createTrial({ id: 'trial-2', ring: 2, starters: [withRun(ARIA), BORIS] }));
    await renderApp('/judging', { user: JUDGE });

    expect(await screen.findByText('Ready for offline use')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Ring 2' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 scored')).toBeOnTheScreen();
  });

  it('opens the ring’s current trial from its card', async () => {
    await renderApp('/judging', { user: JUDGE });
    fireEvent.press(await screen.findByText('Next dog: 11 Ária'));

    await waitForOpenDog('Ária');
  });

  it('explains an empty week', async () => {
    serveTrials();
    await renderApp('/judging', { user: JUDGE });

    expect(await screen.findByText('No trials this week')).toBeOnTheScreen();
  });

  it('reports an unreadable queue', async () => {
    await AsyncStorage.setItem('salto:run-queue:judge-1', 'damaged');
    await renderApp('/judging', { user: JUDGE });
    fireEvent.press(await screen.findByText('Can’t save'));

    expect(screen.getByText('The saved runs can’t be read')).toBeOnTheScreen();
  });
});
