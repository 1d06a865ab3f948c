import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  isOffline: boolean;
  /** True while the open screen reports the connection itself. */
  isToastMuted: boolean;
}

const initialState: ConnectionState = { isOffline: false, isToastMuted: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionLost(state, _action: PayloadAction<{ isRequestFailure: boolean }>) {
      state.isOffline = true;
    },
    connectionRestored(state) {
      state.isOffline = false;
    },
    connectionToastMuted(state, { payload: isMuted }: PayloadAction<boolean>) {
      state.isToastMuted = isMuted;
    },
  },
});

export const { connectionLost, connectionRestored, connectionToastMuted } = connectionSlice.actions;
