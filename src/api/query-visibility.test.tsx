import { act, screen, waitFor } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { createEventDetail } from '@/features/events/events.fixtures';
import type { AppStore } from '@/store/create-store';
import { renderApp, standIn, standInData } from '../../dev/testing/render-app';
import { api } from './generated';

beforeEach(() => {
  standInData.events = [createEventDetail(), createEventDetail({ id: 'event-2', title: 'Taça do Tejo' })];
  standIn.setRoute('PUT /events/:id/follow', null);
});

async function openEvent(eventId: string) {
  await act(async () => router.push(`/events/${eventId}`));
  await screen.findByText(/venue time/);
}

/** Opens `path`, which shows the first event, and covers it with the second event's detail. */
async function renderCoveredScreen(path: Href & string) {
  const { store } = await renderApp(path, { user: {} });
  await screen.findByText('Open do Douro');
  await openEvent('event-2');
  return store;
}

/** Renames both events with a write, and waits until the visible screen shows its new title. */
async function renameEvents(store: AppStore, suffix: string) {
  standInData.events = standInData.events.map((event) => ({ ...event, title: `${event.id} ${suffix}` }));
  await act(() => store.dispatch(api.endpoints.followEvent.initiate({ id: 'event-2' })).unwrap());
  await screen.findByText(`event-2 ${suffix}`);
}

function countEventRequests(eventId: string) {
  return standIn.listRequests('GET /events/:id').filter(({ params }) => params.id === eventId).length;
}

it('refetches the visible screen once after a write', async () => {
  await renameEvents(await renderCoveredScreen('/events'), 'renamed');

  expect(countEventRequests('event-2')).toBe(2);
});

it('does not refetch a covered screen after a write', async () => {
  await renameEvents(await renderCoveredScreen('/events/event-1'), 'renamed');

  expect(countEventRequests('event-1')).toBe(1);
});

it('does not refetch the paginated list of a hidden tab after a write', async () => {
  await renameEvents(await renderCoveredScreen('/events'), 'renamed');

  expect(standIn.listRequests('GET /events')).toHaveLength(1);
});

it.each(['/events', '/events/event-1'] as const)('shows a write on return to %s', async (path) => {
  await renameEvents(await renderCoveredScreen(path), 'renamed');
  await act(async () => router.back());

  expect(await screen.findByText('event-1 renamed')).toBeOnTheScreen();
});

it('refetches the visible screen after a second write while a refetch is deferred', async () => {
  const store = await renderCoveredScreen('/events/event-1');
  await renameEvents(store, 'renamed');
  await renameEvents(store, 'renamed again');

  expect(screen.getByText('event-2 renamed again')).toBeOnTheScreen();
});

it('resumes a deferred refetch when a new screen subscribes to its query', async () => {
  await renameEvents(await renderCoveredScreen('/events/event-1'), 'renamed');
  await act(async () => router.push('/events/event-1'));

  expect(await screen.findByText('event-1 renamed')).toBeOnTheScreen();
});

it('resumes a deferred refetch when its screen unmounts', async () => {
  const { store } = await renderApp('/events', { user: {} });
  await openEvent('event-1');
  await openEvent('event-2');
  await renameEvents(store, 'renamed');
  await act(async () => router.dismissAll());

  await waitFor(() => expect(countEventRequests('event-1')).toBe(2));
});
