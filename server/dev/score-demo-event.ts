import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { toLocalDate } from '../src/common/time-zones.js';
import { parseConfiguration } from '../src/configuration/configuration.js';
import { createApplication } from '../src/create-application.js';
import { isEventUpcoming } from '../src/events/event-status.js';
import { Event } from '../src/events/event.entity.js';
import { AccessService } from '../src/memberships/access.service.js';
import { getTrialProgress, type SheetEntry, type TrialSheet } from '../src/results/trial-sheet.js';
import { TrialSheetsService } from '../src/results/trial-sheets.service.js';
import { runEntryPoint } from '../src/run-entry-point.js';
import type { SyncBatch } from '../src/runs/run-sync.schemas.js';
import { RunSyncService } from '../src/runs/run-sync.service.js';
import { readDevEnvironment } from './environment.js';
import { createCourseFigures, createRawRun } from './seed/seed-runs.js';
import { SeededRandom } from './seed/seeded-random.js';

const random = new SeededRandom();

interface NextRun {
  trial: TrialSheet['trial'];
  entry: SheetEntry;
}

async function getDemoEvent(manager: EntityManager): Promise<Event> {
  const events = await manager.findBy(Event, { status: 'running' });
  const event = events.find((candidate) => isEventUpcoming(candidate, new Date()));
  if (!event) throw new Error('No event is running today. Run `npm run dev:reset` to recreate the demo data.');
  return event;
}

/** Returns the next dog of each ring. `sheets` must be in running order. */
function listNextRuns(sheets: TrialSheet[]): NextRun[] {
  const runsByRing = new Map<number, NextRun>();
  for (const sheet of sheets) {
    const { state, runningEntry } = getTrialProgress(sheet, new Date());
    const entry = state === 'ready' ? sheet.entries[0] : runningEntry;
    if (entry && !runsByRing.has(sheet.trial.ring)) runsByRing.set(sheet.trial.ring, { trial: sheet.trial, entry });
  }
  return [...runsByRing.values()];
}

/** Creates the upload of one run, with course figures when the trial has none yet. */
function createBatch({ trial, entry }: NextRun): SyncBatch {
  const upload = { trialId: trial.id, confirmedAt: new Date().toISOString() };
  const newFigures = createCourseFigures(random, trial);
  const rawRun = createRawRun(random, random.nextNumber(0.3, 1), trial.sctSeconds ?? newFigures.sctSeconds);
  return {
    runs: [{ ...upload, ...rawRun, id: randomUUID(), entryId: entry.entryId, isVoid: false }],
    courseFigures: trial.sctSeconds === null ? [{ ...upload, ...newFigures, id: randomUUID() }] : [],
  };
}

// Scores today's demo event through the judge's sync service: one dog per ring every `--interval` seconds.
await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { interval: { type: 'string', default: '10' } } });
  const intervalSeconds = z.coerce.number().nonnegative().parse(values.interval);
  const application = await (await createApplication(parseConfiguration(readDevEnvironment()))).init();
  try {
    const { manager } = application.get(DataSource);
    const event = await getDemoEvent(manager);
    const [judgeId] = await application.get(AccessService).listPermittedUserIds(manager, event.clubId, 'runs:score');
    if (!judgeId) throw new Error(`Club ${event.clubId} has no member with the permission runs:score.`);
    const todayTrials = { eventId: event.id, date: toLocalDate(new Date(), event.timeZone) };
    const loadNextRuns = async (): Promise<NextRun[]> =>
      listNextRuns(await application.get(TrialSheetsService).listSheets(todayTrials));

    console.log(`Scoring "${event.title}". Press Ctrl-C to stop.`);
    for (let nextRuns = await loadNextRuns(); nextRuns.length > 0; nextRuns = await loadNextRuns()) {
      for (const nextRun of nextRuns) {
        const { runs } = await application.get(RunSyncService).syncBatch(judgeId, createBatch(nextRun));
        if (runs[0]?.status !== 'stored') throw new Error(`The run was not stored: ${JSON.stringify(runs)}`);
        console.log(`Ring ${nextRun.trial.ring}: bib ${nextRun.entry.bib}, ${nextRun.entry.dogName}`);
      }
      await setTimeout(intervalSeconds * 1000);
    }
    console.log('Every dog has run.');
  } finally {
    await application.close();
  }
});
