import { useEffect } from 'react';
import { connectionToastMuted } from '@/store/connection-slice';
import { useAppDispatch } from '@/store/hooks';

/** Suppresses the toast for a lost connection while the calling component is mounted. */
export function useMutedConnectionToast(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(connectionToastMuted(true));
    return () => void dispatch(connectionToastMuted(false));
  }, [dispatch]);
}
