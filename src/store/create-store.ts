import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';
import type { ThunkExtra } from '@/api/base-api';
import { api } from '@/api/generated';
import { createListeners } from './listeners';
import { rootReducer, type RootState } from './root-reducer';

/** Raise the version when a persisted slice or a cached response changes shape. The run queue is stored separately. */
const PERSISTED_STATE_PREFIX = 'salto.state.v1.';

const PERSISTED_SLICES: (keyof RootState)[] = ['account', 'preferences', 'responseCache'];

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(apiUrl: string): AppStore {
  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      // The development-only checks traverse the whole state on each action, which stalls a 3,000-row list.
      getDefaultMiddleware({ thunk: { extraArgument: { apiUrl } }, immutableCheck: false, serializableCheck: false })
        .prepend(createListeners())
        .concat(api.middleware),
    // Prepended, so that the rehydration action passes through the listeners.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(AsyncStorage, PERSISTED_SLICES, { prefix: PERSISTED_STATE_PREFIX }),
      ),
  });
}
