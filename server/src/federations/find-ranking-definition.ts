import { type EntityManager, LessThanOrEqual } from 'typeorm';
import { RankingDefinition } from './ranking-definition.entity.js';

/** Returns the definition of `season`, or the latest earlier one, which that season inherits. */
export function findRankingDefinition(
  manager: EntityManager,
  federationId: string,
  season: number,
): Promise<RankingDefinition | null> {
  return manager.findOne(RankingDefinition, {
    where: { federationId, season: LessThanOrEqual(season) },
    order: { season: 'DESC' },
  });
}
