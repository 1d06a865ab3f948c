import { useIsFocused } from 'expo-router';
import { useIsOffline } from '@/hooks/use-is-offline';

const POLLING_INTERVAL_MS = 3000;

/**
 * Leaves out the request status, so that a poll with an unchanged response re-renders nothing.
 * It reads `currentData`, because `data` would keep the last response of a query that is now skipped.
 */
export function selectResponse<Data>(result: { currentData?: Data; error?: unknown }): {
  data?: Data;
  error?: unknown;
} {
  return { data: result.currentData, error: result.error };
}

/** Returns query options that poll only while the screen is focused, the app is in the foreground and online. */
export function usePollingOptions(intervalMs = POLLING_INTERVAL_MS): {
  pollingInterval: number;
  skipPollingIfUnfocused: true;
} {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  return {
    pollingInterval: isFocused && !isOffline ? intervalMs : 0,
    // RTK Query's "unfocused" is the app in the background.
    skipPollingIfUnfocused: true,
  };
}
