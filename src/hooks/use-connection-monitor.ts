import { addEventListener, configure } from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '@/lib/dependencies';
import { checkConnection } from '@/store/check-connection';
import { connectionLost } from '@/store/connection-slice';
import { useAppDispatch } from '@/store/hooks';
import { useIsOffline } from './use-is-offline';

const RECONNECT_INTERVAL_MS = 3000;

/** Keeps the offline state current, and refetches mounted queries when the app returns to the foreground. */
export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const { apiUrl } = useDependencies();
  const isOffline = useIsOffline();

  useEffect(() => {
    // netinfo's own reachability test is off: its default address is a third party's.
    configure({ reachabilityUrl: `${apiUrl}/health/live`, reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => {
      if (isConnected === false) dispatch(connectionLost({ isRequestFailure: false }));
    });
  }, [apiUrl, dispatch]);

  useEffect(() => {
    if (!isOffline) return;
    const intervalId = setInterval(() => void dispatch(checkConnection()), RECONNECT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, isOffline]);

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost }) => {
        const subscription = AppState.addEventListener('change', (status) =>
          dispatch(status === 'active' ? onFocus() : onFocusLost()),
        );
        return () => subscription.remove();
      }),
    [dispatch],
  );
}
