import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  isOffline: boolean;
}

const initialState: ConnectionState = { isOffline: false };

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
  },
});

export const { connectionLost, connectionRestored } = connectionSlice.actions;
