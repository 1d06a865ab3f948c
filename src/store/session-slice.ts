import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '@/api/generated';

export interface SessionState {
  /** False until the stored session and state have been read. */
  isRestored: boolean;
  token: string | null;
  /** True from a 401 until the next sign-in. */
  isExpired: boolean;
}

const initialState: SessionState = { isRestored: false, token: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, { payload: token }: PayloadAction<string>) => ({
      isRestored: true,
      token,
      isExpired: false,
    }),
    sessionStarted: (_state, { payload }: PayloadAction<{ token: string; profile: Profile }>) => ({
      isRestored: true,
      token: payload.token,
      isExpired: false,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<{ isExpired: boolean }>) => ({
      isRestored: true,
      token: null,
      isExpired: payload.isExpired,
    }),
    sessionNotFound: () => ({ isRestored: true, token: null, isExpired: false }),
  },
});

export const { sessionRestored, sessionStarted, sessionEnded, sessionNotFound } = sessionSlice.actions;
