import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { ThunkExtra } from '@/api/base-api';
import { api } from '@/api/generated';
import { accountSlice } from './account-slice';
import { connectionSlice } from './connection-slice';
import { preferencesSlice } from './preferences-slice';
import { responseCacheSlice } from './response-cache-slice';
import { sessionSlice } from './session-slice';

export const rootReducer = combineSlices(
  api,
  accountSlice,
  connectionSlice,
  preferencesSlice,
  responseCacheSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
