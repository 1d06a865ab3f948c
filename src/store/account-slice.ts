import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Profile } from '@/api/generated';
import { sessionEnded, sessionStarted } from './session-slice';

interface AccountState {
  /** Kept outside the response cache, which may evict it, because an offline launch needs it. */
  profile: Profile | null;
  activeRoleKey: string | null;
}

const initialState: AccountState = { profile: null, activeRoleKey: null };

export const isProfileReceived = isAnyOf(
  api.endpoints.getProfile.matchFulfilled,
  api.endpoints.updateProfile.matchFulfilled,
);

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    roleSelected(state, { payload: roleKey }: PayloadAction<string>) {
      state.activeRoleKey = roleKey;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({ profile: payload.profile, activeRoleKey: null }))
      .addCase(sessionEnded, () => initialState)
      .addMatcher(isProfileReceived, (state, { payload: profile }) => {
        // A user who joins their first organisation stays in the handler role until they switch.
        if (state.profile?.memberships.length === 0) state.activeRoleKey ??= 'handler';
        state.profile = profile;
      }),
});

export const { roleSelected } = accountSlice.actions;
