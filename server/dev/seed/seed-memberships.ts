import { subDays } from 'date-fns';
import type { Club } from '../../src/clubs/club.entity.js';
import type { Federation } from '../../src/federations/federation.entity.js';
import { Membership, type MembershipRole } from '../../src/memberships/membership.entity.js';
import type { User } from '../../src/users/user.entity.js';
import type { SeedContext } from './seed-context.js';

export function seedMembership(
  context: SeedContext,
  organisation: Club | Federation,
  user: User,
  role: MembershipRole,
): void {
  context.addRecord(Membership, {
    orgId: organisation.id,
    orgType: role === 'officer' ? 'federation' : 'club',
    userId: user.id,
    role,
    status: 'active',
    createdAt: subDays(context.now, context.random.nextInteger(300, 700)),
  });
}

export function seedInvitation(
  context: SeedContext,
  club: Club,
  invitedEmail: string | null,
  role: MembershipRole,
): void {
  context.addRecord(Membership, {
    orgId: club.id,
    orgType: 'club',
    invitedEmail,
    role,
    status: 'invited',
    createdAt: subDays(context.now, 2),
  });
}
