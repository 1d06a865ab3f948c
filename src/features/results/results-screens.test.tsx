import { fireEvent, screen } from '@testing-library/react-native';
import type { DogHistoryPage, DogStatistics, EventDay, ResultsOverview, ResultsOverviewTrial } from '@/api/generated';
import { createOwnDog } from '@/features/dogs/dogs.fixtures';
import { createManagedEvent, createManagedTrial } from '@/features/event-editor/managed-event.fixtures';
import { pressButton, waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { createCompetitor, createOwnRun, createResult, createScheduledTrial } from './results.fixtures';

describe('event day', () => {
  function openEventDay(values: Partial<EventDay> = {}) {
    standIn.setRoute<EventDay>('GET /events/:id/day', {
      event: { id: 'event-1', title: 'Taça da Primavera', venue: 'Lisboa', status: 'running' },
      today: '2027-03-13',
      trials: [
        {
          ...createScheduledTrial({ id: 'trial-0', date: '2027-03-12', level: 1, state: 'published' }),
          runningDog: null,
        },
        { ...createScheduledTrial(), runningDog: createCompetitor('Luna', 31) },
      ],
      ownRuns: [],
      ...values,
    });
    return renderApp('/events/event-1/day', { user: {} });
  }

  it('leads with the handler’s next run', async () => {
    await openEventDay({ ownRuns: [createOwnRun()] });

    expect(await screen.findByRole('button', { name: /Your next run/ })).toHaveTextContent(
      /4dogs before Faísca.*about 5 min/,
    );
  });

  it('shows the provisional rank of a run that is scored', async () => {
    await openEventDay({ ownRuns: [createOwnRun({ result: createResult('Faísca', { rank: 3 }) })] });

    expect(await screen.findByText('3rd, provisional')).toBeOnTheScreen();
  });

  it('gives no qualification to a run until the SCT is set', async () => {
    await openEventDay({ ownRuns: [createOwnRun({ result: createResult('Faísca', { timeFaults: null }) })] });

    expect(await screen.findByText('No SCT yet')).toBeOnTheScreen();
  });

  it('opens on the current day at the venue', async () => {
    await openEventDay();

    expect(await screen.findAllByText('Running: 31 · Luna')).not.toHaveLength(0);
    expect(screen.queryByText('Agility · Level 1 · M')).not.toBeOnTheScreen();
  });

  it('switches to another day', async () => {
    await openEventDay();

    fireEvent.press(await screen.findByRole('radio', { name: 'Fri 12 March' }));

    expect(screen.getByText('Agility · Level 1 · M')).toBeOnTheScreen();
  });
});

describe('the organiser’s Results tab', () => {
  const PUBLISH_ROUTE = 'POST /events/:id/results/publish';

  function openResultsTab(...trialValues: Partial<ResultsOverviewTrial>[]) {
    const trials = trialValues.map((values) => ({
      ...createScheduledTrial({ state: 'complete', runCount: 4 }),
      hasCourseTimes: true,
      isAmended: false,
      heldRunCount: 0,
      overwrittenRunCount: 0,
      competitorsWithoutRun: [],
      ...values,
    }));
    standIn.setRoute<ResultsOverview>('GET /events/:id/results', { trials });
    standIn.setRoute(PUBLISH_ROUTE, null);
    return renderApp('/events/event-1/manage/results', { user: {} });
  }

  async function confirmPublication() {
    await pressButton('Publish');
    return (await waitForRequest(PUBLISH_ROUTE)).body;
  }

  it('publishes only the complete trials that need no decision', async () => {
    await openResultsTab(
      { id: 'ready' },
      { id: 'held', heldRunCount: 1 },
      { id: 'unmeasured', hasCourseTimes: false },
      { id: 'live', state: 'live' },
    );

    fireEvent.press(await screen.findByRole('button', { name: 'Publish 1 complete trial' }));

    expect(await confirmPublication()).toEqual({ trialIds: ['ready'], allowsMissingRuns: false });
  });

  it('names the dogs without a run before publishing them as DNS', async () => {
    await openResultsTab({ state: 'live', competitorsWithoutRun: [createCompetitor('Zeus')] });
    fireEvent.press(await screen.findByText('Agility · Level 2 · M'));
    expect(screen.getByText('Zeus')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Publish results' }));

    expect(await screen.findByText(/1 dog has no run/)).toBeOnTheScreen();
    expect(await confirmPublication()).toEqual({ trialIds: ['trial-1'], allowsMissingRuns: true });
  });

  it('leaves out an empty trial once start lists are published', async () => {
    await openResultsTab({}, { id: 'empty', sizeCategory: 'S', state: 'scheduled', entryCount: 0, runCount: 0 });
    await screen.findByText('Agility · Level 2 · M');

    expect(screen.queryByText('Agility · Level 2 · S')).not.toBeOnTheScreen();
  });

  it('blocks publication until the course times are set', async () => {
    await openResultsTab({ hasCourseTimes: false });

    fireEvent.press(await screen.findByText('Agility · Level 2 · M'));

    expect(screen.getByRole('button', { name: 'Publish results' })).toBeDisabled();
  });

  it('sets the course times without leaving the tab', async () => {
    const event = createManagedEvent({ trials: [createManagedTrial({ sctSeconds: null, mctSeconds: null })] });
    standIn.setRoute('GET /events/:id/management', event);
    standIn.setRoute('PATCH /events/:id/trials', event);
    const app = await openResultsTab({ hasCourseTimes: false });
    fireEvent.press(await screen.findByText('Agility · Level 2 · M'));
    await pressButton('Set the times');
    fireEvent.changeText(await screen.findByLabelText('SCT'), '42');
    await pressButton('Save');

    expect((await waitForRequest('PATCH /events/:id/trials')).body).toMatchObject({ sctSeconds: 42 });
    expect(app.getPathname()).toBe('/events/event-1/manage/results');
  });
});

describe('a dog’s history', () => {
  const HISTORY_ROUTE = 'GET /dogs/:id/history';

  function createPublishedRun(eventTitle: string, speedMetresPerSecond: number) {
    return createOwnRun({
      entryId: eventTitle,
      event: { id: eventTitle, title: eventTitle },
      trial: createScheduledTrial({ state: 'published', entryCount: 21 }),
      result: createResult('Faísca', { rank: 3, points: 6, speedMetresPerSecond }),
    });
  }

  beforeEach(() => {
    standIn.setRoute('GET /dogs/:id', createOwnDog());
    standIn.setRoute<DogStatistics>('GET /dogs/:id/statistics', {
      runCount: 18,
      cleanRunCount: 8,
      rankingPositions: [],
    });
    standIn.setRoute<DogHistoryPage>(HISTORY_ROUTE, ({ query }) =>
      query.cursor
        ? { items: [createPublishedRun('Prova de Reis', 3.6)], nextCursor: null }
        : { items: [createPublishedRun('Troféu de Inverno', 4.5)], nextCursor: 'page-2' },
    );
  });

  const openHistory = () => renderApp('/dogs/dog-1?tab=history', { user: {} });

  it('shows each run’s rank and points', async () => {
    await openHistory();

    expect(await screen.findByText('3rd of 21 · 6 pts')).toBeOnTheScreen();
  });

  it('shows the clean rate', async () => {
    await openHistory();

    expect(await screen.findByText('44%')).toBeOnTheScreen();
  });

  it('adds earlier runs to the start of the speed chart', async () => {
    await openHistory();

    fireEvent.press(await screen.findByRole('button', { name: 'Show earlier runs' }));

    expect(await screen.findByLabelText(/oldest run first: 3.60; 4.50/)).toBeOnTheScreen();
  });

  it('offers to find an event when the dog has no runs', async () => {
    standIn.setRoute<DogHistoryPage>(HISTORY_ROUTE, { items: [], nextCursor: null });
    await openHistory();

    expect(await screen.findByRole('button', { name: 'Find an event' })).toBeOnTheScreen();
  });
});
