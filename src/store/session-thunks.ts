import { toApiError } from '@/api/api-error';
import { api, type Profile } from '@/api/generated';
import { sendRequest } from '@/api/send-request';
import { deleteSecret, readSecret, writeSecret } from '@/lib/secret-storage';
import type { AppThunk } from './root-reducer';
import { sessionEnded, sessionNotFound, sessionRestored, sessionStarted } from './session-slice';

export const SESSION_STORAGE_KEY = 'salto.session';

interface StoredSession {
  token: string;
  userId: string;
}

export function deleteStoredSession(): Promise<void> {
  return deleteSecret(SESSION_STORAGE_KEY);
}

/** Loads the profile of `token`, stores the token and signs the user in. Rejects with an `ApiError`. */
export function startSession(token: string): AppThunk<Promise<Profile>> {
  return async (dispatch, _getState, { apiUrl }) => {
    const { data, error } = await sendRequest(apiUrl, token, { url: '/me' });
    if (error) throw error;
    const profile = data as Profile;
    const storedSession: StoredSession = { token, userId: profile.id };
    // The sign-in code is already spent, so a failed write only limits the session to this launch.
    await writeSecret(SESSION_STORAGE_KEY, JSON.stringify(storedSession)).catch(() => undefined);
    dispatch(sessionStarted({ token, profile }));
    return profile;
  };
}

/**
 * Restores the stored session. The persisted profile is used only when it belongs to the token's user. Otherwise, as
 * after a reinstall on iOS, where the keychain outlives the app, the server validates the token first.
 */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      const storedSession: StoredSession | null = JSON.parse((await readSecret(SESSION_STORAGE_KEY)) ?? 'null');
      const { profile } = getState().account;
      if (!storedSession) dispatch(profile ? sessionEnded({ isExpired: false }) : sessionNotFound());
      else if (profile?.id === storedSession.userId) dispatch(sessionRestored(storedSession.token));
      else await dispatch(startSession(storedSession.token));
    } catch (error) {
      const isTokenRefused = toApiError(error).status === 401;
      dispatch(isTokenRefused ? sessionEnded({ isExpired: false }) : sessionNotFound());
    }
  };
}

/** Signs out on this device at once. Revoking the token on the server is not awaited, so that it works offline. */
export function signOut(): AppThunk {
  return (dispatch) => {
    void dispatch(api.endpoints.revokeSession.initiate(undefined, { track: false }));
    dispatch(sessionEnded({ isExpired: false }));
  };
}
