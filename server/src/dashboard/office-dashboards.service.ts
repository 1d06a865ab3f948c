import { Injectable } from '@nestjs/common';
import { DataSource, MoreThanOrEqual } from 'typeorm';
import { Club } from '../clubs/club.entity.js';
import { Clock } from '../common/clock.js';
import { getCurrentSeason } from '../federations/current-season.js';
import { Federation } from '../federations/federation.entity.js';
import { countLicenses } from '../federations/license-counts.js';
import { License } from '../licenses/license.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { listClubTasks } from './club-tasks.js';
import { listDashboardEvents } from './dashboard-events.js';
import type { ClubDashboard, FederationDashboard } from './dashboard.schemas.js';

@Injectable()
export class OfficeDashboardsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
  ) {}

  async getClubDashboard(userId: string, clubId: string): Promise<ClubDashboard> {
    await this.accessService.assertPermission(userId, clubId, 'events:manage');
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const [{ affiliationStatus }, tasks, upcomingEvents] = await Promise.all([
      manager.findOneByOrFail(Club, { id: clubId }),
      listClubTasks(manager, clubId, now),
      listDashboardEvents(manager, userId, now, { filters: { clubId } }),
    ]);
    return { affiliationStatus, tasks, upcomingEvents };
  }

  async getFederationDashboard(userId: string, federationId: string): Promise<FederationDashboard> {
    await this.accessService.assertPermission(userId, federationId, 'federation:manage');
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const season = getCurrentSeason(await manager.findOneByOrFail(Federation, { id: federationId }), now);
    const isPending = { federationId, status: 'pending', season: MoreThanOrEqual(season) } as const;
    const [licenseCounts, oldestRequest, pendingAffiliationCount, affiliatedClubCount, upcomingEvents] =
      await Promise.all([
        countLicenses(manager, federationId, season),
        manager.findOne(License, { where: isPending, order: { createdAt: 'ASC' } }),
        manager.countBy(Club, { federationId, affiliationStatus: 'pending' }),
        manager.countBy(Club, { federationId, affiliationStatus: 'affiliated' }),
        listDashboardEvents(manager, userId, now, { filters: { federationId } }),
      ]);
    return {
      ...licenseCounts,
      oldestRequestAt: oldestRequest?.createdAt ?? null,
      pendingAffiliationCount,
      affiliatedClubCount,
      upcomingEvents,
    };
  }
}
