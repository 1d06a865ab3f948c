import { beforeEach, expect, it } from 'vitest';
import { Entry } from '../src/entries/entry.entity.js';
import { Event } from '../src/events/event.entity.js';
import { Trial } from '../src/events/trial.entity.js';
import { createResultsFixture, type ResultsFixture } from './support/results-fixture.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let fixture: ResultsFixture;

beforeEach(async () => {
  fixture = await createResultsFixture(server);
});

it('hides provisional results from a visitor, also when they are cached', async () => {
  const trial = await fixture.createScoredTrial({ A: {} });
  const { headers } = await fixture.handlerClient.get(`/trials/${trial.id}/results`).expect(200);

  const { body } = await fixture.visitorClient.get(`/trials/${trial.id}/results`).set('If-None-Match', headers.etag!);

  expect(body).toMatchObject({ status: 403, code: 'RESULTS_HIDDEN' });
});

it('shows published results to a visitor', async () => {
  const trial = await fixture.createScoredTrial({ A: {} }, { resultsPublished: true });

  const { body } = await fixture.visitorClient.get(`/trials/${trial.id}/results`);

  expect(body.items).toMatchObject([{ dogName: 'A', rank: 1 }]);
});

it.each([
  ['accepted', 200],
  ['submitted', 403],
] as const)('answers a handler whose entry in another trial is %s with %i', async (status, expectedStatus) => {
  const trial = await fixture.createScoredTrial({ A: {} });
  const user = await fixture.factories.createUser();
  const otherTrial = await fixture.factories.createTrial(fixture.event, { level: 2 });
  await fixture.factories.createEntry(otherTrial, await fixture.factories.createDog(user), { status });

  const response = await server.createClient(user).get(`/trials/${trial.id}/results`);

  expect(response.status).toBe(expectedStatus);
});

it('stops showing provisional results once the entry is rejected', async () => {
  const trial = await fixture.createScoredTrial({ A: null });
  await fixture.handlerClient.get(`/trials/${trial.id}/results`).expect(200);

  await server.manager.update(Entry, trial.entries.A!.id, { status: 'rejected' });

  expect((await fixture.handlerClient.get(`/trials/${trial.id}/results`)).status).toBe(403);
});

it('reveals no score in the start list', async () => {
  const trial = await fixture.createScoredTrial({ A: { faults: 2 } });

  const { body } = await server.createClient(await fixture.factories.createUser()).get(`/trials/${trial.id}/startlist`);

  expect(Object.keys(body.items[0]).sort()).toEqual([
    'bib',
    'breed',
    'dogId',
    'dogName',
    'entryId',
    'handlerName',
    'hasRun',
    'order',
  ]);
});

it('hides a start list that is not published', async () => {
  const trial = await fixture.createScoredTrial({ A: null });
  await server.manager.update(Trial, trial.id, { startListPublished: false });

  const { body } = await fixture.handlerClient.get(`/trials/${trial.id}/startlist`);

  expect(body.code).toBe('START_LIST_HIDDEN');
});

it("hides the order of an unpublished start list in the handler's own runs", async () => {
  const trial = await fixture.createScoredTrial({ A: null });
  await server.manager.update(Trial, trial.id, { startListPublished: false });

  const { body } = await fixture.handlerClient.get(`/events/${fixture.event.id}/day`);

  expect(body.ownRuns).toMatchObject([{ order: null, dogsBeforeCount: null }]);
});

it('hides the combined result from a visitor while one of its trials is unpublished', async () => {
  const agility = await fixture.createScoredTrial({ A: {} }, { resultsPublished: true });
  await fixture.createScoredTrial({ A: {} }, { discipline: 'jumping' });

  const { body } = await fixture.visitorClient.get(`/trials/${agility.id}/combined-results`);

  expect(body.code).toBe('RESULTS_HIDDEN');
});

it('hides the running dog from a visitor', async () => {
  await fixture.createScoredTrial({ A: {}, B: null });

  const { body } = await fixture.visitorClient.get(`/events/${fixture.event.id}/day`);

  expect(body.trials).toMatchObject([{ state: 'live', runningDog: null }]);
});

it('hides a draft from a visitor', async () => {
  const trial = await fixture.factories.createTrial(fixture.event);
  await server.manager.update(Event, fixture.event.id, { status: 'draft' });

  const overview = await fixture.visitorClient.get(`/trials/${trial.id}/overview`);
  const eventDay = await fixture.visitorClient.get(`/events/${fixture.event.id}/day`);

  expect([overview.status, eventDay.status]).toEqual([404, 404]);
});
