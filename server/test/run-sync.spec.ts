import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { Event } from '../src/events/event.entity.js';
import { Membership } from '../src/memberships/membership.entity.js';
import { createRing, createRunUpload, getMinutesAgo } from './support/ring.js';
import { TEST_START_TIME } from './support/test-clock.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const getEvent = (event: Event) => server.manager.findOneByOrFail(Event, { id: event.id });

it('stores the raw values with the judge and the confirmation time', async () => {
  const ring = await createRing(server);
  const upload = createRunUpload(ring.entry, { refusals: 1, timeSeconds: 43.2 });

  expect(await ring.syncRuns([upload])).toEqual([{ id: upload.id, status: 'stored', code: null }]);
  expect(await ring.listRuns()).toMatchObject([
    { refusals: 1, timeSeconds: 43.2, recordedBy: ring.judge.id, recordedAt: new Date(upload.confirmedAt) },
  ]);
});

it('returns the server time', async () => {
  const ring = await createRing(server);

  const { body } = await server.createClient(ring.judge).post('/runs/sync').send({ runs: [] });
  expect(body.serverTime).toBe(TEST_START_TIME.toISOString());
});

it('starts the event with the first run', async () => {
  const ring = await createRing(server);
  await ring.syncRuns([createRunUpload(ring.entry)]);

  expect((await getEvent(ring.event)).status).toBe('running');
});

it('stores 40 runs and logs nothing when two devices each repeat a batch of 20', async () => {
  const ring = await createRing(server, 40);
  const uploads = ring.entries.map((entry) => createRunUpload(entry));
  const syncBothDevices = () =>
    Promise.all([ring.syncRuns(uploads.slice(0, 20)), ring.syncRuns(uploads.slice(20), ring.admin)]);

  await syncBothDevices();
  await syncBothDevices();

  expect(await ring.listRuns()).toHaveLength(40);
  expect((await ring.getRunLog()).histories).toEqual([]);
});

it('keeps the last confirmation when an earlier one arrives after it', async () => {
  const ring = await createRing(server);
  await ring.syncRuns([createRunUpload(ring.entry, { faults: 2, confirmedAt: getMinutesAgo(1) })]);
  await ring.syncRuns([createRunUpload(ring.entry, { faults: 1, confirmedAt: getMinutesAgo(5) })], ring.admin);

  expect(await ring.listRuns()).toMatchObject([{ faults: 2 }]);
});

it('breaks a tie of confirmation times by the greater id', async () => {
  const ring = await createRing(server);
  const [lesserId, greaterId] = [randomUUID(), randomUUID()].sort();
  await ring.syncRuns([createRunUpload(ring.entry, { id: greaterId }), createRunUpload(ring.entry, { id: lesserId })]);

  expect(await ring.listRuns()).toMatchObject([{ confirmationId: greaterId }]);
});

it('removes a voided run', async () => {
  const ring = await createRing(server);
  await ring.syncRuns([createRunUpload(ring.entry, { confirmedAt: getMinutesAgo(5) })]);
  await ring.syncRuns([createRunUpload(ring.entry, { isVoid: true, timeSeconds: null })]);

  expect(await ring.listRuns()).toEqual([]);
});

it('scores the dog that the judge had open when the office reorders the start list', async () => {
  const ring = await createRing(server, 3);
  const [a, b, c] = ring.entries.map((entry) => entry.id);
  const client = server.createClient(ring.staff);
  await ring.syncRuns([createRunUpload(ring.entry)]);
  await client
    .put(`/trials/${ring.trial.id}/start-order`)
    .send({ version: 1, entryIds: [a, c, b] })
    .expect(200);

  await ring.syncRuns([createRunUpload(ring.entries[1]!, { faults: 1, timeSeconds: 38.2 })]);

  const { body: results } = await client.get(`/trials/${ring.trial.id}/results`);
  const { body: startList } = await client.get(`/trials/${ring.trial.id}/startlist`);
  expect(results.items).toMatchObject([{ entryId: a }, { entryId: b, totalFaults: 5 }]);
  expect(startList.runningEntryId).toBe(c);
});

it('stores an elimination by refusals without a time', async () => {
  const ring = await createRing(server);

  expect(await ring.syncRuns([createRunUpload(ring.entry, { refusals: 3, timeSeconds: null })])).toMatchObject([
    { status: 'stored' },
  ]);
});

it('stores the runs of two events from one batch', async () => {
  const [ring, otherRing] = [await createRing(server), await createRing(server)];
  await server.manager.update(Membership, otherRing.judge.membershipId, { userId: ring.judge.id });

  await ring.syncRuns([createRunUpload(ring.entry), createRunUpload(otherRing.entry)]);
  expect([...(await ring.listRuns()), ...(await otherRing.listRuns())]).toHaveLength(2);
});
