import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';
import { createEventDetail } from './events.fixtures';

async function pressCardWithPendingDetail() {
  standInData.events = [createEventDetail()];
  standIn.setRoute('GET /events/:id', () => new Promise(() => undefined));
  await renderApp('/events');
  await pressButton(/Open do Douro/);
}

it('shows the card’s title while the detail loads', async () => {
  await pressCardWithPendingDetail();

  expect(await screen.findByRole('heading', { name: 'Open do Douro' })).toBeOnTheScreen();
});

it('does not show the card’s title on another event', async () => {
  await pressCardWithPendingDetail();
  await act(async () => router.push('/events/event-2'));

  expect(screen.queryByRole('heading', { name: 'Open do Douro' })).toBeNull();
});
