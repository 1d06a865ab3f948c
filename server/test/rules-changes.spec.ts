import { beforeEach, describe, expect, it } from 'vitest';
import { Trial } from '../src/events/trial.entity.js';
import { CompetitionModel } from '../src/federations/competition-model.entity.js';
import { Federation } from '../src/federations/federation.entity.js';
import { RankingDefinition } from '../src/federations/ranking-definition.entity.js';
import { createResultsFixture, type ResultsFixture } from './support/results-fixture.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let fixture: ResultsFixture;
let trial: Trial;

/** The only dog wins with 2 points of time faults: Excellent, and 25 ranking points under the definition of 2027. */
beforeEach(async () => {
  fixture = await createResultsFixture(server);
  await server.manager.insert(RankingDefinition, { ...getDefinitionKey(), pointsByRank: [25] });
  trial = await fixture.createScoredTrial({ A: { timeSeconds: 42 } }, { resultsPublished: true });
});

function getDefinitionKey() {
  return { federationId: fixture.federation.id, season: 2027 };
}

describe.each([
  {
    change: 'an updated ranking definition',
    applyChange: () => server.manager.update(RankingDefinition, getDefinitionKey(), { pointsByRank: [30] }),
    season: 2027,
    points: 30,
  },
  {
    change: 'a deleted ranking definition',
    applyChange: () => server.manager.delete(RankingDefinition, getDefinitionKey()),
    season: 2027,
    points: 10,
  },
  {
    change: 'a later season start',
    applyChange: () => server.manager.update(Federation, fixture.federation.id, { seasonStartMonth: 9 }),
    season: 2026,
    points: 10,
  },
  {
    change: 'an updated competition model',
    applyChange: () => server.manager.update(CompetitionModel, trial.modelId, { timeFaultPerSecond: 5 }),
    season: 2027,
    points: 0,
  },
])('$change', ({ applyChange, season, points }) => {
  it('locks no trial', async () => {
    await server.manager.transaction(async (manager) => {
      await manager.sql`SELECT FROM trials FOR UPDATE`;

      await expect(applyChange()).resolves.toMatchObject({ affected: 1 });
    });
  });

  it('invalidates the ETag and the cached body of the results poll', async () => {
    const path = `/trials/${trial.id}/results`;
    const { headers } = await fixture.visitorClient.get(path).expect(200);

    await applyChange();

    const { body } = await fixture.visitorClient.get(path).set('If-None-Match', headers.etag!);
    expect(body.items).toMatchObject([{ points }]);
  });

  it("shows in the handler's event day", async () => {
    const getEventDay = () => fixture.handlerClient.get(`/events/${trial.eventId}/day`).expect(200);
    await getEventDay();

    await applyChange();

    expect((await getEventDay()).body.ownRuns).toMatchObject([{ result: { points } }]);
  });

  it("shows in the dog's history", async () => {
    const getHistory = () => fixture.handlerClient.get(`/dogs/${fixture.dogs.A!.id}/history`).expect(200);
    await getHistory();

    await applyChange();

    expect((await getHistory()).body.items).toMatchObject([{ result: { points } }]);
  });

  it("shows in the event's export", async () => {
    const getExport = () => fixture.staffClient.get(`/events/${trial.eventId}/results/export?language=en`).expect(200);
    const { body: previousExport } = await getExport();

    await applyChange();

    expect((await getExport()).body).not.toEqual(previousExport);
  });

  it('shows in the ranking', async () => {
    const path = `/federations/${fixture.federation.id}/ranking`;
    const getRanking = () => fixture.visitorClient.get(path).query({ season, level: 1, sizeCategory: 'M' }).expect(200);
    await getRanking();

    await applyChange();

    expect((await getRanking()).body.items).toMatchObject(points > 0 ? [{ points }] : []);
  });
});

it("keeps the ETag through a change of the federation's profile", async () => {
  const path = `/trials/${trial.id}/results`;
  const { headers } = await fixture.visitorClient.get(path).expect(200);

  await server.manager.update(Federation, fixture.federation.id, { contact: 'office@salto.example' });

  expect((await fixture.visitorClient.get(path).set('If-None-Match', headers.etag!)).status).toBe(304);
});

it('keeps a run without a time eliminated when its trial takes a model that allows more refusals', async () => {
  const { factories, federation, createScoredTrial, staffClient } = fixture;
  const { id } = await createScoredTrial({ A: { refusals: 3, timeSeconds: null } }, { discipline: 'jumping' });
  const model = { federationId: federation.id, name: 'Beginners', maxRefusals: 4, createdAt: server.clock.now() };

  await server.manager.update(Trial, id, { modelId: (await factories.insertRecord(CompetitionModel, model)).id });

  expect((await staffClient.get(`/trials/${id}/results`)).body.items).toMatchObject([
    { outcome: 'eliminated', eliminationReason: 'refusals', totalFaults: null, qualification: null },
  ]);
});
