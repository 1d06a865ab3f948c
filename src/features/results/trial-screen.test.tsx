import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Print from 'expo-print';
import { router } from 'expo-router';
import { api, type CombinedResults } from '@/api/generated';
import { shareFile } from '@/lib/share-file';
import { connectionLost } from '@/store/connection-slice';
import type { AppStore } from '@/store/create-store';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';
import * as competitorRow from './competitor-row';
import {
  createCompetitor,
  createResult,
  createResults,
  createScheduledTrial,
  createStartList,
  createTrialOverview,
} from './results.fixtures';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('@/lib/share-file');

const RESULTS_ROUTE = 'GET /trials/:id/results';
const NO_FIGURES = {
  rank: null,
  qualification: null,
  timeSeconds: null,
  timeFaults: null,
  totalFaults: null,
  speedMetresPerSecond: null,
};

beforeEach(() => {
  standIn.setRoute('GET /trials/:id/overview', createTrialOverview());
  standInData.startListsByTrialId['trial-1'] = createStartList();
  standInData.resultsByTrialId['trial-1'] = createResults([createResult('Kira')]);
});

afterEach(() => jest.restoreAllMocks());

async function openResults() {
  const app = await renderApp('/trials/trial-1', { user: {} });
  await screen.findByText('Kira');
  await screen.findByText('Running now');
  return app;
}

function listPollingIntervals(store: AppStore) {
  const subscriptions = store.getState().api.subscriptions['getTrialResults({"id":"trial-1"})'];
  return Object.values(subscriptions ?? {}).map((options) => options.pollingInterval);
}

async function chooseAction(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Share or print' }));
  fireEvent.press(screen.getByText(name));
}

it('shows the running dog', async () => {
  await openResults();

  expect(screen.getByText('Luna · Marta Ruiz')).toBeOnTheScreen();
});

it('says how many dogs run before the handler’s dog, with an estimate', async () => {
  await openResults();

  expect(screen.getByText('2 dogs before Faísca')).toBeOnTheScreen();
  expect(screen.getByText('about 3 min')).toBeOnTheScreen();
});

it('marks the handler’s dog in the start list', async () => {
  await renderApp('/trials/trial-1?tab=startList', { user: {} });

  expect(await screen.findByRole('tab', { name: 'Start list', selected: true })).toBeOnTheScreen();
  expect(await screen.findAllByText('Your dog · Marta Ruiz')).toHaveLength(1);
});

it('starts a live start list at the running dog', async () => {
  await renderApp('/trials/trial-1?tab=startList', { user: {} });
  await screen.findByText('Zeus');

  expect(screen.queryByText('Kira')).not.toBeOnTheScreen();
});

it('shows the finished dogs of a live start list on request', async () => {
  await renderApp('/trials/trial-1?tab=startList', { user: {} });
  fireEvent.press(await screen.findByText('Show the dog that has run'));

  expect(screen.getByText('Kira')).toBeOnTheScreen();
});

it('shows a new run after the next poll', async () => {
  await openResults();

  standInData.resultsByTrialId['trial-1'] = createResults([
    createResult('Kira'),
    createResult('Zeus', { timeSeconds: 37.12 }),
  ]);

  expect(await screen.findByText('37.12')).toBeOnTheScreen();
});

it('re-renders no row after an unchanged poll', async () => {
  const renderRow = jest.spyOn(competitorRow, 'CompetitorRow');
  const { store } = await openResults();
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();

  await act(() =>
    store.dispatch(api.endpoints.getTrialResults.initiate({ id: 'trial-1' }, { forceRefetch: true, subscribe: false })),
  );

  expect(renderRow).not.toHaveBeenCalled();
});

it('stops polling while offline', async () => {
  const { store } = await openResults();
  await waitFor(() => expect(listPollingIntervals(store)).toEqual([3000]));

  standIn.isReachable = false;
  act(() => void store.dispatch(connectionLost({ isRequestFailure: false })));

  await waitFor(() => expect(listPollingIntervals(store)).toEqual([0]));
});

it('stops polling behind another screen', async () => {
  const { store } = await openResults();
  await waitFor(() => expect(listPollingIntervals(store)).toEqual([3000]));

  act(() => router.push('/events/event-1/day'));

  await waitFor(() => expect(listPollingIntervals(store)).toEqual([0]));
});

