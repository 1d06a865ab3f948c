import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, Not } from 'typeorm';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { AccessService } from './access.service.js';
import { lockOrganisation } from './lock-organisation.js';
import { MANAGE_PERMISSIONS } from './manage-permissions.js';
import { Membership } from './membership.entity.js';
import type { Member, MemberList, RoleChange } from './memberships.schemas.js';

/** Reads the membership again under its organisation's lock, because a concurrent request may have changed it. */
async function lockMembership(
  manager: EntityManager,
  membershipId: string,
): Promise<{ membership: Membership; orgName: string }> {
  const { name } = await lockOrganisation(manager, await manager.findOneByOrFail(Membership, { id: membershipId }));
  return { membership: await manager.findOneByOrFail(Membership, { id: membershipId }), orgName: name };
}

async function assertNotLastManager(manager: EntityManager, { id, orgId, role, status }: Membership): Promise<void> {
  const isManager = status === 'active' && (role === 'admin' || role === 'officer');
  if (!isManager || (await manager.existsBy(Membership, { id: Not(id), orgId, role, status }))) return;
  throw new ProblemException(
    role === 'admin' ? 'LAST_CLUB_ADMIN' : 'LAST_FEDERATION_OFFICER',
    `Membership ${id} is the only active ${role} of organisation ${orgId}.`,
  );
}

@Injectable()
export class MembersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
  ) {}

  /** Every member reads names and roles. Only an admin also reads addresses and open invitations. */
  async listClubMembers(userId: string, clubId: string): Promise<MemberList> {
    await this.accessService.assertPermission(userId, clubId, 'club:view');
    const members = await this.listMembers(clubId);
    if (await this.accessService.hasPermission(userId, clubId, 'club:manage')) return { items: members };
    return { items: members.filter(({ status }) => status === 'active').map((member) => ({ ...member, email: null })) };
  }

  async listOfficers(userId: string, federationId: string): Promise<MemberList> {
    await this.accessService.assertPermission(userId, federationId, 'federation:manage');
    return { items: await this.listMembers(federationId) };
  }

  changeRole(userId: string, membershipId: string, { role }: RoleChange): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const { membership, orgName } = await lockMembership(manager, membershipId);
      await this.assertManagesMembers(manager, userId, membership);
      if (membership.orgType === 'federation') {
        throw new ProblemException('OFFICER_ROLE_FIXED', 'A federation membership can only have the role officer.');
      }
      if (membership.role === role) return;

      await assertNotLastManager(manager, membership);
      await manager.update(Membership, membershipId, { role });
      if (membership.userId !== null && membership.userId !== userId) {
        await this.noticesService.sendNotices(manager, [
          { userId: membership.userId, type: 'role_changed', params: { orgName, role } },
        ]);
      }
    });
  }

  /** Removes a member, cancels an invitation or, for the caller's own membership, leaves the organisation. */
  removeMembership(userId: string, membershipId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const { membership, orgName } = await lockMembership(manager, membershipId);
      const isLeaving = membership.userId === userId;
      if (!isLeaving) await this.assertManagesMembers(manager, userId, membership);

      await assertNotLastManager(manager, membership);
      await manager.delete(Membership, membershipId);
      if (membership.userId !== null && !isLeaving) {
        await this.noticesService.sendNotices(manager, [
          { userId: membership.userId, type: 'membership_removed', params: { orgName } },
        ]);
      }
    });
  }

  private assertManagesMembers(manager: EntityManager, userId: string, { orgId, orgType }: Membership): Promise<void> {
    return this.accessService.assertPermission(userId, orgId, MANAGE_PERMISSIONS[orgType], manager);
  }

  private listMembers(orgId: string): Promise<Member[]> {
    return this.dataSource.sql`
      SELECT membership.id, membership.user_id AS "userId", member.name, membership.role, membership.status,
             coalesce(member.email, membership.invited_email) AS email, membership.created_at AS "createdAt"
      FROM memberships membership
      LEFT JOIN users member ON member.id = membership.user_id
      WHERE membership.org_id = ${orgId}
      ORDER BY membership.status, normalize_search_text(member.name), membership.invited_email, membership.id`;
  }
}
