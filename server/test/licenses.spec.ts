import { beforeEach, describe, expect, it } from 'vitest';
import type { Dog } from '../src/dogs/dog.entity.js';
import type { Federation } from '../src/federations/federation.entity.js';
import { createFactories } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser, createDog, createFederation, createLicense } = createFactories(server);

let dog: Dog;
let federation: Federation;
let client: ReturnType<typeof server.createClient>;

beforeEach(async () => {
  const handler = await createUser();
  dog = await createDog(handler);
  federation = await createFederation({ licenseRegime: 'informative' });
  client = server.createClient(handler);
});

function requestLicense(season = 2027, federationId = federation.id) {
  return client.post('/licenses').send({ dogId: dog.id, federationId, season });
}

async function listLicenses() {
  return (await client.get(`/dogs/${dog.id}/licenses`)).body.items;
}

describe('request', () => {
  it("creates a pending license with the federation's regime", async () => {
    const { body } = await requestLicense().expect(201);

    expect(body).toMatchObject({ status: 'pending', regime: 'informative', number: null, isRevoked: false });
  });

  it.each([
    [2026, 422],
    [2028, 201],
    [2029, 422],
  ])('for season %d during 2027 responds %d', async (season, expectedStatus) => {
    expect((await requestLicense(season)).status).toBe(expectedStatus);
  });

  it("uses the federation's season start month", async () => {
    const { id } = await createFederation({ seasonStartMonth: 9 });

    expect((await requestLicense(2026, id)).body.seasonEndDate).toBe('2027-08-31');
  });

  it('stores one of several concurrent requests', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => requestLicense()));

    const outcomes = responses.map(({ body }) => String(body.code ?? body.status)).sort();
    expect(outcomes).toEqual(['LICENSE_ALREADY_REQUESTED', 'LICENSE_ALREADY_REQUESTED', 'pending']);
  });

  it.each(['rejected', 'withdrawn'] as const)('is allowed after a %s one', async (status) => {
    await createLicense(dog, federation, { status });

    expect((await requestLicense()).status).toBe(201);
  });
});

describe('withdrawal', () => {
  it('withdraws a pending license', async () => {
    const { id } = await createLicense(dog, federation, { status: 'pending' });

    await client.post(`/licenses/${id}/withdrawal`).expect(204);
    expect(await listLicenses()).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('is refused once the license is approved', async () => {
    const { id } = await createLicense(dog, federation);

    expect((await client.post(`/licenses/${id}/withdrawal`)).body.code).toBe('LICENSE_ALREADY_DECIDED');
  });
});

describe('status and renewal', () => {
  it.each(['pending', 'approved'] as const)('reads a %s license of an ended season as expired', async (status) => {
    await createLicense(dog, federation, { status, season: 2026 });

    expect(await listLicenses()).toMatchObject([{ status: 'expired' }]);
  });

  it.each([
    [2025, 2027],
    [2027, 2028],
    [2028, null],
  ])('offers to renew an approved license of %d for %s', async (season, expectedSeason) => {
    await createLicense(dog, federation, { season });

    expect(await listLicenses()).toMatchObject([{ renewalSeason: expectedSeason }]);
  });

  it('offers no renewal while one is pending', async () => {
    await createLicense(dog, federation);
    await requestLicense(2028);

    expect(await listLicenses()).toMatchObject([{ renewalSeason: null }, { renewalSeason: null }]);
  });
});
