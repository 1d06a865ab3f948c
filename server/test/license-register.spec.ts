import { beforeEach, expect, it } from 'vitest';
import type { Dog } from '../src/dogs/dog.entity.js';
import { eraseDogs } from '../src/dogs/erase-dogs.js';
import type { Federation } from '../src/federations/federation.entity.js';
import type { License } from '../src/licenses/license.entity.js';
import type { User } from '../src/users/user.entity.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser, createMember, createDog, createFederation, createLicense, createVaccination } =
  createFactories(server);

let federation: Federation;
let handler: User;
let client: ReturnType<typeof server.createClient>;

beforeEach(async () => {
  federation = await createFederation();
  handler = await createUser({ name: 'João Muñoz' });
  client = server.createClient(await createMember(federation, 'officer'));
});

async function licenseNewDog(dogValues: Partial<Dog>, licenseValues: Partial<License> = {}) {
  return createLicense(await createDog(handler, dogValues), federation, licenseValues);
}

async function getPage(query: object = {}) {
  return (await client.get(`/federations/${federation.id}/licenses`).query(query).expect(200)).body;
}

async function listDogNames(query: object = {}) {
  return (await getPage(query)).items.map((license: License) => license.dog.name);
}

it.each([
  ['oldest', ['Kira', 'Nala', 'Zeus']],
  ['newest', ['Zeus', 'Nala', 'Kira']],
])('pages through the requests %s first', async (order, expectedNames) => {
  await licenseNewDog({ name: 'Nala' }, { createdAt: new Date('2027-02-02') });
  await licenseNewDog({ name: 'Zeus' }, { createdAt: new Date('2027-02-03') });
  await licenseNewDog({ name: 'Kira' }, { createdAt: new Date('2027-02-01') });

  const { nextCursor } = await getPage({ order, limit: 2 });
  const names = [await listDogNames({ order, limit: 2 }), await listDogNames({ order, cursor: nextCursor })];
  expect(names.flat()).toEqual(expectedNames);
});

it('counts the matches beyond the page', async () => {
  await licenseNewDog({});
  await licenseNewDog({});

  expect((await getPage({ limit: 1 })).totalCount).toBe(2);
});

it('includes the details needed to decide', async () => {
  const dog = await createDog(handler);
  await createVaccination(dog, { validUntil: '2027-12-01' });
  await createLicense(dog, federation, { season: 2026, number: '0007', level: 2 });
  await createLicense(dog, federation, { status: 'pending' });

  expect((await getPage({ status: 'pending' })).items).toMatchObject([
    {
      dog: { microchip: dog.microchip, vaccinationEndDate: '2027-12-01' },
      handler: { name: handler.name, email: handler.email },
      previousLicense: { season: 2026, number: '0007', level: 2 },
    },
  ]);
});

it.each([
  [{ status: 'pending' }, ['Kira']],
  [{ status: 'expired' }, ['Nala']],
  [{ status: 'rejected' }, ['Zeus']],
  [{ season: 2025 }, ['Zeus']],
  [{ status: 'pending', season: 2026 }, []],
])('filters by %o', async (filters, expectedNames) => {
  await licenseNewDog({ name: 'Kira' }, { status: 'pending' });
  await licenseNewDog({ name: 'Nala' }, { status: 'pending', season: 2026 });
  await licenseNewDog({ name: 'Zeus' }, { status: 'rejected', season: 2025 });

  expect(await listDogNames(filters)).toEqual(expectedNames);
});

it.each([
  ['FAISCA munoz', '620098100000001'],
  ['fa-77', '620098100000002'],
  ['620098100000003', '620098100000003'],
  ['620 098 100 000 004', '620098100000004'],
])('finds a license by "%s"', async (search, microchip) => {
  await licenseNewDog({ name: 'Faísca', microchip }, { number: 'FA-77' });
  await licenseNewDog({ name: 'Zeus' });

  expect(await listDogNames({ search })).toEqual(['Faísca']);
});

it("omits a deleted dog's license", async () => {
  const { dogId } = await licenseNewDog({});
  await eraseDogs(server.manager, [dogId], server.clock.now());

  expect(await listDogNames()).toEqual([]);
});

it('exports the filtered licenses as CSV in the requested language', async () => {
  await licenseNewDog({ name: '=1+1', microchip: '620098100000009', heightCm: 41.5 }, { number: 'FA-7', level: 2 });
  await licenseNewDog({ name: 'Zeus' }, { status: 'pending' });

  const { body } = await client
    .get(`/federations/${federation.id}/licenses/export`)
    .query({ language: 'pt', status: 'approved' });
  expect(body.content.trim().split('\r\n').slice(1)).toEqual([
    `FA-7;2027;Aprovada;2;'=1+1;Shetland Sheepdog;Fêmea;2022-05-01;620 098 100 000 009;41,5;M;João Muñoz;${handler.email};`,
  ]);
});
