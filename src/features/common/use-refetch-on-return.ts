import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `refetch` when the screen regains focus. Tabs and covered screens stay mounted, so no mount refetches them. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const wasFocusedRef = useRef(isFocused);
  const refetchQuery = useEffectEvent(() => void refetch());

  useEffect(() => {
    if (isFocused && !wasFocusedRef.current) refetchQuery();
    wasFocusedRef.current = isFocused;
  }, [isFocused]);
}
