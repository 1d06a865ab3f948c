import type { Profile } from '@/api/generated';
import { useAppSelector } from '@/store/hooks';

/** Returns the signed-in user's profile, which is available offline, or null for a visitor. */
export function useProfile(): Profile | null {
  return useAppSelector((state) => (state.session.token ? state.account.profile : null));
}
