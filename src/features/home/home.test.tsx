import { fireEvent, screen } from '@testing-library/react-native';
import type { ClubDashboard, FederationDashboard, OwnMembership } from '@/api/generated';
import { pressButton, waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { createOwnDog } from '../dogs/dogs.fixtures';
import { createEnteredEvent, createOwnParticipant } from '../entries/entries.fixtures';
import { createCatalogueEvent } from '../events/events.fixtures';
import { createOwnRun, createScheduledTrial } from '../results/results.fixtures';
import { EMPTY_DASHBOARD } from './home.fixtures';

function createMember(role: OwnMembership['role']) {
  const orgType = role === 'officer' ? 'federation' : 'club';
  return {
    memberships: [{ id: 'membership-1', orgId: 'org-1', orgType, orgName: 'Douro', role }] satisfies OwnMembership[],
  };
}

function setClubTasks(tasks: ClubDashboard['tasks']) {
  standIn.setRoute<ClubDashboard>('GET /clubs/:id/dashboard', {
    affiliationStatus: 'affiliated',
    tasks,
    upcomingEvents: [],
  });
}

beforeEach(() => standIn.setRoute('GET /me/dashboard', EMPTY_DASHBOARD));

it('leads a new user from the checklist to the dog form', async () => {
  const app = await renderApp('/', { user: {} });
  fireEvent.press(await screen.findByText('Add your dog'));

  expect(app.getPathname()).toBe('/dogs/new');
});

it('refetches the dashboard on return from another screen', async () => {
  await renderApp('/', { user: {} });
  fireEvent.press(await screen.findByText('Add your dog'));
  standIn.setRoute('GET /me/dashboard', { ...EMPTY_DASHBOARD, hasEntries: true });
  await pressButton('Close');

  expect(await screen.findByText('Find your next event')).toBeOnTheScreen();
});

it('lists the handler’s own events before those that close soon', async () => {
  standIn.setRoute('GET /me/dashboard', {
    ...EMPTY_DASHBOARD,
    hasEntries: true,
    enteredEvents: [createCatalogueEvent()],
    closingEvents: [createCatalogueEvent({ id: 'event-2' })],
  });
  await renderApp('/', { user: {} });

  const [firstHeading] = await screen.findAllByRole('heading', { name: /Your events|Closing soon/ });
  expect(firstHeading).toHaveTextContent('Your events');
});

describe('the offline copies that Home loads', () => {
  function setEnteredEvent(title: string) {
    standIn.setRoute('GET /entries', {
      items: [{ event: createEnteredEvent({ title }), participants: [createOwnParticipant()] }],
      nextCursor: null,
    });
  }

  async function openHome() {
    standIn.setRoute('GET /me/dashboard', {
      ...EMPTY_DASHBOARD,
      hasEntries: true,
      enteredEvents: [createCatalogueEvent()],
    });
    standIn.setRoute('GET /dogs', { items: [createOwnDog({ name: 'Kira' })] });
    setEnteredEvent('Open do Vouga');
    await renderApp('/', { user: {} });
    await Promise.all([waitForRequest('GET /dogs'), waitForRequest('GET /entries')]);
  }

  it.each([
    ['Dogs', 'Kira'],
    ['Entries', 'Open do Vouga'],
  ])('open the %s tab offline', async (tabName, expectedText) => {
    await openHome();
    standIn.isReachable = false;
    fireEvent.press(screen.getByRole('tab', { name: tabName }));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('do not block My entries after a write on another screen', async () => {
    standIn.setRoute('DELETE /auth/other-sessions', () => setEnteredEvent('Taça do Tejo'));
    await openHome();
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await pressButton(/Sign out of other devices/);
    await pressButton('Sign them out');
    await screen.findByText('Signed out of other devices');
    fireEvent.press(screen.getByRole('tab', { name: 'Entries' }));
    expect(await screen.findByText('Taça do Tejo')).toBeOnTheScreen();
  });
});

it('shows the polled next runs during a live trial', async () => {
  const trial = createScheduledTrial({ state: 'live' });
  standIn.setRoute('GET /me/dashboard', { ...EMPTY_DASHBOARD, nextRuns: [createOwnRun({ trial, dogName: 'Faísca' })] });
  standIn.setRoute('GET /me/next-runs', { items: [createOwnRun({ trial, dogName: 'Bóris' })] });

  await renderApp('/', { user: {} });

  expect(await screen.findByText(/Bóris/)).toBeOnTheScreen();
});

it('opens the workspace tab that resolves a club task', async () => {
  setClubTasks([{ kind: 'entries', count: 23, eventId: 'event-1', eventTitle: 'Open do Douro' }]);
  const app = await renderApp('/', { user: createMember('staff') });
  fireEvent.press(await screen.findByText('23 entries to review'));

  expect(app.getPathname()).toBe('/events/event-1/manage/entries');
});

it('shows an officer the size of the queue', async () => {
  standIn.setRoute<FederationDashboard>('GET /federations/:id/dashboard', {
    pendingLicenseCount: 12,
    oldestRequestAt: '2027-01-01T10:00:00Z',
    approvedLicenseCount: 80,
    pendingAffiliationCount: 0,
    affiliatedClubCount: 5,
    upcomingEvents: [],
  });
  await renderApp('/', { user: createMember('officer') });

  expect(await screen.findByText('12 license requests')).toBeOnTheScreen();
});

it('tells a judge when there is nothing to score', async () => {
  standIn.setRoute('GET /judging/trials', { serverTime: new Date().toISOString(), trials: [] });
  await renderApp('/', { user: createMember('judge') });

  expect(await screen.findByText('Nothing to judge right now')).toBeOnTheScreen();
});

it('changes the tabs with the role', async () => {
  setClubTasks([]);
  await renderApp('/', { user: createMember('staff') });
  fireEvent.press(await screen.findByRole('button', { name: /Switch role/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Handler' }));

  expect(await screen.findByRole('tab', { name: 'Dogs' })).toBeOnTheScreen();
});
