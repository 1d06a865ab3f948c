import { describe, expect, it } from 'vitest';
import { Club } from '../src/clubs/club.entity.js';
import { Dog } from '../src/dogs/dog.entity.js';
import { CompetitionModel } from '../src/federations/competition-model.entity.js';
import { interleaveWithTransaction } from './support/concurrent-transaction.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

interface EditableRecord {
  read: () => Promise<object>;
  update: (body: object) => PromiseLike<{ ok: boolean; body: { code?: string } }>;
}

async function createOfficer() {
  const federation = await factories.createFederation();
  const client = server.createClient(await factories.createMember(federation, 'officer'));
  return { federation, client, path: `/federations/${federation.id}` };
}

async function createOwner() {
  const owner = await factories.createUser();
  return { dog: await factories.createDog(owner), client: server.createClient(owner) };
}

async function createEditableClub() {
  const club = await factories.createClub(await factories.createFederation());
  const client = server.createClient(await factories.createMember(club, 'admin'));
  return {
    id: club.id,
    read: async () => (await client.get(`/clubs/${club.id}/workspace`)).body,
    update: (body: object) => client.put(`/clubs/${club.id}`).send(body),
  };
}

async function createEditableFederation(): Promise<EditableRecord> {
  const { client, path } = await createOfficer();
  return {
    read: async () => (await client.get(`${path}/setup`)).body,
    update: (body) => client.patch(path).send(body),
  };
}

async function createEditableModel() {
  const { client, path } = await createOfficer();
  const read = async () => (await client.get(`${path}/competition-models`)).body.items[0];
  const { id } = await read();
  return { id, read, update: (body: object) => client.put(`/competition-models/${id}`).send(body) };
}

/** The next season, which inherits its definition until the first update. */
async function createEditableRankingDefinition(): Promise<EditableRecord> {
  const { client, path } = await createOfficer();
  return {
    read: async () => (await client.get(`${path}/ranking-definitions`)).body.items[0].definition,
    update: (body) => client.put(`${path}/ranking-definitions/2028`).send(body),
  };
}

async function createEditableLicense(): Promise<EditableRecord> {
  const { federation, client, path } = await createOfficer();
  const { id } = await factories.createLicense((await createOwner()).dog, federation, { number: '0001', level: 1 });
  return {
    read: async () => (await client.get(`${path}/licenses`)).body.items[0],
    update: (body) => client.patch(`/licenses/${id}`).send(body),
  };
}

async function createEditableDog() {
  const { dog, client } = await createOwner();
  return {
    id: dog.id,
    read: async () => (await client.get(`/dogs/${dog.id}`)).body,
    update: (body: object) => client.patch(`/dogs/${dog.id}`).send(body),
  };
}

async function createEditableHealthRecord(): Promise<EditableRecord> {
  const { dog, client } = await createOwner();
  const { id } = await factories.createVaccination(dog);
  return {
    read: async () => (await client.get(`/dogs/${dog.id}/health-records`)).body.items[0],
    update: (body) => client.put(`/health-records/${id}`).send(body),
  };
}

describe.each<[string, () => Promise<EditableRecord>, object, object]>([
  ['club', createEditableClub, { name: 'Clube do Minho' }, { contact: '220 000 000' }],
  ['federation', createEditableFederation, { shortName: 'FPA' }, { contact: '220 000 000' }],
  ['competition model', createEditableModel, { faultPoints: 2.5 }, { name: 'Cup' }],
  ['ranking definition', createEditableRankingDefinition, { pointsByRank: [20, 15] }, { cleanRunBonus: 2 }],
  ['license', createEditableLicense, { level: 2 }, { number: '0002' }],
  ['dog', createEditableDog, { heightCm: 41.5 }, { name: 'Kira' }],
  ['health record', createEditableHealthRecord, { notes: 'Rabies' }, { type: 'other' }],
])('%s', (_name, createRecord, firstChange, secondChange) => {
  async function saveFirstChange() {
    const record = await createRecord();
    const base = await record.read();
    await record.update({ ...base, ...firstChange, base });
    return { ...record, base };
  }

  it('refuses an update that would undo a change made after its base', async () => {
    const { base, update } = await saveFirstChange();

    expect((await update({ ...base, ...secondChange, base })).body.code).toBe('BASE_VALUES_STALE');
  });

  it('keeps both changes when the second is based on the first', async () => {
    const { read, update } = await saveFirstChange();
    const base = await read();

    await update({ ...base, ...secondChange, base });

    expect(await read()).toMatchObject({ ...firstChange, ...secondChange });
  });

  it('accepts a repeated update', async () => {
    const { base, update } = await saveFirstChange();

    expect((await update({ ...base, ...firstChange, base })).ok).toBe(true);
  });
});

it('compares the base with a change that commits during the request', async () => {
  const { id, read, update } = await createEditableClub();
  const base = await read();

  const { body } = await interleaveWithTransaction(server, {
    firstWrite: (manager) => manager.update(Club, id, { name: 'Clube do Minho' }),
    sendRequest: () => update({ ...base, contact: '220 000 000', base }),
  });

  expect(body.code).toBe('BASE_VALUES_STALE');
});

it('accepts an update that omits the field that changed after its base', async () => {
  const { id, read, update } = await createEditableDog();
  const base = await read();
  await server.manager.update(Dog, id, { sizeCategory: 'S' });

  expect((await update({ name: 'Kira', base })).body).toMatchObject({ name: 'Kira', sizeCategory: 'S' });
});

it('accepts the base of a stored name that is not normalized', async () => {
  const { id, read, update } = await createEditableModel();
  await server.manager.update(CompetitionModel, id, { name: 'Open  cup' });
  const base = await read();

  expect((await update({ ...base, maxRefusals: 4, base })).status).toBe(204);
});
