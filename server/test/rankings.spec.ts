import { beforeEach, expect, it } from 'vitest';
import { Event } from '../src/events/event.entity.js';
import { Federation } from '../src/federations/federation.entity.js';
import { RankingDefinition } from '../src/federations/ranking-definition.entity.js';
import { Run } from '../src/runs/run.entity.js';
import { createResultsFixture, type ResultsFixture } from './support/results-fixture.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let fixture: ResultsFixture;

beforeEach(async () => {
  fixture = await createResultsFixture(server);
});

const RANKING_CLASS = { season: 2027, level: 1, sizeCategory: 'M' };
const PUBLISHED = { resultsPublished: true };
const A_BEFORE_B = { A: { timeSeconds: 35 }, B: { timeSeconds: 36 } };
const B_BEFORE_A = { A: { timeSeconds: 36 }, B: { timeSeconds: 35 } };

async function getRanking(query: object = {}) {
  const path = `/federations/${fixture.federation.id}/ranking`;
  return (
    await fixture.visitorClient
      .get(path)
      .query({ ...RANKING_CLASS, ...query })
      .expect(200)
  ).body;
}

function limitBestResults(bestResultCount: number) {
  return server.manager.update(RankingDefinition, { federationId: fixture.federation.id }, { bestResultCount });
}

it("sums each dog's points over the season", async () => {
  await fixture.createScoredTrial(A_BEFORE_B, PUBLISHED);
  await fixture.createScoredTrial({ B: {} }, PUBLISHED);

  expect((await getRanking()).items).toMatchObject([
    { dogName: 'B', handlerName: 'Inês Carvalho', rank: 1, points: 18, countedResultCount: 2 },
    { dogName: 'A', rank: 2, points: 10 },
  ]);
});

it('shares a rank between equal sums', async () => {
  await fixture.createScoredTrial({ ...A_BEFORE_B, C: {} }, PUBLISHED);
  await fixture.createScoredTrial(B_BEFORE_A, PUBLISHED);

  expect((await getRanking()).items).toMatchObject([{ rank: 1 }, { rank: 1 }, { rank: 3 }]);
});

it.each([
  ['an unpublished trial', {}],
  ['another level', { ...PUBLISHED, level: 2 }],
  ['another size', { ...PUBLISHED, sizeCategory: 'L' }],
  ['another season', { ...PUBLISHED, date: '2026-12-31' }],
] as const)('leaves out %s', async (_description, trialValues) => {
  await fixture.createScoredTrial(A_BEFORE_B, trialValues);

  expect((await getRanking()).items).toEqual([]);
});

it('drops the points of an event whose sanction is revoked', async () => {
  await fixture.createScoredTrial(A_BEFORE_B, PUBLISHED);
  expect((await getRanking()).dogCount).toBe(2);

  await server.manager.update(Event, fixture.event.id, { sanctionRevocationReason: 'Unsafe ring' });

  expect((await getRanking()).dogCount).toBe(0);
});

it('keeps the published points of a cancelled event', async () => {
  await fixture.createScoredTrial(A_BEFORE_B, PUBLISHED);
  await server.manager.update(Event, fixture.event.id, { status: 'cancelled' });

  expect((await getRanking()).dogCount).toBe(2);
});

it('follows an amended run', async () => {
  const trial = await fixture.createScoredTrial(A_BEFORE_B, PUBLISHED);
  await getRanking();

  await server.manager.update(Run, { entryId: trial.entries.A!.id }, { faults: 2 });

  expect((await getRanking()).items).toMatchObject([{ dogName: 'B', points: 10 }]);
});

it('follows a new limit on the counted results', async () => {
  await fixture.createScoredTrial({ A: {} }, PUBLISHED);
  await fixture.createScoredTrial({ A: {} }, PUBLISHED);
  await getRanking();

  await limitBestResults(1);

  expect((await getRanking()).items).toMatchObject([{ points: 10, countedResultCount: 1 }]);
});

it("marks which of a dog's results count", async () => {
  await fixture.createScoredTrial(B_BEFORE_A, PUBLISHED);
  await fixture.createScoredTrial(A_BEFORE_B, PUBLISHED);
  await limitBestResults(1);

  const { body } = await fixture.visitorClient
    .get(`/federations/${fixture.federation.id}/ranking/dogs/${fixture.dogs.A!.id}`)
    .query(RANKING_CLASS);

  expect(body.items).toMatchObject([
    { eventTitle: 'Open do Douro', rank: 1, points: 10, isCounted: true },
    { rank: 2, points: 8, isCounted: false },
  ]);
});

it('continues a page inside a tie', async () => {
  await fixture.createScoredTrial({ A: {}, B: {}, C: {} }, PUBLISHED);

  const firstPage = await getRanking({ limit: 2 });
  const secondPage = await getRanking({ limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map((item): string => item.dogName).sort()).toEqual(['A', 'B', 'C']);
});

it("lists the rankings under the federation's seasons", async () => {
  await server.manager.update(Federation, fixture.federation.id, { seasonStartMonth: 9 });
  await fixture.createScoredTrial({ A: {} }, PUBLISHED);
  await fixture.createScoredTrial({ A: {} }, { ...PUBLISHED, date: '2026-10-10' });

  const { body } = await fixture.visitorClient.get(`/federations/${fixture.federation.id}/ranking-classes`);

  expect(body.items).toEqual([{ season: 2026, level: 1, sizeCategory: 'M' }]);
});

it("pages a dog's published results, latest first", async () => {
  await fixture.createScoredTrial(B_BEFORE_A, { ...PUBLISHED, date: '2027-02-01' });
  await fixture.createScoredTrial(A_BEFORE_B, PUBLISHED);
  await fixture.createScoredTrial(A_BEFORE_B);
  const path = `/dogs/${fixture.dogs.A!.id}/history`;

  const { body: firstPage } = await fixture.handlerClient.get(path).query({ limit: 1 });
  const { body: secondPage } = await fixture.handlerClient.get(path).query({ limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ trial: { date: '2027-03-01' }, result: { rank: 1, points: 10 } }]);
  expect(secondPage).toMatchObject({ items: [{ result: { rank: 2, speedMetresPerSecond: 5 } }], nextCursor: null });
});

it("counts a dog's clean runs among the runs that it started", async () => {
  for (const run of [{}, { faults: 1 }, { manualOutcome: 'eliminated' }, { manualOutcome: 'dns' }] as const) {
    await fixture.createScoredTrial({ A: run }, PUBLISHED);
  }

  const { body } = await fixture.handlerClient.get(`/dogs/${fixture.dogs.A!.id}/statistics`);

  expect(body).toMatchObject({ runCount: 3, cleanRunCount: 1 });
});

it("gives a dog's position in the current season only", async () => {
  await fixture.createScoredTrial(A_BEFORE_B, PUBLISHED);
  await fixture.createScoredTrial(B_BEFORE_A, { ...PUBLISHED, level: 2, date: '2026-06-01' });

  const { body } = await fixture.handlerClient.get(`/dogs/${fixture.dogs.B!.id}/statistics`);

  expect(body.rankingPositions).toMatchObject([{ ...RANKING_CLASS, federationShortName: 'FA', rank: 2, points: 8 }]);
});
