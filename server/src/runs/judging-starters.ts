import type { EntityManager } from 'typeorm';
import type { SheetEntry } from '../results/trial-sheet.js';
import type { JudgingStarter } from './judging.schemas.js';

/**
 * Returns the time of each entry's last counted void, by entry id.
 * It reads whole events, because an entry can move to another trial after its void.
 */
export async function loadVoidTimes(manager: EntityManager, eventIds: string[]): Promise<Map<string, Date>> {
  const rows = await manager.sql<{ entryId: string; confirmedAt: Date }[]>`
    SELECT entry_id AS "entryId", max(confirmed_at) AS "confirmedAt"
    FROM trials JOIN run_confirmations ON run_confirmations.trial_id = trials.id
    WHERE trials.event_id = ANY(${[...new Set(eventIds)]}::uuid[]) AND status = 'counted' AND is_void
    GROUP BY entry_id`;
  return new Map(rows.map(({ entryId, confirmedAt }) => [entryId, confirmedAt]));
}

export function toJudgingStarter(entry: SheetEntry, voidTimes: Map<string, Date>): JudgingStarter {
  const { entryId, bib, dogName, handlerName, faults, refusals, timeSeconds, manualOutcome } = entry;
  return {
    entryId,
    bib,
    dogName,
    handlerName,
    run: entry.hasRun ? { faults, refusals, timeSeconds, manualOutcome } : null,
    confirmedAt: entry.recordedAt ?? voidTimes.get(entryId) ?? null,
  };
}