it('removes the results once the server refuses them', async () => {
  await openResults();

  standIn.setProblem(RESULTS_ROUTE, 403, 'RESULTS_HIDDEN');

  expect(await screen.findByText('Results aren’t published yet')).toBeOnTheScreen();
  expect(screen.queryByText('Kira')).not.toBeOnTheScreen();
});

it('asks a visitor to sign in for the start list, without requesting it', async () => {
  await renderApp('/trials/trial-1?tab=startList');

  expect(await screen.findByText('Sign in to follow the ring')).toBeOnTheScreen();
  expect(standIn.listRequests('GET /trials/:id/startlist')).toEqual([]);
});

it('shows the reason of an elimination and no total', async () => {
  const result = createResult('Rocky', {
    ...NO_FIGURES,
    outcome: 'eliminated',
    eliminationReason: 'refusals',
    refusals: 3,
  });
  standInData.resultsByTrialId['trial-1'] = createResults([result]);
  await renderApp('/trials/trial-1', { user: {} });

  fireEvent.press(await screen.findByText('Rocky'));

  expect(screen.getByText('Too many refusals')).toBeOnTheScreen();
  expect(screen.queryByText('Total faults')).not.toBeOnTheScreen();
});

it.each([
  [36, '4.00 s under SCT'],
  [43.2, '3.20 s over SCT'],
])('compares a time of %d s with the standard course time', async (timeSeconds, expectedText) => {
  standInData.resultsByTrialId['trial-1'] = createResults([createResult('Kira', { timeSeconds })]);
  await openResults();

  fireEvent.press(screen.getByText('Kira'));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([true, false])('offers a correction only when canCorrectRuns is true (%s)', async (canCorrectRuns) => {
  standIn.setRoute('GET /trials/:id/overview', createTrialOverview({ canCorrectRuns }));
  await openResults();

  fireEvent.press(screen.getByText('Kira'));

  expect(screen.queryAllByRole('button', { name: 'Correct this run' })).toHaveLength(Number(canCorrectRuns));
});

it('names a deleted account "Withdrawn handler"', async () => {
  standInData.resultsByTrialId['trial-1'] = createResults([createResult('Kira', { handlerName: null })]);
  await openResults();

  expect(screen.getByText('Withdrawn handler')).toBeOnTheScreen();
});

it('labels amended results', async () => {
  const amendment = { state: 'published', resultsPublished: true, resultsAmendedAt: '2027-03-13T12:00:00Z' } as const;
  standInData.resultsByTrialId['trial-1'] = createResults([createResult('Kira')], amendment);
  await renderApp('/trials/trial-1');

  expect(await screen.findByText('Amended after publication')).toBeOnTheScreen();
});

it('shows the summed figures of the combined result', async () => {
  standIn.setRoute<CombinedResults>('GET /trials/:id/combined-results', {
    resultsPublished: false,
    trials: [createScheduledTrial()],
    items: [{ ...createCompetitor('Kira'), rank: 1, totalFaults: 5, timeSeconds: 69.3, runs: [] }],
  });
  await openResults();

  fireEvent.press(screen.getByRole('tab', { name: 'Combined' }));

  expect(await screen.findByText('69.30')).toBeOnTheScreen();
});

it('prints shared ranks with their points', async () => {
  const items = [
    createResult('Kira'),
    createResult('B', { rank: 2, points: 8 }),
    createResult('C', { rank: 2, points: 8 }),
    createResult('D', { rank: 4, points: 1 }),
  ];
  standInData.resultsByTrialId['trial-1'] = createResults(items);
  await openResults();

  await chooseAction('Print');

  await waitFor(() => expect(Print.printAsync).toHaveBeenCalled());
  const html = jest.mocked(Print.printAsync).mock.lastCall?.[0].html ?? '';
  const ranksAndPoints = [...html.matchAll(/<tr><td>(\d)<.*?<td>(\d+)<\/td><td>Clean/g)].map((match) =>
    match.slice(1).join(':'),
  );
  expect(ranksAndPoints).toEqual(['1:10', '2:8', '2:8', '4:1']);
});

it('shares the exported CSV', async () => {
  const file = { fileName: 'results.csv', mimeType: 'text/csv', content: 'Rank' };
  standIn.setRoute('GET /trials/:id/results/export', file);
  await openResults();

  await chooseAction('Export CSV');

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(file));
});
