import * as SecureStore from 'expo-secure-store';
import { readSecret, writeSecret } from '@/lib/secret-storage';
import { launchStore, standIn } from '../../dev/testing/render-app';
import { STAND_IN_TOKEN } from '../../dev/testing/stand-in-routes';
import { SESSION_STORAGE_KEY, startSession } from './session-thunks';

afterEach(() => jest.restoreAllMocks());

it('stores the token for this device only', async () => {
  const setItem = jest.spyOn(SecureStore, 'setItemAsync');
  const store = await launchStore();
  await store.dispatch(startSession(STAND_IN_TOKEN));

  expect(setItem).toHaveBeenCalledWith(SESSION_STORAGE_KEY, expect.stringContaining(STAND_IN_TOKEN), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('signs in when the keychain refuses the write', async () => {
  jest.spyOn(SecureStore, 'setItemAsync').mockRejectedValue(new Error('Keychain unavailable'));
  const store = await launchStore();
  await store.dispatch(startSession(STAND_IN_TOKEN));

  expect(store.getState().session.token).toBe(STAND_IN_TOKEN);
});

it('launches as a visitor when the keychain refuses the read', async () => {
  jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValue(new Error('Keychain unavailable'));
  const store = await launchStore();

  expect(store.getState().session).toMatchObject({ isRestored: true, token: null });
});

describe('after a reinstall that left the token in the keychain', () => {
  beforeEach(() => writeSecret(SESSION_STORAGE_KEY, JSON.stringify({ token: STAND_IN_TOKEN, userId: 'user-1' })));

  it('resumes a session that the server accepts', async () => {
    const store = await launchStore();

    expect(store.getState()).toMatchObject({
      session: { token: STAND_IN_TOKEN },
      account: { profile: { id: 'user-1' } },
    });
  });

  it('deletes a token that the server refuses', async () => {
    standIn.setProblem('GET /me', 401, 'UNAUTHENTICATED');
    await launchStore();

    expect(await readSecret(SESSION_STORAGE_KEY)).toBeNull();
  });

  it('keeps the token while the server is unreachable', async () => {
    standIn.isReachable = false;
    await launchStore();

    expect(await readSecret(SESSION_STORAGE_KEY)).toContain(STAND_IN_TOKEN);
  });
});
