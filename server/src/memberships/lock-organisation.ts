import type { EntityManager } from 'typeorm';
import { lockClub } from '../clubs/lock-club.js';
import { lockFederation } from '../federations/lock-federation.js';
import type { Membership } from './membership.entity.js';

export type OrganisationKey = Pick<Membership, 'orgId' | 'orgType'>;

/** Locks a club's or a federation's row. Every change to its memberships takes this lock first. */
export function lockOrganisation(
  manager: EntityManager,
  { orgId, orgType }: OrganisationKey,
): Promise<{ name: string }> {
  return orgType === 'club' ? lockClub(manager, orgId) : lockFederation(manager, orgId);
}
