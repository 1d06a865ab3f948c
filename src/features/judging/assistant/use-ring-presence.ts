import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { api } from '@/api/generated';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useMutedConnectionToast } from '@/hooks/use-muted-connection-toast';
import { useAppDispatch } from '@/store/hooks';

/** The request waits, so that it does not delay the frame that shows the dog. */
const REQUEST_DELAY_MS = 100;

/** Keeps the screen on, and tells the server which dog is open so that followers see it running. */
export function useRingPresence(trialId: string, runningEntryId: string | null): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  // The toast would cover the next dog and read as a failed save. The header shows the unsynced runs instead.
  useMutedConnectionToast();

  useEffect(() => {
    // A browser may refuse the wake lock; judging works without it.
    activateKeepAwakeAsync(trialId).catch(() => undefined);
    return () => void deactivateKeepAwake(trialId).catch(() => undefined);
  }, [trialId]);

  useEffect(() => {
    if (isOffline || runningEntryId === null) return;
    const request = { id: trialId, openEntry: { entryId: runningEntryId } };
    const timeoutId = setTimeout(
      () => void dispatch(api.endpoints.setOpenEntry.initiate(request, { track: false })),
      REQUEST_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, isOffline, runningEntryId, trialId]);
}
