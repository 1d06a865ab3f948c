import { beforeEach, describe, expect, it } from 'vitest';
import type { Federation } from '../src/federations/federation.entity.js';
import { License } from '../src/licenses/license.entity.js';
import { createFactories } from './support/factories.js';
import { listReceivedNotices } from './support/received-notices.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser, createMember, createDog, createFederation, createLicense } = createFactories(server);

let federation: Federation;
let handler: Awaited<ReturnType<typeof createUser>>;
let client: ReturnType<typeof server.createClient>;

beforeEach(async () => {
  federation = await createFederation();
  handler = await createUser();
  client = server.createClient(await createMember(federation, 'officer'));
});

async function licenseNewDog(values: Partial<License> = {}) {
  return createLicense(await createDog(handler), federation, { status: 'pending', ...values });
}

async function createRenewal(previousValues: Partial<License>) {
  const dog = await createDog(handler);
  await createLicense(dog, federation, { season: 2026, ...previousValues });
  return createLicense(dog, federation, { status: 'pending' });
}

function approveLicenses(licenses: License[], fields: object = {}) {
  const licenseIds = licenses.map((license) => license.id);
  return client.post(`/federations/${federation.id}/license-approvals`).send({ licenseIds, ...fields });
}

function rejectLicenses(licenses: License[], reason: string) {
  const licenseIds = licenses.map((license) => license.id);
  return client.post(`/federations/${federation.id}/license-rejections`).send({ licenseIds, reason });
}

function reloadLicense({ id }: License) {
  return server.manager.findOneByOrFail(License, { id });
}

async function listSortedNumbers(licenses: License[]) {
  return (await Promise.all(licenses.map(reloadLicense))).map((license) => String(license.number)).sort();
}

describe('approval', () => {
  it('stores a typed number and level', async () => {
    const license = await licenseNewDog();

    await approveLicenses([license], { number: ' fa-77 ', level: 2 }).expect(200);
    expect(await reloadLicense(license)).toMatchObject({ status: 'approved', number: 'FA-77', level: 2 });
  });

  it("starts a federation's sequence at 0001", async () => {
    const license = await licenseNewDog();

    await approveLicenses([license]);
    expect((await reloadLicense(license)).number).toBe('0001');
  });

  it('continues the sequence after the highest number of any season', async () => {
    await licenseNewDog({ status: 'approved', season: 2026, number: 'FA-0099' });
    const licenses = [await licenseNewDog(), await licenseNewDog()];

    await approveLicenses(licenses);
    expect(await listSortedNumbers(licenses)).toEqual(['FA-0100', 'FA-0101']);
  });

  it("keeps the previous season's number and level", async () => {
    const renewal = await createRenewal({ number: '0007', level: 3 });

    await approveLicenses([renewal]);
    expect(await reloadLicense(renewal)).toMatchObject({ number: '0007', level: 3 });
  });

  it('clears the previous level when level is null', async () => {
    const renewal = await createRenewal({ number: '0007', level: 3 });

    await approveLicenses([renewal], { level: null });
    expect(await reloadLicense(renewal)).toMatchObject({ status: 'approved', level: null });
  });

  it('allocates a new number when the previous one is in use', async () => {
    const renewal = await createRenewal({ number: '0007' });
    await licenseNewDog({ status: 'approved', number: '0007' });

    await approveLicenses([renewal]);
    expect((await reloadLicense(renewal)).number).toBe('0008');
  });

  it('reuses a number once when two dogs have held it', async () => {
    const renewals = [await createRenewal({ number: '0007' }), await createRenewal({ number: '0007', season: 2025 })];

    await approveLicenses(renewals);
    expect(await listSortedNumbers(renewals)).toEqual(['0007', '0008']);
  });

  it('refuses a typed number that is in use', async () => {
    await licenseNewDog({ status: 'approved', number: '0007' });

    const { body } = await approveLicenses([await licenseNewDog()], { number: '0007' });
    expect(body.errors).toMatchObject([{ field: 'number', code: 'LICENSE_NUMBER_IN_USE' }]);
  });

  it('refuses one typed number for several licenses', async () => {
    const { body } = await approveLicenses([await licenseNewDog(), await licenseNewDog()], { number: '0007' });

    expect(body.errors).toMatchObject([{ field: 'number' }]);
  });

  it('skips licenses that are withdrawn, expired or of another federation', async () => {
    const { body } = await approveLicenses([
      await licenseNewDog(),
      await licenseNewDog({ status: 'withdrawn' }),
      await licenseNewDog({ season: 2026 }),
      await licenseNewDog({ federationId: (await createFederation()).id }),
    ]);

    expect(body).toEqual({ decidedCount: 1, skippedCount: 3 });
  });

  it('sends a handler one notice for several dogs', async () => {
    await approveLicenses([await licenseNewDog(), await licenseNewDog()]);

    expect(await listReceivedNotices(server, handler)).toMatchObject([
      { type: 'license_approved', params: { dogs: [{}, {}] } },
    ]);
  });

  it('allocates distinct numbers to concurrent approvals', async () => {
    const licenses = [await licenseNewDog(), await licenseNewDog(), await licenseNewDog()];

    await Promise.all(licenses.map((license) => approveLicenses([license])));
    expect(await listSortedNumbers(licenses)).toEqual(['0001', '0002', '0003']);
  });
});

