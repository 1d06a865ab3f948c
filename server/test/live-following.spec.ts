import { addSeconds } from 'date-fns';
import { beforeEach, expect, it } from 'vitest';
import { Dog } from '../src/dogs/dog.entity.js';
import { Participant } from '../src/entries/participant.entity.js';
import { Event } from '../src/events/event.entity.js';
import { Trial } from '../src/events/trial.entity.js';
import { CompetitionModel } from '../src/federations/competition-model.entity.js';
import { RankingDefinition } from '../src/federations/ranking-definition.entity.js';
import { OwnRunsService } from '../src/results/own-runs.service.js';
import { Run } from '../src/runs/run.entity.js';
import { User } from '../src/users/user.entity.js';
import { TEST_START_TIME } from './support/test-clock.js';
import { createResultsFixture, type ResultsFixture } from './support/results-fixture.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let fixture: ResultsFixture;

beforeEach(async () => {
  fixture = await createResultsFixture(server);
});

function pollRoute(trial: Trial, routeName: 'startlist' | 'results', etag = '') {
  return fixture.handlerClient.get(`/trials/${trial.id}/${routeName}`).set('If-None-Match', etag);
}

it('shows C running after A is eliminated and B does not start', async () => {
  const trial = await fixture.createScoredTrial({ A: null, B: null, C: null });
  const { headers } = await pollRoute(trial, 'startlist');
  await fixture.factories.createRun(trial.entries.A!, { manualOutcome: 'eliminated', timeSeconds: null });
  await fixture.factories.createRun(trial.entries.B!, { manualOutcome: 'dns', timeSeconds: null });

  const { body } = await pollRoute(trial, 'startlist', headers.etag);

  expect(body).toMatchObject({ state: 'live', runningEntryId: trial.entries.C!.id, runCount: 2 });
});

it("shows the judge's open dog as running for two minutes, without a further write", async () => {
  const trial = await fixture.createScoredTrial({ A: {}, B: null, C: null });
  await server.manager.update(Trial, trial.id, { openEntryId: trial.entries.C!.id, openEntrySetAt: TEST_START_TIME });
  const firstPoll = await pollRoute(trial, 'startlist');

  server.clock.setTime(addSeconds(TEST_START_TIME, 120));
  const secondPoll = await pollRoute(trial, 'startlist', firstPoll.headers.etag);

  expect(firstPoll.body.runningEntryId).toBe(trial.entries.C!.id);
  expect(secondPoll.body.runningEntryId).toBe(trial.entries.B!.id);
});

it('answers an unchanged poll with 304', async () => {
  const trial = await fixture.createScoredTrial({ A: {} });
  const { headers } = await pollRoute(trial, 'results');

  const response = await pollRoute(trial, 'results', headers.etag);

  expect(response).toMatchObject({ status: 304, headers: { 'cache-control': 'private, no-cache' } });
});

it('serves plain JSON to a client that accepts no compression', async () => {
  const trial = await fixture.createScoredTrial({ A: {} });

  const { headers, body } = await pollRoute(trial, 'results').set('Accept-Encoding', 'identity');

  expect([headers['content-encoding'], body.runCount]).toEqual([undefined, 1]);
});

it.each<[string, (trial: Trial) => Promise<unknown>, object[]]>([
  ['a corrected run', ({ id }) => server.manager.update(Run, { trialId: id }, { faults: 2 }), [{ totalFaults: 10 }]],
  ['a voided run', ({ id }) => server.manager.delete(Run, { trialId: id }), []],
  ['a renamed dog', () => server.manager.update(Dog, fixture.dogs.A!.id, { name: 'Kira' }), [{ dogName: 'Kira' }]],
  [
    'a renamed handler',
    () => server.manager.update(User, fixture.handler.id, { name: 'Rui' }),
    [{ handlerName: 'Rui' }],
  ],
  [
    'another handler for the dog',
    ({ eventId }) => server.manager.update(Participant, { eventId }, { handlerName: 'Eva' }),
    [{ handlerName: 'Eva' }],
  ],
  [
    'a deleted account',
    () => server.manager.update(User, fixture.handler.id, { deletedAt: TEST_START_TIME }),
    [{ handlerName: null }],
  ],
  [
    'an edited competition model',
    ({ modelId }) => server.manager.update(CompetitionModel, modelId, { faultPoints: 2 }),
    [{ totalFaults: 2 }],
  ],
  [
    'a new ranking definition',
    () =>
      server.manager.insert(RankingDefinition, {
        federationId: fixture.federation.id,
        season: 2027,
        pointsByRank: [25],
      }),
    [{ points: 25 }],
  ],
  [
    'a revoked sanction',
    ({ eventId }) => server.manager.update(Event, eventId, { sanctionRevocationReason: 'Unsafe ring' }),
    [{ points: null }],
  ],
])('shows %s in the next poll', async (_description, applyChange, expectedItems) => {
  const trial = await fixture.createScoredTrial({ A: { faults: 1 } });
  const path = `/trials/${trial.id}/results`;
  const { headers } = await fixture.staffClient.get(path);

  await applyChange(trial);

  const { body } = await fixture.staffClient.get(path).set('If-None-Match', headers.etag!);
  expect(body.items).toMatchObject(expectedItems);
});

