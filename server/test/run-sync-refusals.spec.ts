import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { Trial } from '../src/events/trial.entity.js';
import { Membership } from '../src/memberships/membership.entity.js';
import { createRing, createRunUpload } from './support/ring.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

it.each([
  [{ timeSeconds: null }, 'RUN_TIME_REQUIRED'],
  [{ timeSeconds: 0 }, 'RUN_VALUES_INVALID'],
  [{ timeSeconds: 38.123 }, 'RUN_VALUES_INVALID'],
  [{ timeSeconds: 1e9 }, 'RUN_VALUES_INVALID'],
  [{ faults: -1 }, 'RUN_VALUES_INVALID'],
  [{ refusals: 1.5 }, 'RUN_VALUES_INVALID'],
  [{ confirmedAt: '2030-01-01T00:00:00.000Z' }, 'RUN_CLOCK_INVALID'],
  [{ confirmedAt: '0000-01-01T00:00:00.000Z' }, 'RUN_CLOCK_INVALID'],
  [{ entryId: randomUUID() }, 'RUN_ENTRY_UNKNOWN'],
  [{ trialId: randomUUID() }, 'NOT_FOUND'],
])('refuses %o with %s and stores the rest of the batch', async (values, code) => {
  const ring = await createRing(server);

  const answers = await ring.syncRuns([createRunUpload(ring.entry, values), createRunUpload(ring.entries[1]!)]);
  expect(answers).toMatchObject([{ status: 'refused', code }, { status: 'stored' }]);
  expect(await ring.listRuns()).toHaveLength(1);
});

it.each(['staff', 'handler'] as const)('refuses the role %s', async (role) => {
  const ring = await createRing(server);

  const answers = await ring.syncRuns([createRunUpload(ring.entry)], ring[role]);

  expect(answers).toMatchObject([{ status: 'refused', code: 'FORBIDDEN' }]);
});

it("refuses another club's judge", async () => {
  const [ring, otherRing] = [await createRing(server), await createRing(server)];

  const answers = await ring.syncRuns([createRunUpload(ring.entry)], otherRing.judge);

  expect(answers).toMatchObject([{ status: 'refused', code: 'FORBIDDEN' }]);
});

it("refuses another event's entry", async () => {
  const [ring, otherRing] = [await createRing(server), await createRing(server)];

  const answers = await ring.syncRuns([createRunUpload(otherRing.entry, { trialId: ring.trial.id })]);
  expect(answers).toMatchObject([{ code: 'RUN_ENTRY_UNKNOWN' }]);
});

it('refuses a run while the start list is unpublished', async () => {
  const ring = await createRing(server);
  await server.manager.update(Trial, ring.trial.id, { startListPublished: false });

  expect(await ring.syncRuns([createRunUpload(ring.entry)])).toMatchObject([{ code: 'RUN_START_LIST_UNPUBLISHED' }]);
});

it('refuses an id that another entry has used', async () => {
  const ring = await createRing(server);
  const upload = createRunUpload(ring.entry);

  const answers = await ring.syncRuns([upload, createRunUpload(ring.entries[1]!, { id: upload.id })]);
  expect(answers).toMatchObject([{ status: 'stored' }, { status: 'refused', code: 'CONFLICT' }]);
});

it('acknowledges a stored run after its judge has left the club', async () => {
  const ring = await createRing(server);
  const upload = createRunUpload(ring.entry);
  await ring.syncRuns([upload]);
  await server.manager.delete(Membership, ring.judge.membershipId);

  expect(await ring.syncRuns([upload])).toMatchObject([{ status: 'stored' }]);
});

it('names the limit of a batch', async () => {
  const ring = await createRing(server);
  const runs = Array.from({ length: 501 }, () => createRunUpload(ring.entry));

  const { body } = await server.createClient(ring.judge).post('/runs/sync').send({ runs });
  expect(body.errors).toEqual([{ field: 'runs', code: 'TOO_MANY_ITEMS', params: { limit: 500 } }]);
});
