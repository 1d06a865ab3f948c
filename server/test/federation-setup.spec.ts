import { describe, expect, it } from 'vitest';
import { Trial } from '../src/events/trial.entity.js';
import type { Federation } from '../src/federations/federation.entity.js';
import { License } from '../src/licenses/license.entity.js';
import { interleaveWithTransaction } from './support/concurrent-transaction.js';
import { createFactories } from './support/factories.js';
import { MODEL_INPUT, RANKING_INPUT } from './support/organisation-inputs.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser, createMember, createFederation, createClub, createEvent, createTrial, createDog, createLicense } =
  createFactories(server);

async function createManagedFederation(federationValues?: Partial<Federation>) {
  const federation = await createFederation(federationValues);
  const client = server.createClient(await createMember(federation, 'officer'));
  const createDogLicense = async (values: Partial<License>) =>
    createLicense(await createDog(await createUser()), federation, values);
  return { federation, client, path: `/federations/${federation.id}`, createDogLicense };
}

it('does not count the license of a deleted dog, which the register omits', async () => {
  const { federation, client, path } = await createManagedFederation();
  const owner = await createUser();
  const dog = await createDog(owner);
  await createLicense(dog, federation);

  await server.createClient(owner).delete(`/dogs/${dog.id}`).expect(204);

  expect((await client.get(`${path}/setup`)).body.approvedLicenseCount).toBe(0);
});

it("keeps a pending license's season when a new time zone starts the next season", async () => {
  server.clock.setTime('2027-12-31T23:30:00Z');
  const { client, path, createDogLicense } = await createManagedFederation();
  const { id } = await createDogLicense({ status: 'pending', season: 2028 });

  await client.patch(path).send({ timeZone: 'Europe/Madrid' }).expect(200);

  expect(await server.manager.findOneBy(License, { id })).toMatchObject({ season: 2028 });
});

describe('regime', () => {
  it.each([
    ['pending', 'informative'],
    ['approved', 'official'],
    ['rejected', 'official'],
  ] as const)('leaves a %s license %s after a change to informative', async (status, expectedRegime) => {
    const { client, path, createDogLicense } = await createManagedFederation();
    const { id } = await createDogLicense({ status });

    await client.patch(path).send({ licenseRegime: 'informative' }).expect(200);

    expect((await server.manager.findOneByOrFail(License, { id })).regime).toBe(expectedRegime);
  });

  it("does not change another federation's pending licenses", async () => {
    const { client, path } = await createManagedFederation();
    const { id } = await (await createManagedFederation()).createDogLicense({ status: 'pending' });

    await client.patch(path).send({ licenseRegime: 'informative' }).expect(200);

    expect((await server.manager.findOneByOrFail(License, { id })).regime).toBe('official');
  });
});

describe('season start', () => {
  it('determines the current season', async () => {
    const { client, path } = await createManagedFederation();

    expect((await client.patch(path).send({ seasonStartMonth: 9 })).body.currentSeason).toBe(2026);
  });

  it.each([
    ['an approved license', { status: 'approved' }],
    ['a revoked license', { status: 'rejected', number: '1' }],
  ] as const)('is locked by %s', async (_name, values) => {
    const { client, path, createDogLicense } = await createManagedFederation();
    await createDogLicense(values);

    expect((await client.patch(path).send({ seasonStartMonth: 9 })).body.code).toBe('SEASON_START_LOCKED');
  });

  it('is not locked by a pending license', async () => {
    const { client, path, createDogLicense } = await createManagedFederation();
    await createDogLicense({ status: 'pending' });

    expect((await client.get(`${path}/setup`)).body.isSeasonStartLocked).toBe(false);
  });

  it.each([
    { previousMonth: 9, seasonStartMonth: 1, seasons: [2026, 2027], expectedSeasons: [2027, 2028] },
    { previousMonth: 1, seasonStartMonth: 9, seasons: [2027, 2028], expectedSeasons: [2026, 2027] },
  ])(
    'keeps pending licenses in the current and next season when it moves to month $seasonStartMonth',
    async ({ previousMonth, seasonStartMonth, seasons, expectedSeasons }) => {
      const { federation, client, path } = await createManagedFederation({ seasonStartMonth: previousMonth });
      const dog = await createDog(await createUser());
      for (const season of seasons) await createLicense(dog, federation, { status: 'pending', season });

      await client.patch(path).send({ seasonStartMonth }).expect(200);

      const licenses = await server.manager.find(License, { where: { dogId: dog.id }, order: { season: 'ASC' } });
      expect(licenses.map((license) => license.season)).toEqual(expectedSeasons);
    },
  );

  it('keeps a ranking definition for the current season', async () => {
    server.clock.setTime('2026-03-01T12:00:00Z');
    const { client, path } = await createManagedFederation();

    await client.patch(path).send({ seasonStartMonth: 9 });

    expect((await client.get(`${path}/ranking-definitions`)).body.items).toMatchObject([
      { season: 2026 },
      { season: 2025 },
    ]);
  });
});

