import { beforeEach, describe, expect, it } from 'vitest';
import { Dog } from '../src/dogs/dog.entity.js';
import { HealthRecord } from '../src/dogs/health-record.entity.js';
import { Entry } from '../src/entries/entry.entity.js';
import { License } from '../src/licenses/license.entity.js';
import { createFactories, createMicrochip } from './support/factories.js';
import { createNewDog } from './support/new-dog.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const factories = createFactories(server);

let dog: Dog;
let client: ReturnType<typeof server.createClient>;

beforeEach(async () => {
  const owner = await factories.createUser();
  dog = await factories.createDog(owner);
  client = server.createClient(owner);
});

/** Enters the dog in a trial on 27 March 2027 in Madrid. */
async function enterDog(values: Partial<Entry> = {}) {
  const club = await factories.createClub(await factories.createFederation());
  const trial = await factories.createTrial(await factories.createEvent(club, { timeZone: 'Europe/Madrid' }));
  return factories.createEntry(trial, dog, values);
}

async function licenseDog(values: Partial<License> = {}) {
  return factories.createLicense(dog, await factories.createFederation(), values);
}

describe('listing', () => {
  it("lists only the user's own dogs", async () => {
    await factories.createDog(await factories.createUser());

    expect((await client.get('/dogs')).body.items).toMatchObject([{ id: dog.id }]);
  });

  it('reports the latest vaccination end date', async () => {
    await factories.createVaccination(dog, { date: '2025-06-01', validUntil: '2028-05-31' });
    await factories.createVaccination(dog, { date: '2027-01-10', validUntil: null });

    expect((await client.get(`/dogs/${dog.id}`)).body.vaccinationEndDate).toBe('2028-05-31');
  });

  it.each([
    [{ status: 'approved' }, 'approved'],
    [{ status: 'pending' }, 'pending'],
    [{ status: 'rejected' }, 'none'],
    [{ status: 'approved', season: 2026 }, 'none'],
  ] as const)('reports a license %o as %s', async (values, expectedStatus) => {
    await licenseDog(values);

    expect((await client.get(`/dogs/${dog.id}`)).body.licenseStatus).toBe(expectedStatus);
  });
});

describe('creation', () => {
  it('stores the dog, with a size category that differs from the suggestion', async () => {
    const newDog = createNewDog({ heightCm: 34.9, sizeCategory: 'M' });
    const { body } = await client.post('/dogs').send(newDog).expect(201);

    expect((await client.get(`/dogs/${body.id}`)).body).toMatchObject(newDog);
  });

  it('removes separators from the microchip', async () => {
    const { body } = await client.post('/dogs').send(createNewDog({ microchip: '620 0981-0000.0001' }));

    expect(body.microchip).toBe('620098100000001');
  });

  it.each(['94100001234567', '9410000123456789', '94100001234567A', ''])(
    'refuses microchip "%s"',
    async (microchip) => {
      const { body } = await client.post('/dogs').send(createNewDog({ microchip }));

      expect(body.errors).toMatchObject([{ field: 'microchip', code: 'MICROCHIP_INVALID' }]);
    },
  );

  it("refuses the microchip of another user's dog", async () => {
    await factories.createDog(await factories.createUser(), { microchip: '941000012345678' });

    const { body } = await client
      .post('/dogs')
      .send(createNewDog({ microchip: '941000012345678' }))
      .expect(409);
    expect(body.errors).toEqual([{ field: 'microchip', code: 'MICROCHIP_ALREADY_REGISTERED', params: {} }]);
  });

  it('registers a microchip once under concurrent requests', async () => {
    const newDog = createNewDog();
    const responses = await Promise.all([1, 2, 3].map(() => client.post('/dogs').send(newDog)));

    expect(responses.map((response) => response.status).sort((left, right) => left - right)).toEqual([201, 409, 409]);
  });

  it('refuses a birth date in the future', async () => {
    const { body } = await client.post('/dogs').send(createNewDog({ birthDate: '2027-03-03' }));

    expect(body.errors).toMatchObject([{ field: 'birthDate', code: 'DATE_IN_FUTURE' }]);
  });
});

describe('update', () => {
  it("refuses another dog's microchip", async () => {
    const { microchip } = await factories.createDog(await factories.createUser());

    expect((await client.patch(`/dogs/${dog.id}`).send({ microchip })).body.code).toBe('MICROCHIP_ALREADY_REGISTERED');
  });

  it('locks the size category during a future entry', async () => {
    await enterDog();

    expect((await client.patch(`/dogs/${dog.id}`).send({ sizeCategory: 'L' })).body.code).toBe('SIZE_CATEGORY_LOCKED');
  });

  it.each([
    ['a future entry', enterDog],
    ['an approved license', licenseDog],
  ])('locks the microchip during %s', async (_description, createLock) => {
    await createLock();

    const { body } = await client.patch(`/dogs/${dog.id}`).send({ microchip: createMicrochip() });
    expect(body.code).toBe('MICROCHIP_LOCKED');
  });

  it('accepts locked fields that are unchanged', async () => {
    await enterDog();

    const changes = { name: 'Kira', microchip: dog.microchip, sizeCategory: dog.sizeCategory };
    expect((await client.patch(`/dogs/${dog.id}`).send(changes)).body).toMatchObject(changes);
  });
});

describe('deletion', () => {
  it.each([
    ['2027-03-27T22:59:00Z', 409],
    ['2027-03-27T23:00:00Z', 204],
  ])('with a trial day that ends at 23:00 UTC, at %s responds %d', async (time, expectedStatus) => {
    await enterDog();
    server.clock.setTime(time);

    expect((await client.delete(`/dogs/${dog.id}`)).status).toBe(expectedStatus);
  });

  it('is allowed when the entry is withdrawn', async () => {
    await enterDog({ status: 'withdrawn' });

    expect((await client.delete(`/dogs/${dog.id}`)).status).toBe(204);
  });

  it('keeps only the name and size of a dog with a run', async () => {
    await factories.createRun(await enterDog());

    await client.delete(`/dogs/${dog.id}`).expect(204);
    expect(await server.manager.findOneBy(Dog, { id: dog.id })).toMatchObject({
      name: dog.name,
      sizeCategory: dog.sizeCategory,
      breed: null,
      sex: null,
      birthDate: null,
      microchip: null,
      heightCm: null,
    });
  });

  it('removes the dog from the list', async () => {
    await client.delete(`/dogs/${dog.id}`);

    expect((await client.get('/dogs')).body.items).toEqual([]);
  });

  it('frees the microchip', async () => {
    await client.delete(`/dogs/${dog.id}`);

    expect((await client.post('/dogs').send(createNewDog({ microchip: dog.microchip! }))).status).toBe(201);
  });

  it('erases the health records', async () => {
    await factories.createVaccination(dog);

    await client.delete(`/dogs/${dog.id}`);
    expect(await server.manager.countBy(HealthRecord, { dogId: dog.id })).toBe(0);
  });

  it('withdraws a past entry that the organiser never reviewed', async () => {
    const { id } = await enterDog({ status: 'submitted' });
    server.clock.setTime('2027-03-28T12:00:00Z');

    await client.delete(`/dogs/${dog.id}`).expect(204);
    expect(await server.manager.findOneBy(Entry, { id })).toMatchObject({ status: 'withdrawn' });
  });

  it('withdraws a pending license', async () => {
    const { id } = await licenseDog({ status: 'pending' });

    await client.delete(`/dogs/${dog.id}`);
    expect(await server.manager.findOneBy(License, { id })).toMatchObject({ status: 'withdrawn' });
  });
});