describe('rejection', () => {
  it('stores the reason', async () => {
    const license = await licenseNewDog();

    await rejectLicenses([license], 'Fee unpaid');
    expect(await reloadLicense(license)).toMatchObject({ status: 'rejected', reason: 'Fee unpaid' });
  });

  it('requires a reason', async () => {
    const { body } = await rejectLicenses([await licenseNewDog()], '  ');

    expect(body.errors).toMatchObject([{ field: 'reason', code: 'FIELD_REQUIRED' }]);
  });

  it('notifies the handler of the reason', async () => {
    await rejectLicenses([await licenseNewDog(), await licenseNewDog()], 'Fee unpaid');

    expect(await listReceivedNotices(server, handler)).toMatchObject([
      { type: 'license_rejected', params: { reason: 'Fee unpaid' } },
    ]);
  });

  it('gives one decision when it races an approval', async () => {
    const license = await licenseNewDog();

    const responses = await Promise.all([approveLicenses([license]), rejectLicenses([license], 'Fee unpaid')]);
    expect(responses.map((response) => response.status).sort((left, right) => left - right)).toEqual([200, 409]);
    expect(await listReceivedNotices(server, handler)).toMatchObject([
      { type: `license_${(await reloadLicense(license)).status}` },
    ]);
  });
});

describe('amendment and revocation', () => {
  let license: License;

  beforeEach(async () => {
    license = await licenseNewDog({ status: 'approved', number: '0001', level: 1 });
  });

  it('amends the number and level', async () => {
    await client.patch(`/licenses/${license.id}`).send({ number: '0002', level: 2 });

    expect(await reloadLicense(license)).toMatchObject({ number: '0002', level: 2 });
  });

  it('notifies the handler only of an amendment that changes a value', async () => {
    await client.patch(`/licenses/${license.id}`).send({ number: '0001', level: 1 });
    await client.patch(`/licenses/${license.id}`).send({ number: '0001', level: 2 });

    expect(await listReceivedNotices(server, handler)).toMatchObject([{ type: 'license_amended' }]);
  });

  it('refuses to amend a pending license', async () => {
    const { id } = await licenseNewDog();

    const { body } = await client.patch(`/licenses/${id}`).send({ number: '0002', level: 2 });
    expect(body.code).toBe('LICENSE_NOT_APPROVED');
  });

  it('shows the handler a revoked license as rejected, with the reason', async () => {
    await client.post(`/licenses/${license.id}/revocation`).send({ reason: 'Suspended' });

    const { body } = await server.createClient(handler).get(`/dogs/${license.dogId}/licenses`);
    expect(body.items).toMatchObject([{ status: 'rejected', isRevoked: true, reason: 'Suspended' }]);
  });

  it('notifies the handler of a revocation', async () => {
    await client.post(`/licenses/${license.id}/revocation`).send({ reason: 'Suspended' });

    expect(await listReceivedNotices(server, handler)).toMatchObject([
      { type: 'license_revoked', params: { reason: 'Suspended' } },
    ]);
  });
});