describe('competition models', () => {
  async function createUsedModel(startListPublished: boolean) {
    const { federation, client, path } = await createManagedFederation();
    const trial = await createTrial(await createEvent(await createClub(federation)), { startListPublished });
    const listModels = async () => (await client.get(`${path}/competition-models`)).body.items;
    return { client, trial, modelPath: `/competition-models/${trial.modelId}`, listModels };
  }

  it('saves new values while no start list is published', async () => {
    const { client, modelPath, listModels } = await createUsedModel(false);

    await client.put(modelPath).send({ ...MODEL_INPUT, timeFaultPerSecond: 0.29 });

    expect(await listModels()).toMatchObject([{ timeFaultPerSecond: 0.29, isInUse: true, isLocked: false }]);
  });

  it('refuses new values once a start list is published', async () => {
    const { client, modelPath } = await createUsedModel(true);

    const { body } = await client.put(modelPath).send({ ...MODEL_INPUT, maxRefusals: 4 });

    expect(body.code).toBe('COMPETITION_MODEL_LOCKED');
  });

  it('refuses new values while a start list is being published', async () => {
    const { client, trial, modelPath } = await createUsedModel(false);

    const { body } = await interleaveWithTransaction(server, {
      firstWrite: (manager) => manager.update(Trial, trial.id, { startListPublished: true }),
      sendRequest: () => client.put(modelPath).send({ ...MODEL_INPUT, maxRefusals: 4 }),
    });

    expect(body.code).toBe('COMPETITION_MODEL_LOCKED');
  });

  it('renames a locked model', async () => {
    const { client, modelPath, listModels } = await createUsedModel(true);

    await client.put(modelPath).send({ ...MODEL_INPUT, name: 'Until 2027' });

    expect(await listModels()).toMatchObject([{ name: 'Until 2027', isLocked: true }]);
  });

  it('refuses points with three decimals', async () => {
    const { client, path } = await createManagedFederation();

    const { body } = await client.post(`${path}/competition-models`).send({ ...MODEL_INPUT, faultPoints: 1.005 });

    expect(body.errors).toMatchObject([{ field: 'faultPoints', code: 'FIELD_INVALID' }]);
  });

  it('refuses to delete a model that a trial uses', async () => {
    const { client, modelPath } = await createUsedModel(false);

    expect((await client.delete(modelPath)).body.code).toBe('COMPETITION_MODEL_IN_USE');
  });

  it('keeps one model when all are deleted at once', async () => {
    const { client, path } = await createManagedFederation();
    await client.post(`${path}/competition-models`).send(MODEL_INPUT);
    const models: { id: string }[] = (await client.get(`${path}/competition-models`)).body.items;

    const responses = await Promise.all(models.map(({ id }) => client.delete(`/competition-models/${id}`)));

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['LAST_COMPETITION_MODEL']);
  });
});

describe('ranking definitions', () => {
  it('lets a season inherit the latest earlier definition', async () => {
    const { client, path } = await createManagedFederation();

    await client.put(`${path}/ranking-definitions/2027`).send(RANKING_INPUT);

    expect((await client.get(`${path}/ranking-definitions`)).body.items).toMatchObject([
      { season: 2028, inheritedFromSeason: 2027, definition: RANKING_INPUT },
      { season: 2027, inheritedFromSeason: null, definition: RANKING_INPUT },
      { season: 2026, inheritedFromSeason: null, definition: { pointsByRank: [10, 8, 6, 1, 1, 1, 1, 1, 1, 1] } },
    ]);
  });

  it("inherits again when a season's own definition is deleted", async () => {
    const { client, path } = await createManagedFederation();
    await client.put(`${path}/ranking-definitions/2027`).send(RANKING_INPUT);

    await client.delete(`${path}/ranking-definitions/2027`);

    const { body } = await client.get(`${path}/ranking-definitions`);
    expect(body.items[1]).toMatchObject({ season: 2027, inheritedFromSeason: 2026 });
  });

  it('refuses to delete the first definition', async () => {
    const { client, path } = await createManagedFederation();

    expect((await client.delete(`${path}/ranking-definitions/2026`)).body.code).toBe('FIRST_RANKING_DEFINITION');
  });

  it.each([2025, 2029])('refuses season %i, which is outside the listed seasons', async (season) => {
    const { client, path } = await createManagedFederation();

    const { body } = await client.put(`${path}/ranking-definitions/${season}`).send(RANKING_INPUT);

    expect(body.code).toBe('RANKING_SEASON_OUT_OF_RANGE');
  });
});
