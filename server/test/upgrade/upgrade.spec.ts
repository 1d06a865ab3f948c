import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { formatPath, listApiRoutes } from '../../dev/harness/api-routes.js';
import { createOpenApiDocument } from '../../dev/openapi-document.js';
import { runMigrations } from '../../src/database/run-migrations.js';
import { Dog } from '../../src/dogs/dog.entity.js';
import { getTestDatabaseUrl } from '../support/test-database.js';
import { useTestServer } from '../support/test-server.js';
import { createReleaseDatabase, getId } from './release-database.js';

const DATABASE_URL = getTestDatabaseUrl('upgrade');

beforeAll(async () => {
  await createReleaseDatabase(DATABASE_URL);
  await runMigrations(DATABASE_URL);
});
afterAll(() => dropDatabase(DATABASE_URL));

const server = useTestServer({ DATABASE_URL });

/** The label of the row that `{id}` names, by the path segment before it. */
const LABELS_BY_COLLECTION: Record<string, string> = {
  clubs: 'club',
  dogs: 'Faísca',
  events: 'scored',
  federations: 'federation',
  photos: 'photo',
  trials: 'scored agility',
};

const RANKING_CLASS = { season: 2027, level: 1, sizeCategory: 'M' };
const REQUIRED_QUERY_VALUES = {
  ...RANKING_CLASS,
  language: 'en',
  month: '2027-02',
  status: 'affiliated',
  group: 'finished',
};

function sendRead(path: string, query: object = {}) {
  return server.createClient({ token: 'release-token' }).get(path).query(query);
}

async function readBody(path: string, query?: object) {
  return (await sendRead(path, query).expect(200)).body;
}

it('answers every read with 200', async () => {
  const document = createOpenApiDocument(server.application);
  const failures = [];
  for (const route of listApiRoutes(document).filter(({ method }) => method === 'get')) {
    const collection = /([\w-]+)\/\{id\}/.exec(route.path)?.[1] ?? '';
    const path = formatPath(route, { id: getId(LABELS_BY_COLLECTION[collection] ?? ''), dogId: getId('Faísca') });
    const parameters = document.paths[route.path]!.get!.parameters ?? [];
    const query = Object.entries(REQUIRED_QUERY_VALUES).filter(([name]) =>
      parameters.some((parameter) => 'name' in parameter && parameter.name === name && parameter.required),
    );
    const { status } = await sendRead(path, Object.fromEntries(query));
    if (status !== 200) failures.push({ path: route.path, status });
  }

  expect(failures).toEqual([]);
});

it('keeps the profile and its roles', async () => {
  expect(await readBody('/me')).toMatchObject({
    name: 'Inês Carvalho',
    mutedNoticeCategories: ['reminders'],
    memberships: [{ role: 'admin' }, { role: 'officer' }],
  });
});

it('keeps a dog', async () => {
  expect((await readBody('/dogs')).items).toMatchObject([{ name: 'Faísca', microchip: '941000000000001' }]);
});

it('keeps licenses', async () => {
  expect((await readBody(`/dogs/${getId('Faísca')}/licenses`)).items).toMatchObject([
    { season: 2028, status: 'pending' },
    { season: 2027, status: 'approved', number: '0001' },
  ]);
});

it('keeps an upcoming entry', async () => {
  expect((await readBody('/entries', { period: 'upcoming' })).items).toMatchObject([
    { event: { title: 'Open de Primavera' }, participants: [{ entries: [{ status: 'submitted' }] }] },
  ]);
});

it('keeps published results, with the names of deleted dogs', async () => {
  expect((await readBody(`/trials/${getId('scored agility')}/results`)).items).toMatchObject([
    { rank: 1, dogName: 'Faísca', timeSeconds: 38.25, points: 22 },
    { rank: 2, dogName: 'Rex', handlerName: null, totalFaults: 5, points: 15 },
    { rank: null, dogName: 'Luna', outcome: 'dns' },
  ]);
});

it('keeps the ranking', async () => {
  expect((await readBody(`/federations/${getId('federation')}/ranking`, RANKING_CLASS)).items).toMatchObject([
    { dogName: 'Faísca', points: 42 },
    { dogName: 'Rex', points: 15 },
  ]);
});

describe('a dog that was deleted without results', () => {
  it('loses its name', async () => {
    expect(await server.manager.findOneBy(Dog, { id: getId('Nina') })).toMatchObject({ name: '—' });
  });

  it('leaves the start list', async () => {
    const { items } = await readBody(`/trials/${getId('unscored agility')}/startlist`);

    expect(items).toMatchObject([{ dogName: 'Faísca', bib: 2, order: 1 }]);
  });

  it('no longer keeps its event from finishing', async () => {
    expect((await readBody(`/events/${getId('scored')}/day`)).event.status).toBe('finished');
  });
});
