import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { assertNoLostUpdate } from '../common/lost-update.js';
import { AccessService } from '../memberships/access.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { getCurrentSeason } from './current-season.js';
import { Federation } from './federation.entity.js';
import { findRankingDefinition } from './find-ranking-definition.js';
import { lockFederation } from './lock-federation.js';
import { RankingDefinition } from './ranking-definition.entity.js';
import type {
  RankingDefinitionList,
  RankingDefinitionUpdate,
  SeasonRankingDefinition,
} from './ranking-definitions.schemas.js';

@Injectable()
export class RankingDefinitionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
  ) {}

  async listDefinitions(userId: string, federationId: string): Promise<RankingDefinitionList> {
    await this.accessService.assertPermission(userId, federationId, 'federation:manage');
    const { manager } = this.dataSource;
    const federation = await manager.findOneByOrFail(Federation, { id: federationId });
    const definitions = await manager.find(RankingDefinition, { where: { federationId }, order: { season: 'DESC' } });

    // Each definition covers the seasons from its own up to the one before the following definition.
    const items: SeasonRankingDefinition[] = [];
    let season = this.getNextSeason(federation);
    for (const definition of definitions) {
      for (; season >= definition.season; season -= 1) {
        items.push({
          season,
          inheritedFromSeason: season === definition.season ? null : definition.season,
          definition,
        });
      }
    }
    return { items };
  }

  saveDefinition(
    userId: string,
    federationId: string,
    season: number,
    { base, ...input }: RankingDefinitionUpdate,
  ): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const federation = await lockFederation(manager, federationId);
      await this.accessService.assertPermission(userId, federationId, 'federation:manage', manager);
      const definition = await findRankingDefinition(manager, federationId, season);
      if (season > this.getNextSeason(federation) || !definition) {
        throw new ProblemException(
          'RANKING_SEASON_OUT_OF_RANGE',
          `season ${season} is not between the first defined season and the next season.`,
        );
      }
      assertNoLostUpdate(definition, base, input);
      await manager.upsert(RankingDefinition, { ...input, federationId, season }, ['federationId', 'season']);
    });
  }

  /** Deletes the season's own definition, so that it inherits again. */
  deleteDefinition(userId: string, federationId: string, season: number): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await lockFederation(manager, federationId);
      await this.accessService.assertPermission(userId, federationId, 'federation:manage', manager);
      if (!(await findRankingDefinition(manager, federationId, season - 1))) {
        throw new ProblemException(
          'FIRST_RANKING_DEFINITION',
          `season ${season} has no earlier definition to inherit.`,
        );
      }
      await manager.delete(RankingDefinition, { federationId, season });
    });
  }

  private getNextSeason(federation: Federation): number {
    return getCurrentSeason(federation, this.clock.now()) + 1;
  }
}
