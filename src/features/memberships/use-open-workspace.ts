import { api, type MembershipRole } from '@/api/generated';
import { useOpenPath } from '@/features/navigation/use-open-path';
import { getRoleKey } from '@/hooks/use-roles';
import { roleSelected } from '@/store/account-slice';
import { useAppDispatch } from '@/store/hooks';

const WORKSPACES = {
  admin: { kind: 'club', path: '/club' },
  staff: { kind: 'club', path: '/club' },
  judge: { kind: 'judge', path: '/judging' },
  officer: { kind: 'officer', path: '/federation' },
} as const;

/** Returns a function that switches to a membership that the user has just gained, and opens its main tab. */
export function useOpenWorkspace(): (orgId: string, role: MembershipRole) => Promise<void> {
  const dispatch = useAppDispatch();
  const openPath = useOpenPath({ shouldReplace: true });
  return async (orgId, role) => {
    const { kind, path } = WORKSPACES[role];
    // The tab reads the membership from the profile, so the profile is reloaded first.
    await dispatch(api.endpoints.getProfile.initiate(undefined, { forceRefetch: true, subscribe: false }));
    dispatch(roleSelected(getRoleKey(kind, orgId)));
    openPath(path);
  };
}
