import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import type { RunLog, RunVersion } from '@/api/generated';
import { AppProviders } from '@/app-providers';
import { OverlayHost } from '@/components/overlay-host';
import { createResult, createResults, createTrialOverview } from '@/features/results/results.fixtures';
import { sessionEnded } from '@/store/session-slice';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';
import { pasteCode, requestCode } from '../../../dev/testing/sign-in';
import { STAND_IN_CODE } from '../../../dev/testing/stand-in-routes';
import { ARIA, createDownload, createRun, createTrial, JUDGE, withRun } from './judging.fixtures';
import { RunCorrectionSheet } from './run-correction-sheet';
import { RunReview } from './run-review';
import { RunSyncProvider } from './run-sync-provider';

/** Renders `element` alone, over the store of a signed-in app. */
async function renderSignedIn(element: ReactNode) {
  const { store, unmount } = await renderApp('/settings', { user: JUDGE });
  unmount();
  render(
    <AppProviders dependencies={{ appUrl: 'https://salto.example', apiUrl: standIn.url }} store={store}>
      <OverlayHost />
      <RunSyncProvider>{element}</RunSyncProvider>
    </AppProviders>,
  );
}

function createVersion(values: Partial<RunVersion>): RunVersion {
  const times = { confirmedAt: '2027-03-13T10:05:00.000Z', confirmedAtLocal: '2027-03-13T11:05' };
  return {
    id: 'version-1',
    state: 'current',
    holdReason: null,
    run: createRun(),
    confirmedByName: 'Rui Matos',
    ...times,
    ...values,
  };
}

async function renderReview(versions: RunVersion[]) {
  const trial = createTrial();
  standIn.setRoute<RunLog>('GET /trials/:id/run-log', {
    course: trial,
    model: trial.model,
    histories: [{ ...ARIA, versions }],
  });
  standIn.setRoute('POST /held-runs/:id/decision', null);
  await renderSignedIn(<RunReview trialId={trial.id} />);
}

const listDecisions = () => standIn.listRequests('POST /held-runs/:id/decision');

it('shows an overwritten version with its author and venue time', async () => {
  await renderReview([
    createVersion({}),
    createVersion({ id: 'version-2', state: 'overwritten', run: createRun({ faults: 2 }) }),
  ]);

  expect(await screen.findByText('2 faults · 0 refusals · 38.00 s')).toBeOnTheScreen();
  expect(screen.getByText('Very good · Rui Matos · 13 Mar, 11:05')).toBeOnTheScreen();
});

it('applies a held run', async () => {
  await renderReview([createVersion({ state: 'held', holdReason: 'entry_moved' })]);
  fireEvent.press(await screen.findByText('Apply'));

  await screen.findByText('Run applied');
  expect(listDecisions()).toMatchObject([{ params: { id: 'version-1' }, body: { decision: 'apply' } }]);
});

it('dismisses a held run after asking', async () => {
  await renderReview([createVersion({ state: 'held', holdReason: 'entry_moved' })]);
  fireEvent.press(await screen.findByText('Dismiss'));
  await screen.findByText('Dismiss Ária’s run?');
  fireEvent.press(screen.getAllByText('Dismiss')[0]);

  await screen.findByText('Run dismissed');
  expect(listDecisions()).toMatchObject([{ body: { decision: 'dismiss' } }]);
});

it('uploads a correction and then closes its sheet', async () => {
  const closeSheet = jest.fn();
  standIn.setRoute('GET /judging/trials/:id', createDownload([createTrial({ starters: [withRun(ARIA)] })]));

  await renderSignedIn(<RunCorrectionSheet trialId="trial-1" entryId={ARIA.entryId} onClose={closeSheet} />);
  fireEvent.press(await screen.findByText('+ Fault'));
  fireEvent.press(screen.getByText('Save the run'));

  await waitFor(() => expect(closeSheet).toHaveBeenCalled());
  expect(standInData.runs).toMatchObject([{ faults: 1, timeSeconds: 38 }]);
});

it('removes the correction sheet when the session expires', async () => {
  standIn.setRoute('GET /judging/trials/:id', createDownload([createTrial({ starters: [withRun(ARIA)] })]));
  standIn.setProblem('POST /runs/sync', 401, 'UNAUTHENTICATED');
  await renderSignedIn(<RunCorrectionSheet trialId="trial-1" entryId={ARIA.entryId} onClose={jest.fn()} />);
  fireEvent.press(await screen.findByText('+ Fault'));
  fireEvent.press(screen.getByText('Save the run'));

  expect(await screen.findByText(/^Saved on this device/)).toBeOnTheScreen();
  expect(screen.queryByText('+ Fault')).toBeNull();
});

it('restores an unsaved correction after the user signs in again', async () => {
  standIn.setRoute('GET /judging/trials/:id', createDownload([createTrial({ starters: [withRun(ARIA)] })]));
  standIn.setRoute('GET /trials/:id/overview', createTrialOverview({ canCorrectRuns: true }));
  standInData.resultsByTrialId['trial-1'] = createResults([createResult('Ária')]);
  const { store } = await renderApp('/trials/trial-1?tab=results', { user: JUDGE });
  await pressButton(/Ária/);
  await pressButton('Correct this run');
  await pressButton('Add a fault, 0 so far');

  act(() => void store.dispatch(sessionEnded({ isExpired: true })));
  await requestCode();
  await pasteCode(STAND_IN_CODE);
  await pressButton(/Ária/);
  await pressButton('Correct this run');

  expect(await screen.findByRole('button', { name: 'Add a fault, 1 so far' })).toBeOnTheScreen();
});
