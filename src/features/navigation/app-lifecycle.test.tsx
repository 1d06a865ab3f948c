import { addEventListener, type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { AppState, Linking } from 'react-native';
import { createEventDetail } from '@/features/events/events.fixtures';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));

const OFFLINE_BANNER = /You’re offline/;

beforeEach(() => {
  jest.mocked(addEventListener).mockClear();
  jest.mocked(AppState.addEventListener).mockClear();
  standInData.events = [createEventDetail()];
});

async function openEvent() {
  await renderApp('/events/event-1');
  await screen.findByText('Open do Douro');
}

/** expo-router reads the launch URL from expo-linking on iOS, and from React Native on Android. */
function launchFromLink(url: string) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return renderApp(null);
}

function reportNoNetwork() {
  const [listener] = jest.mocked(addEventListener).mock.calls[0];
  return act(async () => listener({ isConnected: false } as NetInfoState));
}

it.each(['salto://events/event-1', 'https://salto.example/events/event-1'])(
  'launches on the event of %s',
  async (url) => {
    await launchFromLink(url);

    expect(await screen.findByText('Open do Douro')).toBeOnTheScreen();
  },
);

it('opens sign-in when a visitor launches from a link to a private screen', async () => {
  await launchFromLink('salto://dogs/dog-1');

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
});

it('closes an open sheet when a link opens another screen', async () => {
  await renderApp('/settings');
  fireEvent.press(await screen.findByText('Language'));
  await screen.findByText('Español');
  await act(async () => router.push('/events/event-1'));
  await screen.findByText('Open do Douro');

  expect(screen.queryByText('Español', { includeHiddenElements: true })).toBeNull();
});

it('shows the offline banner when the phone loses its network', async () => {
  await openEvent();
  standIn.isReachable = false;
  await reportNoNetwork();

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

it('removes the offline banner once the API answers again', async () => {
  await openEvent();
  await reportNoNetwork();
  await screen.findByText(OFFLINE_BANNER);

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
});

it('refetches the open screen on return to the foreground', async () => {
  await openEvent();
  standInData.events = [createEventDetail({ title: 'Taça do Tejo' })];
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(await screen.findByText('Taça do Tejo')).toBeOnTheScreen();
});
