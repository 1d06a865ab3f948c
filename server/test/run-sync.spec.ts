import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Event } from '../src/events/event.entity.js';
import { Trial } from '../src/events/trial.entity.js';
import { Membership } from '../src/memberships/membership.entity.js';
import { Notice } from '../src/notices/notice.entity.js';
import { createFactories } from './support/factories.js';
import { createFiguresUpload, createRing, createRunUpload, getMinutesAgo } from './support/ring.js';
import { TEST_START_TIME } from './support/test-clock.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createMember, createRun } = createFactories(server);

const getTrial = (trial: Trial) => server.manager.findOneByOrFail(Trial, { id: trial.id });
const getEvent = (event: Event) => server.manager.findOneByOrFail(Event, { id: event.id });

async function createPublishedRing(publishedMinutesAgo: number) {
  const ring = await createRing(server);
  await server.manager.update(Trial, ring.trial.id, {
    resultsPublished: true,
    resultsPublishedAt: getMinutesAgo(publishedMinutesAgo),
  });
  return ring;
}

describe('runs', () => {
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
    await ring.syncRuns([
      createRunUpload(ring.entry, { id: greaterId }),
      createRunUpload(ring.entry, { id: lesserId }),
    ]);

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
});

describe('refusals', () => {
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

  it("refuses staff, a handler and another club's judge", async () => {
    const ring = await createRing(server);
    const otherJudge = await createMember((await createRing(server)).club, 'judge');

    for (const user of [ring.staff, ring.handler, otherJudge]) {
      const { body } = await server
        .createClient(user)
        .post('/runs/sync')
        .send({ runs: [createRunUpload(ring.entry)] });
      expect(body.runs).toMatchObject([{ status: 'refused', code: 'FORBIDDEN' }]);
    }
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
});

describe('published results', () => {
  it('amends them with a run confirmed before publication', async () => {
    const ring = await createPublishedRing(5);
    await ring.syncRuns([createRunUpload(ring.entry, { confirmedAt: getMinutesAgo(10) })]);

    expect(await ring.listRuns()).toHaveLength(1);
    expect((await getTrial(ring.trial)).resultsAmendedAt).toEqual(TEST_START_TIME);
  });

  it('notifies an organiser once for a batch of amendments', async () => {
    const ring = await createPublishedRing(5);
    await ring.syncRuns(ring.entries.map((entry) => createRunUpload(entry, { confirmedAt: getMinutesAgo(10) })));

    expect(await server.manager.findBy(Notice, { userId: ring.staff.id })).toMatchObject([{ type: 'results_amended' }]);
  });

  it('notifies an organiser once for a batch with an amendment and a held run', async () => {
    const ring = await createPublishedRing(5);

    await ring.syncRuns([
      createRunUpload(ring.entry, { confirmedAt: getMinutesAgo(10) }),
      createRunUpload(ring.entries[1]!),
    ]);

    expect(await server.manager.findBy(Notice, { userId: ring.staff.id })).toMatchObject([
      { type: 'runs_held', params: { areResultsAmended: true } },
    ]);
  });

  it("holds a judge's run confirmed after publication", async () => {
    const ring = await createPublishedRing(5);

    expect(await ring.syncRuns([createRunUpload(ring.entry)])).toMatchObject([{ status: 'held' }]);
    expect(await ring.listRuns()).toEqual([]);
  });

  it("applies an admin's run confirmed after publication", async () => {
    const ring = await createPublishedRing(5);

    expect(await ring.syncRuns([createRunUpload(ring.entry)], ring.admin)).toMatchObject([{ status: 'stored' }]);
  });

  it('does not amend them with a losing version', async () => {
    const ring = await createPublishedRing(5);
    await createRun(ring.entry, { recordedAt: new Date(getMinutesAgo(8)) });
    await ring.syncRuns([createRunUpload(ring.entry, { confirmedAt: getMinutesAgo(10) })]);

    expect((await getTrial(ring.trial)).resultsAmendedAt).toBeNull();
  });

  it("refuses a judge's course figures confirmed after publication", async () => {
    const ring = await createPublishedRing(5);

    expect(await ring.syncFigures([createFiguresUpload(ring.trial)])).toMatchObject([
      { code: 'COURSE_FIGURES_LOCKED' },
    ]);
  });

  it('refuses to clear their SCT', async () => {
    const ring = await createPublishedRing(5);

    const answers = await ring.syncFigures([createFiguresUpload(ring.trial, { sctSeconds: null })], ring.admin);
    expect(answers).toMatchObject([{ code: 'COURSE_FIGURES_INVALID' }]);
  });
});

describe('course figures', () => {
  it('lets staff set them', async () => {
    const ring = await createRing(server);
    await ring.syncFigures([createFiguresUpload(ring.trial)], ring.staff);

    expect(await getTrial(ring.trial)).toMatchObject({ courseLengthM: 180, sctSeconds: 45, mctSeconds: 80 });
  });

  it('keeps the last confirmed figures when earlier ones arrive after them', async () => {
    const ring = await createRing(server);
    await ring.syncFigures([createFiguresUpload(ring.trial, { sctSeconds: 42 })]);
    await ring.syncFigures([createFiguresUpload(ring.trial, { sctSeconds: 50, confirmedAt: getMinutesAgo(5) })]);

    expect((await getTrial(ring.trial)).sctSeconds).toBe(42);
  });

  it('refuses an MCT below the SCT', async () => {
    const ring = await createRing(server);

    const answers = await ring.syncFigures([createFiguresUpload(ring.trial, { mctSeconds: 44 })]);
    expect(answers).toMatchObject([{ status: 'refused', code: 'COURSE_FIGURES_INVALID' }]);
  });

  it("refuses another club's judge", async () => {
    const [ring, otherRing] = [await createRing(server), await createRing(server)];

    const answers = await ring.syncFigures([createFiguresUpload(ring.trial)], otherRing.judge);
    expect(answers).toMatchObject([{ code: 'FORBIDDEN' }]);
  });

  it('increments the event version, which makes an open editor stale', async () => {
    const ring = await createRing(server);
    await ring.syncFigures([createFiguresUpload(ring.trial)]);

    expect((await getEvent(ring.event)).version).toBe(2);
  });

  it('does not start the event', async () => {
    const ring = await createRing(server);
    await ring.syncFigures([createFiguresUpload(ring.trial)]);

    expect((await getEvent(ring.event)).status).toBe('published');
  });
});
