import type { EntityManager } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import type { Trial } from '../events/trial.entity.js';
import { CompetitionModel } from '../federations/competition-model.entity.js';
import type { RankingDefinition } from '../federations/ranking-definition.entity.js';
import { rankRuns } from '../scoring/rank-runs.js';
import { type RawRun, scoreRun } from '../scoring/score-run.js';
import { getSeasonPoints } from '../scoring/season-points.js';
import type { PointsResult } from './standings.js';

/** Scoring a whole season in one step would delay every other request, and hold all its rows in memory. */
const TRIALS_PER_QUERY = 150;

export type RankedTrial = Pick<Trial, 'id' | 'revision' | 'modelId' | 'sctSeconds' | 'mctSeconds'>;

interface TrialRun extends RawRun {
  trialId: string;
  entryId: string;
  dogId: string;
}

/** A manually eliminated or DNS run has no rank, so it changes nobody's points and is not read. */
function listRuns(manager: EntityManager, trials: RankedTrial[]): Promise<TrialRun[]> {
  const trialIds = trials.map(({ id }) => id);
  return manager.sql`
    SELECT runs.trial_id AS "trialId", entries.id AS "entryId", entries.dog_id AS "dogId", runs.faults, runs.refusals,
      runs.time_seconds AS "timeSeconds", runs.manual_outcome AS "manualOutcome"
    FROM runs JOIN entries ON entries.id = runs.entry_id
    WHERE runs.trial_id = ANY(${trialIds}) AND entries.trial_id = ANY(${trialIds}) AND runs.manual_outcome IS NULL`;
}

function scoreTrial(
  trial: RankedTrial,
  runs: TrialRun[],
  model: CompetitionModel,
  definition: RankingDefinition,
): PointsResult[] {
  const scores = runs.map((run) => ({ run, ...scoreRun(run, trial, model) }));
  return rankRuns(scores, model.rankingRule).flatMap((score) => {
    const points = getSeasonPoints(score, definition);
    const { entryId, dogId } = score.run;
    return points > 0 && score.rank !== null ? { trialId: trial.id, entryId, dogId, rank: score.rank, points } : [];
  });
}

/** Returns the results that earn points under `definition`, by trial id. */
export async function loadPointsResults(
  manager: EntityManager,
  trials: RankedTrial[],
  definition: RankingDefinition,
): Promise<Map<string, PointsResult[]>> {
  const models = await manager.findBy(CompetitionModel, { federationId: definition.federationId });
  const resultsByTrialId = new Map<string, PointsResult[]>();
  for (let offset = 0; offset < trials.length; offset += TRIALS_PER_QUERY) {
    const batch = trials.slice(offset, offset + TRIALS_PER_QUERY);
    const runsByTrialId = groupBy(await listRuns(manager, batch), (run) => run.trialId);
    for (const trial of batch) {
      const model = models.find(({ id }) => id === trial.modelId);
      const runs = runsByTrialId.get(trial.id);
      if (model && runs) resultsByTrialId.set(trial.id, scoreTrial(trial, runs, model, definition));
    }
  }
  return resultsByTrialId;
}
