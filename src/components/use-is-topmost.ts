import { useEffect, useId } from 'react';
import { type ObservableValue, useObservableValue } from '@/lib/observable-value';

/** Keeps the calling component in `mountedIds` while it is mounted, and returns whether it is the most recent one. */
export function useIsTopmost(mountedIds: ObservableValue<string[]>): boolean {
  const id = useId();
  useEffect(() => {
    mountedIds.set([...mountedIds.get(), id]);
    return () => mountedIds.set(mountedIds.get().filter((mountedId) => mountedId !== id));
  }, [id, mountedIds]);
  return useObservableValue(mountedIds).at(-1) === id;
}
