import type { Permission } from './access.service.js';
import type { OrganisationType } from './membership.entity.js';

/** The permission to invite and remove an organisation's members. */
export const MANAGE_PERMISSIONS = {
  club: 'club:manage',
  federation: 'federation:manage',
} as const satisfies Record<OrganisationType, Permission>;
