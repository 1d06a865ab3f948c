import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '@/api/generated';

export interface SessionState {
  /** False until the stored session and state have been read. */
  isRestored: boolean;
  token: string | null;
}

const initialState: SessionState = { isRestored: false, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, { payload: token }: PayloadAction<string>) => ({ isRestored: true, token }),
    sessionStarted: (_state, { payload }: PayloadAction<{ token: string; profile: Profile }>) => ({
      isRestored: true,
      token: payload.token,
    }),
    /** `isExpired` is true when a 401 ended the session. */
    sessionEnded: (_state, _action: PayloadAction<{ isExpired: boolean }>) => ({ isRestored: true, token: null }),
    sessionNotFound: () => ({ isRestored: true, token: null }),
  },
});

export const { sessionRestored, sessionStarted, sessionEnded, sessionNotFound } = sessionSlice.actions;
