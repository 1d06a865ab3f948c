import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { Club } from '../clubs/club.entity.js';
import { Clock } from '../common/clock.js';
import { assertNoLostUpdate } from '../common/lost-update.js';
import { License } from '../licenses/license.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { Membership } from '../memberships/membership.entity.js';
import { ProblemException } from '../problems/problem.exception.js';
import { CompetitionModel } from './competition-model.entity.js';
import { getCurrentSeason } from './current-season.js';
import { Federation } from './federation.entity.js';
import type {
  FederationChanges,
  FederationList,
  FederationProfile,
  FederationSetup,
  NewFederation,
} from './federations.schemas.js';
import { findRankingDefinition } from './find-ranking-definition.js';
import { countLicenses } from './license-counts.js';
import { lockFederation } from './lock-federation.js';
import { RankingDefinition } from './ranking-definition.entity.js';

/** A revoked license keeps its number, so the first approval is detectable after a revocation. */
function hasApprovedAnyLicense(manager: EntityManager, federationId: string): Promise<boolean> {
  return manager.existsBy(License, [
    { federationId, status: 'approved' },
    { federationId, number: Not(IsNull()) },
  ]);
}

/** Renumbers the seasons of pending licenses, so that a request for the current or the next season remains one. */
async function shiftPendingSeasons(manager: EntityManager, federationId: string, offset: number): Promise<void> {
  if (offset === 0) return;
  // `licenses_active_key` is checked per row, so each target season is vacated first.
  const seasons = await manager.sql<{ season: number }[]>`
    SELECT season FROM licenses WHERE federation_id = ${federationId} AND status = 'pending'
    GROUP BY season ORDER BY season * ${offset}::integer DESC`;
  for (const { season } of seasons) {
    await manager.update(License, { federationId, status: 'pending', season }, { season: season + offset });
  }
}

@Injectable()
export class FederationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
  ) {}

  /** The operator's command. Creates a federation with the default competition model and ranking definition. */
  createFederation(values: NewFederation, competitionModelName: string): Promise<Federation> {
    return this.dataSource.transaction(async (manager) => {
      const federation = await manager.save(manager.create(Federation, values));
      const federationId = federation.id;
      await manager.insert(CompetitionModel, { federationId, name: competitionModelName, createdAt: this.clock.now() });
      await manager.insert(RankingDefinition, { federationId, season: getCurrentSeason(federation, this.clock.now()) });
      return federation;
    });
  }

  async listFederations(): Promise<FederationList> {
    const federations = await this.dataSource.manager.find(Federation, { order: { name: 'ASC' } });
    return { items: federations.map((federation) => this.toProfile(federation)) };
  }

  async getFederation(federationId: string): Promise<FederationProfile> {
    return this.toProfile(await this.dataSource.manager.findOneByOrFail(Federation, { id: federationId }));
  }

  async getSetup(userId: string, federationId: string): Promise<FederationSetup> {
    await this.accessService.assertPermission(userId, federationId, 'federation:manage');
    const { manager } = this.dataSource;
    const profile = await this.getFederation(federationId);

    return {
      ...profile,
      isSeasonStartLocked: await hasApprovedAnyLicense(manager, federationId),
      officerCount: await manager.countBy(Membership, { orgId: federationId, status: 'active' }),
      affiliatedClubCount: await manager.countBy(Club, { federationId, affiliationStatus: 'affiliated' }),
      competitionModelCount: await manager.countBy(CompetitionModel, { federationId }),
      ...(await countLicenses(manager, federationId, profile.currentSeason)),
    };
  }

  updateFederation(
    userId: string,
    federationId: string,
    { base, ...changes }: FederationChanges,
  ): Promise<FederationProfile> {
    return this.dataSource.transaction(async (manager) => {
      const federation = await lockFederation(manager, federationId);
      await this.accessService.assertPermission(userId, federationId, 'federation:manage', manager);
      assertNoLostUpdate(federation, base, changes);
      const { seasonStartMonth = federation.seasonStartMonth, licenseRegime } = changes;
      const isSeasonStartChanged = seasonStartMonth !== federation.seasonStartMonth;
      if (isSeasonStartChanged && (await hasApprovedAnyLicense(manager, federationId))) {
        throw new ProblemException('SEASON_START_LOCKED', 'seasonStartMonth cannot change after a license approval.', {
          field: 'seasonStartMonth',
        });
      }

      const previousSeason = getCurrentSeason(federation, this.clock.now());
      const profile = this.toProfile(await manager.save(Object.assign(federation, changes)));
      if (isSeasonStartChanged)
        await shiftPendingSeasons(manager, federationId, profile.currentSeason - previousSeason);
      if (licenseRegime) await manager.update(License, { federationId, status: 'pending' }, { regime: licenseRegime });
      await this.ensureRankingDefinition(manager, profile);
      return profile;
    });
  }

  /** A later season start can decrement the current season; the first definition then moves back to cover it. */
  private async ensureRankingDefinition(
    manager: EntityManager,
    { id, currentSeason }: FederationProfile,
  ): Promise<void> {
    if (await findRankingDefinition(manager, id, currentSeason)) return;
    const firstDefinition = await manager.findOneOrFail(RankingDefinition, {
      where: { federationId: id },
      order: { season: 'ASC' },
    });
    await manager.update(RankingDefinition, firstDefinition.id, { season: currentSeason });
  }

  private toProfile(federation: Federation): FederationProfile {
    return Object.assign(federation, { currentSeason: getCurrentSeason(federation, this.clock.now()) });
  }
}
