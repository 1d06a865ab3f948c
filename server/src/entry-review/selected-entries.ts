import type { EntityManager } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import type { Entry } from '../entries/entry.entity.js';
import type { Event } from '../events/event.entity.js';
import { Trial } from '../events/trial.entity.js';
import { ProblemException } from '../problems/problem.exception.js';
import { isEntryLocked } from './entry-locks.js';

export interface SelectedEntry extends Pick<Entry, 'id' | 'trialId' | 'dogId' | 'handlerId' | 'status'> {
  dogName: string;
  isDogDeleted: boolean;
  trial: Trial;
}

type EntryRow = Omit<SelectedEntry, 'trial'> & { hasRun: boolean };

/** Loads the entries that an organiser's action names, in order of submission. Refuses a foreign or a locked one. */
export async function loadSelectedEntries(
  manager: EntityManager,
  event: Event,
  entryIds: string[],
): Promise<SelectedEntry[]> {
  const trials = await manager.findBy(Trial, { eventId: event.id });
  const trialsById = new Map(trials.map((trial) => [trial.id, trial]));
  const rows = await manager.sql<EntryRow[]>`
    SELECT entries.id, entries.trial_id AS "trialId", entries.dog_id AS "dogId", entries.handler_id AS "handlerId",
           entries.status, dogs.name AS "dogName", dogs.deleted_at IS NOT NULL AS "isDogDeleted",
           runs.id IS NOT NULL AS "hasRun"
    FROM entries
    JOIN dogs ON dogs.id = entries.dog_id
    LEFT JOIN runs ON runs.entry_id = entries.id
    WHERE entries.id = ANY(${entryIds}::uuid[])
    ORDER BY entries.submission_index`;

  if (rows.length !== new Set(entryIds).size || rows.some(({ trialId }) => !trialsById.has(trialId))) {
    throw new ProblemException('NOT_FOUND', `An entry id names no entry of event ${event.id}.`);
  }
  return rows.map((row) => {
    const trial = trialsById.get(row.trialId)!;
    if (isEntryLocked(event, trial, row)) {
      throw new ProblemException('ENTRY_LOCKED', `Entry ${row.id} has a run, a deleted dog or a locked trial.`, {
        params: { dogName: row.dogName },
      });
    }
    return { ...row, trial };
  });
}

interface HandlerSummary {
  userId: string;
  dogNames: string[];
  entryCount: number;
}

/** Summarizes `entries` once per handler, for one notice each. */
export function summarizeByHandler(entries: SelectedEntry[]): HandlerSummary[] {
  return [...groupBy(entries, (entry) => entry.handlerId)].map(([userId, handlerEntries]) => ({
    userId,
    dogNames: [...new Map(handlerEntries.map(({ dogId, dogName }) => [dogId, dogName])).values()],
    entryCount: handlerEntries.length,
  }));
}

export function getTrialIds(entries: Pick<Entry, 'trialId'>[]): string[] {
  return [...new Set(entries.map(({ trialId }) => trialId))];
}
