import { act, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { createEventDetail } from '@/features/events/events.fixtures';
import type { AppStore } from '@/store/create-store';
import { renderApp, standIn, standInData } from '../../dev/testing/render-app';
import { api } from './generated';

beforeEach(() => {
  standInData.events = [createEventDetail(), createEventDetail({ id: 'event-2', title: 'Taça do Tejo' })];
  standIn.setRoute('PUT /events/:id/follow', null);
});

/** Opens `path`, which shows the first event, and covers it with the second event's detail. */
async function renderCoveredScreen(path: Href & string) {
  const { store } = await renderApp(path, { user: {} });
  await screen.findByText('Open do Douro');
  await act(async () => router.push('/events/event-2'));
  await screen.findByText('Taça do Tejo');
  return store;
}

/** Renames both events with a write, and waits until the visible screen shows its new title. */
async function renameEvents(store: AppStore) {
  standInData.events = standInData.events.map((event) => ({ ...event, title: `${event.id} renamed` }));
  await act(() => store.dispatch(api.endpoints.followEvent.initiate({ id: 'event-2' })).unwrap());
  await screen.findByText('event-2 renamed');
}

it('refetches the visible screen once after a write', async () => {
  await renameEvents(await renderCoveredScreen('/events'));

  expect(standIn.listRequests('GET /events/:id').filter(({ params }) => params.id === 'event-2')).toHaveLength(2);
});

it.each(['/events', '/events/event-1'] as const)('shows a write on return to %s', async (path) => {
  await renameEvents(await renderCoveredScreen(path));
  await act(async () => router.back());

  expect(await screen.findByText('event-1 renamed')).toBeOnTheScreen();
});