it('shows a reordered start list in the next poll', async () => {
  const trial = await fixture.createScoredTrial({ A: null, B: null });
  const { headers } = await pollRoute(trial, 'startlist');

  await server.manager.sql`UPDATE start_positions SET "order" = 3 - "order" WHERE trial_id = ${trial.id}`;

  const { body } = await pollRoute(trial, 'startlist', headers.etag);
  expect(body.items).toMatchObject([{ dogName: 'B' }, { dogName: 'A' }]);
});

it('shows a cancelled event in the next poll', async () => {
  const trial = await fixture.createScoredTrial({ A: {}, B: null });
  const { headers } = await pollRoute(trial, 'startlist');

  await server.manager.update(Event, fixture.event.id, { status: 'cancelled' });

  const { body } = await pollRoute(trial, 'startlist', headers.etag);
  expect(body).toMatchObject({ state: 'cancelled', runningEntryId: null });
});

it('keeps the revision through a change that the polled routes do not show', async () => {
  const trial = await fixture.createScoredTrial({ A: {} });
  const { headers } = await pollRoute(trial, 'results');

  await server.manager.update(User, fixture.handler.id, { theme: 'dark' });

  expect((await pollRoute(trial, 'results', headers.etag)).status).toBe(304);
});

it("counts the dogs before a handler's dog and estimates the wait from the pace", async () => {
  const createRunAt = (seconds: number) => ({ recordedAt: addSeconds(TEST_START_TIME, seconds) });
  await fixture.createScoredTrial({
    A: createRunAt(-180),
    B: createRunAt(-90),
    C: createRunAt(0),
    D: null,
    E: null,
    F: null,
  });

  const { body } = await fixture.handlerClient.get(`/events/${fixture.event.id}/day`);

  expect(body.ownRuns.slice(0, 3)).toMatchObject([
    { dogName: 'D', isRunning: true, dogsBeforeCount: 0, waitMinutes: null },
    { dogName: 'E', dogsBeforeCount: 1, waitMinutes: 2 },
    { dogName: 'F', dogsBeforeCount: 2, waitMinutes: 3 },
  ]);
});

it("lists each ring's trials in order, with their progress", async () => {
  await fixture.createScoredTrial({ A: null }, { ring: 2 });
  await fixture.createScoredTrial({ A: {}, B: null }, { ring: 1, sequenceIndex: 1 });
  await fixture.createScoredTrial({ A: {} }, { ring: 1, sequenceIndex: 0 });

  const { body } = await fixture.handlerClient.get(`/events/${fixture.event.id}/day`);

  expect(body.trials).toMatchObject([
    { ring: 1, state: 'complete' },
    { ring: 1, state: 'live', runCount: 1, entryCount: 2, runningDog: { dogName: 'B' } },
    { ring: 2, state: 'ready' },
  ]);
});

it('lists the next runs with the live trial first, without scored or past ones', async () => {
  await fixture.createScoredTrial({ Past: null }, { date: '2027-02-28' });
  await fixture.createScoredTrial({ Waiting: null }, { ring: 1 });
  await fixture.createScoredTrial({ Scored: {}, Running: null }, { ring: 2 });

  const runs = await server.application.get(OwnRunsService).listNextRuns(fixture.handler.id, 5);

  expect(runs.map((run) => run.dogName)).toEqual(['Running', 'Waiting']);
});
