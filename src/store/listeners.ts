import { createListenerMiddleware, isAnyOf, isAsyncThunkAction, isFulfilled, type Middleware, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import type { ThunkExtra } from '@/api/base-api';
import { addTagTypes, api } from '@/api/generated';
import { i18n } from '@/i18n/i18n';
import { getDeviceLanguage, LOCALE_TAGS } from '@/i18n/languages';
import { showToast } from '@/lib/toast';
import { checkConnection } from './check-connection';
import { connectionLost } from './connection-slice';
import type { RootState } from './root-reducer';
import { sessionEnded, sessionStarted } from './session-slice';
import { deleteStoredSession, restoreSession } from './session-thunks';

/** Matches a successful mutation, except one dispatched with `track: false`, which opts out of refetching. */
function isSuccessfulWrite(action: UnknownAction): boolean {
  if (!isAsyncThunkAction(action) || !isFulfilled(action)) return false;
  const thunkArgument = action.meta.arg as { type?: string; track?: boolean } | undefined;
  return thunkArgument?.type === 'mutation' && thunkArgument.track !== false;
}

export function createListeners(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, ThunkDispatch<RootState, ThunkExtra, UnknownAction>>();

  startListening({ type: REMEMBER_REHYDRATED, effect: (_action, { dispatch }) => dispatch(restoreSession()) });

  startListening({ actionCreator: sessionEnded, effect: deleteStoredSession });

  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  });

  // A write can change what any screen shows (a vaccination changes eligibility, a license changes Home), so every
  // mounted query is refetched after each one, and after the connection returns.
  startListening({
    predicate: (action, state, previousState) =>
      isSuccessfulWrite(action) || (previousState.connection.isOffline && !state.connection.isOffline),
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags([...addTagTypes])),
  });

  startListening({
    actionCreator: connectionLost,
    effect: ({ payload }, { dispatch, getOriginalState }) => {
      if (!payload.isRequestFailure || getOriginalState().connection.isOffline) return;
      showToast({
        tone: 'danger',
        message: i18n.t('problems.NETWORK_ERROR'),
        action: { label: i18n.t('common.retry'), onPress: () => void dispatch(checkConnection()) },
      });
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.preferences.language !== previousState.preferences.language,
    effect: (_action, { getState }) => void i18n.changeLanguage(LOCALE_TAGS[getState().preferences.language ?? getDeviceLanguage()]),
  });

  return middleware;
}
