import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import { VersionedCache } from '../common/versioned-cache.js';
import { getSeasonStartDate } from '../domain/seasons.js';
import { CompetitionModel } from '../federations/competition-model.entity.js';
import type { Federation } from '../federations/federation.entity.js';
import { findRankingDefinition } from '../federations/find-ranking-definition.js';
import type { RankingDefinition } from '../federations/ranking-definition.entity.js';
import { rankRuns } from '../scoring/rank-runs.js';
import { type CourseTimes, type RawRun, scoreRun } from '../scoring/score-run.js';
import { getSeasonPoints } from '../scoring/season-points.js';
import type { RankingClass } from './rankings.schemas.js';
import { computeStandings, type PointsResult, type Standing } from './standings.js';

const CACHED_RANKING_COUNT = 48;

/** The condition, over `trials` joined with `events`, under which a trial counts for rankings. */
export const IS_RANKED_TRIAL_SQL = 'trials.results_published AND events.sanction_revocation_reason IS NULL';

const CLASS_TRIALS_SQL = `
  SELECT trials.* FROM trials JOIN events ON events.id = trials.event_id
  WHERE ${IS_RANKED_TRIAL_SQL} AND events.federation_id = $1 AND trials.level = $2 AND trials.size_category = $3
    AND trials.date >= $4 AND trials.date < $5`;

interface ClassRun extends RawRun, CourseTimes {
  trialId: string;
  entryId: string;
  dogId: string;
  modelId: string;
}

export interface Ranking {
  standings: Standing[];
  bestResultCount: number | null;
}

/** Computes a ranking from its runs, and reuses it until the revision of one of its trials changes. */
@Injectable()
export class StandingsService {
  private readonly cache = new VersionedCache<Standing[]>(CACHED_RANKING_COUNT);

  constructor(private readonly dataSource: DataSource) {}

  async getRanking(federation: Federation, { season, level, sizeCategory }: RankingClass): Promise<Ranking> {
    const definition = await findRankingDefinition(this.dataSource.manager, federation.id, season);
    if (!definition) return { standings: [], bestResultCount: null };

    const classParameters = [
      federation.id,
      level,
      sizeCategory,
      getSeasonStartDate(season, federation.seasonStartMonth),
      getSeasonStartDate(season + 1, federation.seasonStartMonth),
    ];
    const [{ checksum }] = await this.dataSource.query<[{ checksum: string | null }]>(
      `SELECT md5(string_agg(revision::text, '' ORDER BY revision)) AS checksum FROM (${CLASS_TRIALS_SQL}) AS trials`,
      classParameters,
    );
    const version = JSON.stringify([checksum, definition]);
    const standings = await this.cache.getValue(classParameters.join('/'), version, async () =>
      computeStandings(await this.listPointsResults(classParameters, definition), definition.bestResultCount),
    );
    return { standings, bestResultCount: definition.bestResultCount };
  }

  private async listPointsResults(classParameters: unknown[], definition: RankingDefinition): Promise<PointsResult[]> {
    // A manually eliminated or DNS run has no rank, so it changes nobody's points.
    const runs = await this.dataSource.query<ClassRun[]>(
      `SELECT trials.id AS "trialId", trials.model_id AS "modelId", trials.sct_seconds AS "sctSeconds",
         trials.mct_seconds AS "mctSeconds", entries.id AS "entryId", entries.dog_id AS "dogId", runs.faults,
         runs.refusals, runs.time_seconds AS "timeSeconds", runs.manual_outcome AS "manualOutcome"
       FROM (${CLASS_TRIALS_SQL}) AS trials
       JOIN runs ON runs.trial_id = trials.id AND runs.manual_outcome IS NULL
       JOIN entries ON entries.id = runs.entry_id
       ORDER BY trials.date DESC, trials.id`,
      classParameters,
    );
    const models = await this.dataSource.manager.findBy(CompetitionModel, { federationId: definition.federationId });

    return models.flatMap((model) => {
      const modelRuns = runs.filter((run) => run.modelId === model.id);
      return [...groupBy(modelRuns, (run) => run.trialId).values()].flatMap((trialRuns) => {
        const scores = trialRuns.map((run) => ({ run, ...scoreRun(run, run, model) }));
        return rankRuns(scores, model.rankingRule).flatMap((score) => {
          const points = getSeasonPoints(score, definition);
          const { trialId, entryId, dogId } = score.run;
          return points > 0 && score.rank !== null ? { trialId, entryId, dogId, rank: score.rank, points } : [];
        });
      });
    });
  }
}
