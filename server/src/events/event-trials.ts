import type { EntityManager } from 'typeorm';
import { ProblemException } from '../problems/problem.exception.js';
import { SCHEDULE_ORDER } from './schedule-order.js';
import { Trial } from './trial.entity.js';

interface TrialCounts {
  /** Counts entries of every status. */
  entryCount: number;
  submittedCount: number;
  acceptedCount: number;
  runCount: number;
}

export type CountedTrial = Trial & TrialCounts;

/** Returns an event's trials in running order, with their judge and their entry and run counts. */
export async function findEventTrials(manager: EntityManager, eventId: string): Promise<CountedTrial[]> {
  const trials = await manager.find(Trial, {
    where: { eventId },
    relations: { judgeUser: true },
    order: SCHEDULE_ORDER,
  });
  const rows = await manager.sql<(TrialCounts & { id: string })[]>`
    SELECT trials.id, count(entries.id) AS "entryCount",
      count(*) FILTER (WHERE entries.status = 'submitted') AS "submittedCount",
      count(*) FILTER (WHERE entries.status = 'accepted') AS "acceptedCount",
      (SELECT count(*) FROM runs WHERE runs.trial_id = trials.id) AS "runCount"
    FROM trials LEFT JOIN entries ON entries.trial_id = trials.id
    WHERE trials.event_id = ${eventId}
    GROUP BY trials.id`;
  const countsByTrialId = new Map(rows.map((row) => [row.id, row]));
  return trials.flatMap((trial) => {
    const counts = countsByTrialId.get(trial.id);
    return counts ? [Object.assign(trial, counts)] : [];
  });
}

/** Returns the trials named by `trialIds`, in the order of `eventTrials`. */
export function selectTrials(eventTrials: CountedTrial[], trialIds: string[]): CountedTrial[] {
  const selectedIds = new Set(trialIds);
  const selectedTrials = eventTrials.filter((trial) => selectedIds.has(trial.id));
  if (selectedTrials.length !== selectedIds.size) {
    throw new ProblemException('TRIAL_SELECTION_STALE', 'A trial id does not belong to the event.');
  }
  return selectedTrials;
}

export function assertTrialsEditable(trials: Trial[]): void {
  const lockedTrial = trials.find((trial) => trial.resultsPublished || trial.cancellationReason !== null);
  if (lockedTrial) {
    throw new ProblemException('TRIAL_NOT_EDITABLE', `Trial ${lockedTrial.id} is cancelled or has published results.`);
  }
}
