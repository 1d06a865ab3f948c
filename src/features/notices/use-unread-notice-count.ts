import { useGetUnreadNoticeCountQuery } from '@/api/generated';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useProfile } from '@/hooks/use-profile';

const POLLING_INTERVAL_MS = 60_000;

export function useUnreadNoticeCount(): number {
  const isVisitor = useProfile() === null;
  const isOffline = useIsOffline();
  const { data } = useGetUnreadNoticeCountQuery(undefined, {
    skip: isVisitor,
    pollingInterval: isOffline ? 0 : POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return data?.count ?? 0;
}
