import type { OwnMembership } from '@/api/generated';
import { useAppSelector } from '@/store/hooks';
import { useProfile } from './use-profile';

type MemberRoleKind = 'club' | 'judge' | 'officer';

export type Role =
  | { key: string; kind: 'visitor' | 'handler'; membership: null }
  | { key: string; kind: MemberRoleKind; membership: OwnMembership };

const VISITOR_ROLE: Role = { key: 'visitor', kind: 'visitor', membership: null };
const HANDLER_ROLE: Role = { key: 'handler', kind: 'handler', membership: null };

/** A club admin may also score, so that membership gives two roles. */
const ROLE_KINDS: Record<OwnMembership['role'], MemberRoleKind[]> = {
  admin: ['club', 'judge'],
  staff: ['club'],
  judge: ['judge'],
  officer: ['officer'],
};

export function getRoleKey(kind: MemberRoleKind, orgId: string): string {
  return `${kind}:${orgId}`;
}

export function useRoles(): Role[] {
  const profile = useProfile();
  if (!profile) return [VISITOR_ROLE];
  const memberRoles = profile.memberships.flatMap((membership) =>
    ROLE_KINDS[membership.role].map((kind) => ({ key: getRoleKey(kind, membership.orgId), kind, membership })),
  );
  return [HANDLER_ROLE, ...memberRoles];
}

/** Returns the role that the user last chose, else their first membership's, else handler or visitor. */
export function useActiveRole(): Role {
  const roles = useRoles();
  const activeRoleKey = useAppSelector((state) => state.account.activeRoleKey);
  return roles.find((role) => role.key === activeRoleKey) ?? roles[1] ?? roles[0] ?? VISITOR_ROLE;
}

/** Returns the membership that a tab of `kind` shows: the active role's, else the first of that kind. */
export function useRoleMembership(kind: MemberRoleKind): OwnMembership | null {
  const candidates = [useActiveRole(), ...useRoles()];
  return candidates.find((role) => role.kind === kind)?.membership ?? null;
}

/** Returns the user's role in a club or federation, or null when they are not a member. */
export function useOrganisationRole(orgId: string | undefined): OwnMembership['role'] | null {
  return useProfile()?.memberships.find((membership) => membership.orgId === orgId)?.role ?? null;
}
