import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { describeDogs } from '../dogs/describe-dogs.js';
import { listOwnDogs } from '../dogs/own-dog.js';
import { formatSeason } from '../domain/seasons.js';
import { Entry } from '../entries/entry.entity.js';
import { getCurrentSeason } from '../federations/current-season.js';
import { getLicenseStatus } from '../licenses/license-status.js';
import { License } from '../licenses/license.entity.js';
import { RankingsService } from '../rankings/rankings.service.js';
import { OwnRunsService } from '../results/own-runs.service.js';
import { listDashboardEvents } from './dashboard-events.js';
import type { HandlerDashboard } from './dashboard.schemas.js';

const RUN_LIMIT = 3;

const IS_ENTERED = `event.id IN (
  SELECT participants.event_id FROM entries JOIN participants ON participants.id = entries.participant_id
  WHERE entries.handler_id = :userId AND entries.status IN ('submitted', 'accepted'))`;

@Injectable()
export class HandlerDashboardService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly ownRunsService: OwnRunsService,
    private readonly rankingsService: RankingsService,
  ) {}

  async getDashboard(userId: string): Promise<HandlerDashboard> {
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const [dogs, hasEntries, nextRuns, latestResults, rankingPositions, enteredEvents, closingEvents, pendingLicenses] =
      await Promise.all([
        listOwnDogs(manager, userId).then((ownDogs) => describeDogs(manager, ownDogs, now)),
        manager.existsBy(Entry, { handlerId: userId }),
        this.listNextRuns(userId),
        this.ownRunsService.listLatestResults({ userId }, RUN_LIMIT),
        this.rankingsService.listPositions(userId),
        listDashboardEvents(manager, userId, now, { condition: IS_ENTERED }),
        listDashboardEvents(manager, userId, now, {
          filters: { entriesOpen: 'true', forMyDogs: 'true' },
          condition: `NOT ${IS_ENTERED}`,
          sortColumn: 'event.entryClose',
        }),
        this.listPendingLicenses(userId, now),
      ]);
    return {
      dogs,
      hasEntries,
      nextRuns,
      latestResults,
      rankingPositions,
      enteredEvents,
      closingEvents,
      pendingLicenses,
    };
  }

  listNextRuns(userId: string): Promise<HandlerDashboard['nextRuns']> {
    return this.ownRunsService.listNextRuns(userId, RUN_LIMIT);
  }

  private async listPendingLicenses(handlerId: string, now: Date): Promise<HandlerDashboard['pendingLicenses']> {
    const licenses = await this.dataSource.manager.find(License, {
      where: { handlerId, status: 'pending' },
      relations: { federation: true },
      order: { createdAt: 'ASC' },
    });
    return licenses
      .filter((license) => getLicenseStatus(license, getCurrentSeason(license.federation, now)) === 'pending')
      .map(({ id, dogId, season, federation }) => ({
        id,
        dogId,
        federationShortName: federation.shortName,
        seasonLabel: formatSeason(season, federation.seasonStartMonth),
      }));
  }
}
