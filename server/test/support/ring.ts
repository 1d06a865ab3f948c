import { randomUUID } from 'node:crypto';
import type { Entry } from '../../src/entries/entry.entity.js';
import type { Trial } from '../../src/events/trial.entity.js';
import type { RunLog } from '../../src/runs/run-review.schemas.js';
import type { CourseFiguresUpload, RunUpload, SyncReceipt } from '../../src/runs/run-sync.schemas.js';
import { Run } from '../../src/runs/run.entity.js';
import { createFactories } from './factories.js';
import { TEST_START_TIME } from './test-clock.js';
import type { TestServer } from './test-server.js';

/** Returns the time `minuteCount` minutes before the test clock's start time. */
export function getMinutesAgo(minuteCount: number) {
  return new Date(TEST_START_TIME.getTime() - minuteCount * 60_000).toISOString();
}

export function createRunUpload(entry: Entry, values: Partial<RunUpload> = {}): RunUpload {
  return {
    id: randomUUID(),
    trialId: entry.trialId,
    entryId: entry.id,
    confirmedAt: getMinutesAgo(1),
    isVoid: false,
    faults: 0,
    refusals: 0,
    timeSeconds: 38,
    manualOutcome: null,
    ...values,
  };
}

export function createFiguresUpload(trial: Trial, values: Partial<CourseFiguresUpload> = {}): CourseFiguresUpload {
  const figures = { courseLengthM: 180, sctSeconds: 45, mctSeconds: 80 };
  return { id: randomUUID(), trialId: trial.id, confirmedAt: getMinutesAgo(1), ...figures, ...values };
}

/** Creates a trial that runs today, with SCT 40, MCT 72 and a published start list of `entryCount` dogs. */
export async function createRing(server: TestServer, entryCount = 2) {
  const factories = createFactories(server);
  const club = await factories.createClub(await factories.createFederation());
  const event = await factories.createEvent(club, {
    startDate: '2027-03-01',
    endDate: '2027-03-01',
    entryClose: new Date('2027-02-20T00:00:00Z'),
  });
  const trial = await factories.createTrial(event, { sctSeconds: 40, mctSeconds: 72 });
  const handler = await factories.createUser();
  const entries: Entry[] = [];
  for (let index = 0; index < entryCount; index++) {
    entries.push(await factories.createEntry(trial, await factories.createDog(handler, { name: `Dog ${index + 1}` })));
  }
  await factories.createStartList(trial, entries);
  const judge = await factories.createMember(club, 'judge');
  const admin = await factories.createMember(club, 'admin');
  const staff = await factories.createMember(club, 'staff');

  async function postBatch(batch: object, user: { token: string }): Promise<SyncReceipt> {
    return (await server.createClient(user).post('/runs/sync').send(batch).expect(200)).body;
  }

  return {
    club,
    event,
    trial,
    handler,
    entries,
    entry: entries[0]!,
    judge,
    admin,
    staff,
    syncRuns: async (runs: RunUpload[], user: { token: string } = judge) => (await postBatch({ runs }, user)).runs,
    syncFigures: async (courseFigures: CourseFiguresUpload[], user: { token: string } = judge) =>
      (await postBatch({ runs: [], courseFigures }, user)).courseFigures,
    listRuns: () => server.manager.find(Run, { where: { trialId: trial.id }, order: { entryId: 'ASC' } }),
    getRunLog: async (): Promise<RunLog> =>
      (await server.createClient(admin).get(`/trials/${trial.id}/run-log`).expect(200)).body,
  };
}
