import type { TFunction } from 'i18next';
import type { MembershipRole, RoleChange } from '@/api/generated';
import type { IconName } from '@/components/icon';
import type { Option } from '@/components/option';

export type ClubRole = RoleChange['role'];

export const CLUB_ROLES: ClubRole[] = ['admin', 'staff', 'judge'];

const ROLE_ICONS: Record<MembershipRole, IconName> = {
  admin: 'key',
  staff: 'briefcase',
  judge: 'stopwatch',
  officer: 'ribbon',
};

export function getRoleOption<Role extends MembershipRole>(t: TFunction, value: Role): Required<Option<Role>> {
  const role: MembershipRole = value;
  return {
    value,
    label: t(`sport.role.${role}`),
    description: t(`clubs.roleDescriptions.${role}`),
    icon: ROLE_ICONS[role],
  };
}
