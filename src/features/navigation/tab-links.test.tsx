import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createEventDetail } from '@/features/events/events.fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';
import { signIn } from '../../../dev/testing/sign-in';
import { isTabPath } from './destinations';

function listStackRoutes(app: Awaited<ReturnType<typeof renderApp>>) {
  return app.getRouterState()?.routes[0].state?.routes.map((route) => route.name);
}

it.each([
  ['/', true],
  ['/rankings?season=2027', true],
  ['/events/event-1', false],
  ['/notices', false],
  ['/sign-in', false],
])('isTabPath(%s) is %s', (path, expected) => {
  expect(isTabPath(path)).toBe(expected);
});

it('returns to the existing tab navigator from a stacked screen', async () => {
  standInData.events = [createEventDetail()];
  standIn.setRoute('GET /notices', { items: [], nextCursor: null });
  const app = await renderApp('/settings', { user: {} });
  act(() => router.push('/notices'));
  await pressButton('Find an event');
  await screen.findByText('Open do Douro');

  expect(listStackRoutes(app)).toEqual(['(tabs)']);
});

it('returns to the existing tab navigator after sign-in', async () => {
  const app = await renderApp('/events');
  act(() => router.push('/sign-in'));
  await signIn();
  await screen.findByRole('tab', { name: /Home/, selected: true });

  expect(listStackRoutes(app)).toEqual(['(tabs)']);
});
