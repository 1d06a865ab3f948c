import { useAppSelector } from '@/store/hooks';

/** True while the device has no network or the API does not answer. */
export function useIsOffline(): boolean {
  return useAppSelector((state) => state.connection.isOffline);
}
