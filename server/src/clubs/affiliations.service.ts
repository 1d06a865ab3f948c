import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import { Clock } from '../common/clock.js';
import { isEventUpcoming } from '../events/event-status.js';
import { Event } from '../events/event.entity.js';
import { Federation } from '../federations/federation.entity.js';
import { AccessService, type Permission } from '../memberships/access.service.js';
import type { NoticeContent, NoticeParams } from '../notices/notice-types.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { type AffiliationStatus, Club } from './club.entity.js';
import type { AffiliationQuery, ClubAffiliationList } from './clubs.schemas.js';
import { lockClub } from './lock-club.js';

interface AffiliationKey {
  federationId: string;
  clubId: string;
}

type AffiliationSubject = NoticeParams['affiliation_requested'];

async function getAffiliationSubject(
  manager: EntityManager,
  club: Club,
  federationId: string,
): Promise<AffiliationSubject> {
  const federation = await manager.findOneByOrFail(Federation, { id: federationId });
  return { clubId: club.id, clubName: club.name, federationId, federationName: federation.name };
}

@Injectable()
export class AffiliationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
  ) {}

  requestAffiliation(userId: string, { clubId, federationId }: AffiliationKey): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const club = await lockClub(manager, clubId);
      await this.accessService.assertPermission(userId, clubId, 'club:manage', manager);
      if (club.affiliationStatus === 'pending' || club.affiliationStatus === 'affiliated') {
        throw new ProblemException('AFFILIATION_EXISTS', `Club ${clubId} is already ${club.affiliationStatus}.`);
      }
      const params = await getAffiliationSubject(manager, club, federationId);
      await manager.update(Club, clubId, {
        federationId,
        affiliationStatus: 'pending',
        affiliationReason: null,
        affiliationRequestedAt: this.clock.now(),
      });
      await this.notifyMembers(manager, federationId, 'federation:manage', { type: 'affiliation_requested', params });
    });
  }

  /** Withdraws the club's request, or ends its affiliation. */
  withdrawAffiliation(userId: string, clubId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const club = await lockClub(manager, clubId);
      await this.accessService.assertPermission(userId, clubId, 'club:manage', manager);
      if (club.affiliationStatus === 'affiliated') await this.assertNoUpcomingEvents(manager, clubId);
      await manager.update(Club, clubId, {
        federationId: null,
        affiliationStatus: 'none',
        affiliationReason: null,
        affiliationRequestedAt: null,
      });
    });
  }

  /** Lists pending requests oldest first, and affiliated clubs by name. */
  async listAffiliations(
    userId: string,
    federationId: string,
    { status }: AffiliationQuery,
  ): Promise<ClubAffiliationList> {
    await this.accessService.assertPermission(userId, federationId, 'federation:manage');
    const items = await this.dataSource.manager.find(Club, {
      where: { federationId, affiliationStatus: status },
      order: status === 'pending' ? { affiliationRequestedAt: 'ASC' } : { name: 'ASC' },
    });
    return { items };
  }

  approveAffiliation(userId: string, key: AffiliationKey): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const params = await this.lockAffiliation(manager, userId, key, 'pending');
      await manager.update(Club, key.clubId, { affiliationStatus: 'affiliated' });
      await this.notifyMembers(manager, key.clubId, 'club:manage', { type: 'affiliation_approved', params });
    });
  }

  rejectAffiliation(userId: string, key: AffiliationKey, reason: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const params = { ...(await this.lockAffiliation(manager, userId, key, 'pending')), reason };
      await manager.update(Club, key.clubId, { affiliationStatus: 'rejected', affiliationReason: reason });
      await this.notifyMembers(manager, key.clubId, 'club:manage', { type: 'affiliation_rejected', params });
    });
  }

  /** The club's published events keep their sanction. */
  revokeAffiliation(userId: string, key: AffiliationKey, reason: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const params = { ...(await this.lockAffiliation(manager, userId, key, 'affiliated')), reason };
      await manager.update(Club, key.clubId, { affiliationStatus: 'rejected', affiliationReason: reason });
      await this.notifyMembers(manager, key.clubId, 'club:manage', { type: 'affiliation_revoked', params });
    });
  }

  /** Locks the club for an officer's decision. Of two concurrent decisions, the second fails the status check. */
  private async lockAffiliation(
    manager: EntityManager,
    userId: string,
    { federationId, clubId }: AffiliationKey,
    expectedStatus: AffiliationStatus,
  ): Promise<AffiliationSubject> {
    await this.accessService.assertPermission(userId, federationId, 'federation:manage', manager);
    const club = await lockClub(manager, clubId);
    if (club.federationId !== federationId || club.affiliationStatus !== expectedStatus) {
      throw new ProblemException(
        'AFFILIATION_ALREADY_DECIDED',
        `Club ${clubId} is not ${expectedStatus} in federation ${federationId}.`,
      );
    }
    return getAffiliationSubject(manager, club, federationId);
  }

  private async assertNoUpcomingEvents(manager: EntityManager, clubId: string): Promise<void> {
    const events = await manager.findBy(Event, { clubId, status: In(['published', 'entries_closed', 'running']) });
    const upcomingEvent = events.find((event) => isEventUpcoming(event, this.clock.now()));
    if (!upcomingEvent) return;
    throw new ProblemException('CLUB_HAS_UPCOMING_EVENTS', `Event ${upcomingEvent.id} of club ${clubId} is upcoming.`, {
      params: { eventTitle: upcomingEvent.title },
    });
  }

  private async notifyMembers(
    manager: EntityManager,
    orgId: string,
    permission: Permission,
    content: NoticeContent,
  ): Promise<void> {
    const userIds = await this.accessService.listPermittedUserIds(manager, orgId, permission);
    await this.noticesService.sendNoticeToUsers(manager, userIds, content);
  }
}
