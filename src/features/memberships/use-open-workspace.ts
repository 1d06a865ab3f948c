import { api, type MembershipRole } from '@/api/generated';
import { useOpenDestination } from '@/features/navigation/destinations';
import { getRoleKey } from '@/hooks/use-roles';
import { roleSelected } from '@/store/account-slice';
import { useAppDispatch } from '@/store/hooks';

const WORKSPACES = {
  admin: { kind: 'club', destination: 'club' },
  staff: { kind: 'club', destination: 'club' },
  judge: { kind: 'judge', destination: 'judging' },
  officer: { kind: 'officer', destination: 'federation' },
} as const;

/** Returns a function that switches to a membership that the user has just gained, and opens its main tab. */
export function useOpenWorkspace(): (orgId: string, role: MembershipRole) => Promise<void> {
  const dispatch = useAppDispatch();
  const openDestination = useOpenDestination();
  return async (orgId, role) => {
    const { kind, destination } = WORKSPACES[role];
    // The tab reads the membership from the profile, so the profile is reloaded first.
    await dispatch(api.endpoints.getProfile.initiate(undefined, { forceRefetch: true, subscribe: false }));
    dispatch(roleSelected(getRoleKey(kind, orgId)));
    openDestination(destination);
  };
}
