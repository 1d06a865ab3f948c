import { expect, it } from 'vitest';
import { Entry } from '../src/entries/entry.entity.js';
import { Trial } from '../src/events/trial.entity.js';
import { Run } from '../src/runs/run.entity.js';
import { StartPosition } from '../src/start-lists/start-position.entity.js';
import { createFactories } from './support/factories.js';
import { listReceivedNotices } from './support/received-notices.js';
import { createRing, createRunUpload, getMinutesAgo } from './support/ring.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createTrial } = createFactories(server);

function decideHeldRun(user: { token: string }, confirmationId: string, decision: 'apply' | 'dismiss') {
  return server.createClient(user).post(`/held-runs/${confirmationId}/decision`).send({ decision });
}

/** Syncs a run for an entry that the office withdrew while the judge was offline. */
async function createRingWithHeldRun() {
  const ring = await createRing(server);
  const upload = createRunUpload(ring.entry);
  await server.manager.update(Entry, ring.entry.id, { status: 'withdrawn' });
  await server.manager.delete(StartPosition, { entryId: ring.entry.id });
  await ring.syncRuns([upload]);
  return { ...ring, upload };
}

it('logs each version with its author and venue time', async () => {
  const ring = await createRing(server);
  await ring.syncRuns([createRunUpload(ring.entry, { faults: 1, confirmedAt: getMinutesAgo(5) })]);
  await ring.syncRuns([createRunUpload(ring.entry, { faults: 2 })], ring.admin);

  expect((await ring.getRunLog()).histories).toMatchObject([
    {
      bib: 1,
      dogName: 'Dog 1',
      versions: [
        { state: 'current', run: { faults: 2 }, confirmedAtLocal: '2027-03-01T11:59' },
        { state: 'overwritten', run: { faults: 1 }, confirmedByName: ring.judge.name },
      ],
    },
  ]);
});

it('holds the run of a withdrawn entry', async () => {
  const ring = await createRingWithHeldRun();

  expect(await ring.listRuns()).toEqual([]);
  expect((await ring.getRunLog()).histories).toMatchObject([
    { versions: [{ state: 'held', holdReason: 'entry_not_accepted' }] },
  ]);
});

it('notifies an organiser of a held run once, also when its upload is repeated', async () => {
  const ring = await createRingWithHeldRun();
  await ring.syncRuns([ring.upload]);

  expect(await listReceivedNotices(server, ring.staff)).toMatchObject([{ type: 'runs_held' }]);
});

it('accepts the entry again and restores its start position when its held run is applied', async () => {
  const ring = await createRingWithHeldRun();
  await decideHeldRun(ring.staff, ring.upload.id, 'apply').expect(204);

  expect(await ring.listRuns()).toMatchObject([{ confirmationId: ring.upload.id }]);
  expect(await server.manager.existsBy(StartPosition, { entryId: ring.entry.id })).toBe(true);
});

it('keeps a dismissed run in the log only', async () => {
  const ring = await createRingWithHeldRun();
  await decideHeldRun(ring.staff, ring.upload.id, 'dismiss').expect(204);

  expect(await ring.listRuns()).toEqual([]);
  expect((await ring.getRunLog()).histories).toMatchObject([{ versions: [{ state: 'dismissed' }] }]);
});

it('settles the earlier held versions with the same decision', async () => {
  const ring = await createRingWithHeldRun();
  await ring.syncRuns([createRunUpload(ring.entry, { confirmedAt: getMinutesAgo(5) })]);
  await decideHeldRun(ring.staff, ring.upload.id, 'apply');

  expect((await ring.getRunLog()).histories).toMatchObject([
    { versions: [{ state: 'current' }, { state: 'overwritten' }] },
  ]);
});

it('refuses a second decision', async () => {
  const ring = await createRingWithHeldRun();
  await decideHeldRun(ring.staff, ring.upload.id, 'dismiss');

  expect((await decideHeldRun(ring.admin, ring.upload.id, 'apply')).body.code).toBe('HELD_RUN_DECIDED');
});

it('applies the run of a moved entry in its new trial', async () => {
  const ring = await createRing(server);
  const upload = createRunUpload(ring.entry);
  const newTrial = await createTrial(ring.event, { sizeCategory: 'I', startListPublished: true });
  await server.manager.update(Entry, ring.entry.id, { trialId: newTrial.id });
  await ring.syncRuns([upload]);
  await decideHeldRun(ring.staff, upload.id, 'apply');

  expect(await server.manager.findBy(Run, { entryId: ring.entry.id })).toMatchObject([{ trialId: newTrial.id }]);
});

it.each([
  [{ entryLimit: 1 }, 'HELD_RUN_TRIAL_FULL'],
  [{ cancellationReason: 'Storm' }, 'HELD_RUN_TRIAL_CANCELLED'],
])('refuses to apply a held run in a trial with %o', async (trialValues, code) => {
  const ring = await createRingWithHeldRun();
  await server.manager.update(Trial, ring.trial.id, trialValues);

  expect((await decideHeldRun(ring.admin, ring.upload.id, 'apply')).body.code).toBe(code);
});

it('refuses to apply the run of an entry that moved to a trial without a published start list', async () => {
  const ring = await createRing(server);
  const upload = createRunUpload(ring.entry);
  const newTrial = await createTrial(ring.event, { sizeCategory: 'I' });
  await server.manager.update(Entry, ring.entry.id, { trialId: newTrial.id });
  await ring.syncRuns([upload]);

  expect((await decideHeldRun(ring.staff, upload.id, 'apply')).body.code).toBe('RUN_START_LIST_UNPUBLISHED');
});

it('refuses to delete a trial whose only entry moved away and left a held run', async () => {
  const ring = await createRing(server, 1);
  const client = server.createClient(ring.staff);
  const newTrial = await createTrial(ring.event, { sizeCategory: 'I' });
  const moves = [{ entryId: ring.entry.id, trialId: newTrial.id }];
  await client.post(`/events/${ring.event.id}/entries/move`).send({ moves }).expect(204);
  await ring.syncRuns([createRunUpload(ring.entry)]);

  const { body } = await client
    .post(`/events/${ring.event.id}/trials/delete`)
    .send({ version: ring.event.version, trialIds: [ring.trial.id] });

  expect(body.code).toBe('TRIAL_HAS_ENTRIES');
});

it.each([
  ['staff', 403],
  ['admin', 204],
] as const)('answers a decision of %s with %i once the results are published', async (role, expectedStatus) => {
  const ring = await createRingWithHeldRun();
  await server.manager.update(Trial, ring.trial.id, { resultsPublished: true, resultsPublishedAt: getMinutesAgo(0) });

  expect((await decideHeldRun(ring[role], ring.upload.id, 'apply')).status).toBe(expectedStatus);
});

it('applies a held run whose confirmation time has microseconds', async () => {
  const ring = await createRing(server);
  const upload = createRunUpload(ring.entry, { confirmedAt: '2027-03-01T11:00:00.123456Z' });
  await server.manager.update(Entry, ring.entry.id, { status: 'withdrawn' });
  await ring.syncRuns([upload]);

  await decideHeldRun(ring.admin, upload.id, 'apply').expect(204);

  expect(await ring.listRuns()).toHaveLength(1);
});
