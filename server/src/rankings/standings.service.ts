import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { VersionedCache } from '../common/versioned-cache.js';
import { getSeasonStartDate } from '../domain/seasons.js';
import type { Federation } from '../federations/federation.entity.js';
import { findRankingDefinition } from '../federations/find-ranking-definition.js';
import type { RankingDefinition } from '../federations/ranking-definition.entity.js';
import type { RankingClass } from './rankings.schemas.js';
import { loadPointsResults, type RankedTrial } from './load-points-results.js';
import { computeStandings, type PointsResult, type Standing } from './standings.js';

const CACHED_RANKING_COUNT = 48;

/** The condition, over `trials` joined with `events`, under which a trial counts for rankings. */
export const IS_RANKED_TRIAL_SQL = 'trials.results_published AND events.sanction_revocation_reason IS NULL';

const CLASS_TRIALS_SQL = `
  FROM trials JOIN events ON events.id = trials.event_id
  WHERE ${IS_RANKED_TRIAL_SQL} AND events.federation_id = $1 AND trials.level = $2 AND trials.size_category = $3
    AND trials.date >= $4 AND trials.date < $5`;

export interface Ranking {
  standings: Standing[];
  bestResultCount: number | null;
}

interface CachedRanking {
  standings: Standing[];
  /** The results of each trial, by the trial's revision. */
  resultsByRevision: Map<string, PointsResult[]>;
}

/** Computes a ranking from its runs and caches it. After a change, it reads only the runs of the changed trials. */
@Injectable()
export class StandingsService {
  private readonly cache = new VersionedCache<CachedRanking>(CACHED_RANKING_COUNT);
  /** Rankings are computed one at a time. After a restart, all at once would occupy the whole connection pool. */
  private lastComputation: Promise<unknown> = Promise.resolve();

  constructor(private readonly dataSource: DataSource) {}

  async getRanking(federation: Federation, { season, level, sizeCategory }: RankingClass): Promise<Ranking> {
    const classParameters = [
      federation.id,
      level,
      sizeCategory,
      getSeasonStartDate(season, federation.seasonStartMonth),
      getSeasonStartDate(season + 1, federation.seasonStartMonth),
    ];
    const [{ checksum }] = await this.dataSource.query<[{ checksum: string | null }]>(
      `SELECT bit_xor(uuid_hash_extended(trials.revision, 0))::text AS checksum ${CLASS_TRIALS_SQL}`,
      classParameters,
    );
    const definition = await findRankingDefinition(this.dataSource.manager, federation.id, season);
    if (!definition) return { standings: [], bestResultCount: null };

    // The rules are part of the key, so that points computed under other rules are never reused.
    const key = JSON.stringify([classParameters, federation.rulesRevision, definition]);
    const { standings } = await this.cache.getValue(key, String(checksum), (previousRanking) => {
      const ranking = this.lastComputation.then(async () =>
        this.computeRanking(classParameters, definition, await previousRanking),
      );
      this.lastComputation = ranking.catch(() => undefined);
      return ranking;
    });
    return { standings, bestResultCount: definition.bestResultCount };
  }

  private async computeRanking(
    classParameters: unknown[],
    definition: RankingDefinition,
    previousRanking: CachedRanking | undefined,
  ): Promise<CachedRanking> {
    const trials = await this.dataSource.query<RankedTrial[]>(
      `SELECT trials.id, trials.revision, trials.model_id AS "modelId", trials.sct_seconds AS "sctSeconds",
         trials.mct_seconds AS "mctSeconds"
       ${CLASS_TRIALS_SQL} ORDER BY trials.date DESC, trials.id`,
      classParameters,
    );
    const knownResults = previousRanking?.resultsByRevision;
    const changedTrials = trials.filter(({ revision }) => !knownResults?.has(revision));
    const newResults = await loadPointsResults(this.dataSource.manager, changedTrials, definition);
    const resultsByRevision = new Map(
      trials.map(({ id, revision }) => [revision, knownResults?.get(revision) ?? newResults.get(id) ?? []]),
    );
    const standings = computeStandings([...resultsByRevision.values()].flat(), definition.bestResultCount);
    return { standings, resultsByRevision };
  }
}
