import { Any, type EntityManager } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import { getSeason } from '../domain/seasons.js';
import { HANDLER_NAME_SQL } from '../entries/handler-name.js';
import { isTrialCancelled } from '../events/trial-status.js';
import { Trial } from '../events/trial.entity.js';
import { RankingDefinition } from '../federations/ranking-definition.entity.js';
import { rankRuns } from '../scoring/rank-runs.js';
import { scoreRecordedRun } from '../scoring/score-run.js';
import { getSeasonPoints, type PointsRules } from '../scoring/season-points.js';
import type { TrialResult } from './results.schemas.js';
import type { SheetEntry, TrialSheet } from './trial-sheet.js';

function listSheetEntries(manager: EntityManager, trialIds: string[]): Promise<SheetEntry[]> {
  return manager.query(
    `SELECT entries.trial_id AS "trialId", entries.id AS "entryId", dogs.id AS "dogId", dogs.name AS "dogName",
       dogs.breed, users.id AS "handlerId", ${HANDLER_NAME_SQL} AS "handlerName", participants.bib,
       row_number() OVER (PARTITION BY entries.trial_id ORDER BY start_positions."order", entries.id) AS "order",
       runs.id IS NOT NULL AS "hasRun", coalesce(runs.faults, 0) AS faults, coalesce(runs.refusals, 0) AS refusals,
       runs.time_seconds AS "timeSeconds", runs.recorded_at AS "recordedAt",
       CASE WHEN runs.id IS NULL THEN 'dns' ELSE runs.manual_outcome END AS "manualOutcome"
     FROM entries
     JOIN dogs ON dogs.id = entries.dog_id
     JOIN users ON users.id = entries.handler_id
     JOIN participants ON participants.id = entries.participant_id
     LEFT JOIN start_positions ON start_positions.entry_id = entries.id AND start_positions.trial_id = entries.trial_id
     LEFT JOIN runs ON runs.entry_id = entries.id
     WHERE entries.trial_id = ANY($1) AND (start_positions.id IS NOT NULL OR runs.id IS NOT NULL)
     ORDER BY "order"`,
    [trialIds],
  );
}

function findPointsRules({ event, date }: Trial, definitions: RankingDefinition[]): PointsRules | undefined {
  if (event.sanctionRevocationReason !== null) return undefined;
  const season = getSeason(date, event.federation.seasonStartMonth);
  return definitions.findLast(
    (definition) => definition.federationId === event.federationId && definition.season <= season,
  );
}

function getSpeed(courseLengthM: number | null, timeSeconds: number | null): number | null {
  return courseLengthM && timeSeconds ? Math.round((courseLengthM / timeSeconds) * 100) / 100 : null;
}

/** Publication turns each missing run into a DNS; before it, the entry has no result. */
function rankEntries(trial: Trial, entries: SheetEntry[], pointsRules: PointsRules | undefined): TrialResult[] {
  const scores = entries
    .filter((entry) => entry.hasRun || trial.resultsPublished)
    .map((entry) => ({ ...entry, ...scoreRecordedRun(entry, trial, trial.model) }));
  return rankRuns(scores, trial.model.rankingRule).map((score) => ({
    ...score,
    speedMetresPerSecond: getSpeed(trial.courseLengthM, score.timeSeconds),
    points: pointsRules ? getSeasonPoints(score, pointsRules) : null,
  }));
}

/** Reads the sheets by trial id, with the same number of queries for any number of `trialIds`. */
export async function loadTrialSheets(manager: EntityManager, trialIds: string[]): Promise<Map<string, TrialSheet>> {
  const trials = await manager.find(Trial, {
    where: { id: Any(trialIds) },
    relations: { model: true, event: { federation: true } },
  });
  const definitions = await manager.find(RankingDefinition, {
    where: { federationId: Any(trials.map((trial) => trial.event.federationId)) },
    order: { season: 'ASC' },
  });
  const entriesByTrialId = groupBy(await listSheetEntries(manager, trialIds), (entry) => entry.trialId);

  return new Map(
    trials.map((trial) => {
      const entries = entriesByTrialId.get(trial.id) ?? [];
      const results = rankEntries(trial, entries, findPointsRules(trial, definitions));
      const isCancelled = isTrialCancelled(trial, trial.event);
      return [trial.id, { trial, isCancelled, entries, results }];
    }),
  );
}
