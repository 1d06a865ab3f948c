import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Language } from '../common/common.schemas.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { type RateLimitPolicy, RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { User } from '../users/user.entity.js';
import { AccessService } from './access.service.js';
import { lockOrganisation, type OrganisationKey } from './lock-organisation.js';
import { MANAGE_PERMISSIONS } from './manage-permissions.js';
import { Membership, type MembershipRole } from './membership.entity.js';
import type { OwnInvitation, OwnInvitationList } from './memberships.schemas.js';

/** Anyone can create a club, so without a limit invitations could send unsolicited mail in bulk. */
const INVITATIONS_PER_USER: RateLimitPolicy = { name: 'invitations-per-user', maxCount: 50, windowSeconds: 86_400 };

interface NewInvitation extends OrganisationKey {
  email: string;
  role: MembershipRole;
}

@Injectable()
export class InvitationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async inviteMember(userId: string, invitation: NewInvitation): Promise<void> {
    await this.rateLimitsService.consumeQuota(INVITATIONS_PER_USER, userId);
    await this.dataSource.transaction(async (manager) => {
      await lockOrganisation(manager, invitation);
      await this.accessService.assertPermission(
        userId,
        invitation.orgId,
        MANAGE_PERMISSIONS[invitation.orgType],
        manager,
      );
      const inviter = await manager.findOneByOrFail(User, { id: userId });
      await this.createInvitation(manager, invitation, inviter.language);
    });
  }

  /** Checks no permission. An address with an account gets a notice; any other gets a mail in `mailLanguage`. */
  async createInvitation(manager: EntityManager, invitation: NewInvitation, mailLanguage: Language): Promise<void> {
    const { orgId, orgType, email, role } = invitation;
    const { name: orgName } = await lockOrganisation(manager, invitation);
    const invitee = await manager.findOneBy(User, { email });
    if (invitee && (await manager.existsBy(Membership, { orgId, userId: invitee.id }))) {
      throw new ProblemException('ALREADY_MEMBER', `email belongs to a member of ${orgId}.`, { field: 'email' });
    }
    if (await manager.existsBy(Membership, { orgId, invitedEmail: email })) {
      throw new ProblemException('ALREADY_INVITED', `email has an open invitation to ${orgId}.`, { field: 'email' });
    }

    const createdAt = this.clock.now();
    const { id } = await manager.save(Membership, {
      orgId,
      orgType,
      role,
      status: 'invited',
      invitedEmail: email,
      createdAt,
    });
    if (invitee) {
      await this.noticesService.sendNotices(manager, [
        { userId: invitee.id, type: 'invitation_received', params: { orgName, role } },
      ]);
    } else {
      await this.noticesService.sendInvitationMail(manager, id, mailLanguage);
    }
  }

  async listOwnInvitations(userId: string): Promise<OwnInvitationList> {
    const items: OwnInvitation[] = await this.dataSource.sql`
      SELECT membership.id, membership.org_id AS "orgId", membership.org_type AS "orgType", membership.role,
             coalesce(club.name, federation.name) AS "orgName"
      FROM users invitee
      JOIN memberships membership ON membership.invited_email = invitee.email
      LEFT JOIN clubs club ON club.id = membership.org_id
      LEFT JOIN federations federation ON federation.id = membership.org_id
      WHERE invitee.id = ${userId}
      ORDER BY membership.created_at, membership.id`;
    return { items };
  }

  acceptInvitation(userId: string, invitationId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await this.lockOwnInvitation(manager, userId, invitationId);
      await manager.update(Membership, invitationId, { userId, invitedEmail: null, status: 'active' });
    });
  }

  declineInvitation(userId: string, invitationId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await this.lockOwnInvitation(manager, userId, invitationId);
      await manager.delete(Membership, invitationId);
    });
  }

  private async lockOwnInvitation(manager: EntityManager, userId: string, invitationId: string): Promise<void> {
    await lockOrganisation(manager, await manager.findOneByOrFail(Membership, { id: invitationId }));
    const { email } = await manager.findOneByOrFail(User, { id: userId });
    if (email === null || !(await manager.existsBy(Membership, { id: invitationId, invitedEmail: email }))) {
      throw new ProblemException('NOT_FOUND', `The user has no open invitation ${invitationId}.`);
    }
  }
}
