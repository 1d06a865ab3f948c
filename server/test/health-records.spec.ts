import { beforeEach, expect, it } from 'vitest';
import type { Dog } from '../src/dogs/dog.entity.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser, createDog, createVaccination } = createFactories(server);

let dog: Dog;
let client: ReturnType<typeof server.createClient>;

beforeEach(async () => {
  const owner = await createUser();
  dog = await createDog(owner);
  client = server.createClient(owner);
});

function postRecord(fields: object) {
  return client.post(`/dogs/${dog.id}/health-records`).send({ type: 'vaccination', date: '2027-02-10', ...fields });
}

async function listRecords() {
  return (await client.get(`/dogs/${dog.id}/health-records`)).body.items;
}

it('lists the latest record first', async () => {
  await postRecord({ date: '2026-02-10' });
  await postRecord({ date: '2027-02-10' });

  expect(await listRecords()).toMatchObject([{ date: '2027-02-10' }, { date: '2026-02-10' }]);
});

it('ends a vaccination without validUntil after one year', async () => {
  expect((await postRecord({})).body.endDate).toBe('2028-02-09');
});

it('gives a vet check without validUntil no end date', async () => {
  expect((await postRecord({ type: 'vet_check' })).body.endDate).toBeNull();
});

it('does not count a vet check as a vaccination', async () => {
  await postRecord({ type: 'vet_check', validUntil: '2028-01-01' }).expect(201);

  expect((await client.get(`/dogs/${dog.id}`)).body.vaccinationEndDate).toBeNull();
});

it('refuses a validUntil before the date', async () => {
  const { body } = await postRecord({ validUntil: '2027-02-09' });

  expect(body.errors).toMatchObject([{ field: 'validUntil', code: 'VALID_UNTIL_BEFORE_DATE' }]);
});

it('refuses a date in the future', async () => {
  expect((await postRecord({ date: '2027-03-03' })).body.errors).toMatchObject([
    { field: 'date', code: 'DATE_IN_FUTURE' },
  ]);
});

it('updates a record', async () => {
  const { id } = await createVaccination(dog);
  const fields = { type: 'other', date: '2027-01-11', validUntil: null, notes: 'Deworming' };

  await client.put(`/health-records/${id}`).send(fields);
  expect(await listRecords()).toMatchObject([fields]);
});

it('deletes a record', async () => {
  const { id } = await createVaccination(dog);

  await client.delete(`/health-records/${id}`);
  expect(await listRecords()).toEqual([]);
});
