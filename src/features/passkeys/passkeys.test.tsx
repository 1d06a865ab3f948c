import { act, screen, waitFor } from '@testing-library/react-native';
import * as passkeysLibrary from 'react-native-passkeys';
import { api, type Passkey, type PasskeyList, type SessionGrant } from '@/api/generated';
import { EMPTY_DASHBOARD } from '@/features/home/home.fixtures';
import { currentToast } from '@/lib/toast';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { STAND_IN_TOKEN } from '../../../dev/testing/stand-in-routes';

let mockHasNativeModule = true;

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireOptionalNativeModule: (name: string) =>
      name === 'ReactNativePasskeys' ? mockHasNativeModule : expo.requireOptionalNativeModule(name),
  };
});
jest.mock('react-native-passkeys', () => ({ isSupported: () => true, create: jest.fn(), get: jest.fn() }));

const { create, get } = jest.mocked(passkeysLibrary);

const credential = {
  id: 'credential-1',
  rawId: 'credential-1',
  type: 'public-key',
  clientExtensionResults: {},
  response: {
    clientDataJSON: 'AA',
    authenticatorData: 'AA',
    signature: 'AA',
    attestationObject: 'AA',
    getPublicKey: () => null,
  },
} as const;

const passkey: Passkey = { id: 'passkey-1', name: 'iPhone', createdAt: '2027-01-05T12:00:00Z', lastUsedAt: null };

function setPasskeys(items: Passkey[]) {
  standIn.setRoute<PasskeyList>('GET /me/passkeys', { items });
}

beforeEach(() => {
  mockHasNativeModule = true;
  get.mockReset();
  create.mockReset();
  setPasskeys([]);
  standIn.setRoute('POST /auth/passkey/options', { challenge: 'challenge' });
  standIn.setRoute<SessionGrant>('POST /auth/passkey/verify', { token: STAND_IN_TOKEN });
  standIn.setRoute('POST /me/passkeys/options', { challenge: 'challenge' });
  standIn.setRoute('POST /me/passkeys', () => setPasskeys([passkey]));
});

describe('passkey sign-in', () => {
  it('starts a session', async () => {
    get.mockResolvedValue(credential);
    const { store } = await renderApp('/sign-in');
    await pressButton('Use a passkey');

    await waitFor(() => expect(store.getState().session.token).toBe(STAND_IN_TOKEN));
  });

  it.each([
    ['iOS', 'User cancelled the passkey interaction'],
    ['Android', 'UserCancelled'],
  ])('shows no error after %s reports a cancelled prompt', async (_platform, message) => {
    get.mockRejectedValue(new Error(message));
    await renderApp('/sign-in');
    await pressButton('Use a passkey');
    await waitFor(() => expect(get).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Use a passkey', busy: false });

    expect(currentToast.get()).toBeNull();
  });

  it('suggests the code when the device has no passkey', async () => {
    get.mockRejectedValue(new Error('NoCredentials'));
    await renderApp('/sign-in');
    await pressButton('Use a passkey');

    expect(await screen.findByText(/This device has no Salto passkey/)).toBeOnTheScreen();
  });

  it('offers only the code without the native module', async () => {
    mockHasNativeModule = false;
    await renderApp('/sign-in');
    await screen.findByRole('button', { name: 'Send me a code' });

    expect(screen.queryByText('Use a passkey')).toBeNull();
  });
});

describe('passkey settings', () => {
  it('lists an added passkey', async () => {
    create.mockResolvedValue(credential);
    await renderApp('/settings/passkeys', { user: {} });
    await pressButton('Add a passkey');

    expect(await screen.findByText('iPhone')).toBeOnTheScreen();
  });

  it('asks for a code before the prompt when the sign-in is not recent', async () => {
    standIn.setProblem('POST /me/passkeys/options', 409, 'RECENT_SIGN_IN_REQUIRED');
    await renderApp('/settings/passkeys', { user: {} });
    await pressButton('Add a passkey');

    expect(await screen.findByText('Confirm it’s you')).toBeOnTheScreen();
    expect(create).not.toHaveBeenCalled();
  });

  it('removes a passkey after confirmation', async () => {
    setPasskeys([passkey]);
    standIn.setRoute('DELETE /me/passkeys/:id', () => setPasskeys([]));
    await renderApp('/settings/passkeys', { user: {} });
    await pressButton('Remove the passkey iPhone');
    await pressButton('Remove');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });
});

it('does not repeat the offer on Home after a restart', async () => {
  standIn.setRoute('GET /me/dashboard', EMPTY_DASHBOARD);
  const app = await renderApp('/', { user: {} });
  await pressButton('Not now');
  app.unmount();
  const { store } = await renderApp('/');
  await waitFor(() => expect(api.endpoints.listPasskeys.select()(store.getState()).isSuccess).toBe(true));
  await act(async () => {});

  expect(screen.queryByText('Skip the code next time')).toBeNull();
});
