import {
  createListenerMiddleware,
  isAnyOf,
  isAsyncThunkAction,
  isFulfilled,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { toApiError } from '@/api/api-error';
import type { ThunkExtra } from '@/api/base-api';
import { api } from '@/api/generated';
import { refetchAllQueries } from '@/api/refetch-all-queries';
import { i18n } from '@/i18n/i18n';
import { getDeviceLanguage, LOCALE_TAGS } from '@/i18n/languages';
import { showToast } from '@/lib/toast';
import { checkConnection } from './check-connection';
import { connectionLost } from './connection-slice';
import type { RootState } from './root-reducer';
import { sessionEnded, sessionStarted } from './session-slice';
import { deleteStoredSession, restoreSession } from './session-thunks';

/** Forbidden, Not Found and Conflict: the screen offered an action that the server's state no longer allows. */
const STALE_SCREEN_STATUSES = [403, 404, 409];

/**
 * Matches a mutation that succeeded, or whose refusal proved the screen stale.
 * A mutation dispatched with `track: false` opts out.
 */
function isRefetchTrigger(action: UnknownAction): boolean {
  if (!isAsyncThunkAction(action)) return false;
  const thunkArgument = action.meta.arg as { type?: string; track?: boolean } | undefined;
  if (thunkArgument?.type !== 'mutation' || thunkArgument.track === false) return false;
  return isFulfilled(action) || STALE_SCREEN_STATUSES.includes(toApiError(action.payload).status);
}

export function createListeners(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    ThunkDispatch<RootState, ThunkExtra, UnknownAction>
  >();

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
      isRefetchTrigger(action) || (previousState.connection.isOffline && !state.connection.isOffline),
    effect: (_action, { dispatch }) => void dispatch(refetchAllQueries()),
  });

  startListening({
    actionCreator: connectionLost,
    effect: ({ payload }, { dispatch, getOriginalState }) => {
      const { isOffline, isToastMuted } = getOriginalState().connection;
      if (!payload.isRequestFailure || isOffline || isToastMuted) return;
      showToast({
        tone: 'danger',
        message: i18n.t('problems.NETWORK_ERROR'),
        action: { label: i18n.t('common.retry'), onPress: () => void dispatch(checkConnection()) },
      });
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.preferences.language !== previousState.preferences.language,
    effect: (_action, { getState }) =>
      void i18n.changeLanguage(LOCALE_TAGS[getState().preferences.language ?? getDeviceLanguage()]),
  });

  return middleware;
}
