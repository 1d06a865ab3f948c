import { expect, it } from 'vitest';
import { Trial } from '../src/events/trial.entity.js';
import { createFactories } from './support/factories.js';
import { listReceivedNotices } from './support/received-notices.js';
import { createFiguresUpload, createRing, createRunUpload, getMinutesAgo } from './support/ring.js';
import { TEST_START_TIME } from './support/test-clock.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createRun } = createFactories(server);

const getTrial = (trial: Trial) => server.manager.findOneByOrFail(Trial, { id: trial.id });

async function createPublishedRing(publishedMinutesAgo: number) {
  const ring = await createRing(server);
  await server.manager.update(Trial, ring.trial.id, {
    resultsPublished: true,
    resultsPublishedAt: getMinutesAgo(publishedMinutesAgo),
  });
  return ring;
}

it('amends them with a run confirmed before publication', async () => {
  const ring = await createPublishedRing(5);
  await ring.syncRuns([createRunUpload(ring.entry, { confirmedAt: getMinutesAgo(10) })]);

  expect(await ring.listRuns()).toHaveLength(1);
  expect((await getTrial(ring.trial)).resultsAmendedAt).toEqual(TEST_START_TIME);
});

it('notifies an organiser once for a batch of amendments', async () => {
  const ring = await createPublishedRing(5);
  await ring.syncRuns(ring.entries.map((entry) => createRunUpload(entry, { confirmedAt: getMinutesAgo(10) })));

  expect(await listReceivedNotices(server, ring.staff)).toMatchObject([{ type: 'results_amended' }]);
});

it('notifies an organiser once for a batch with an amendment and a held run', async () => {
  const ring = await createPublishedRing(5);

  await ring.syncRuns([
    createRunUpload(ring.entry, { confirmedAt: getMinutesAgo(10) }),
    createRunUpload(ring.entries[1]!),
  ]);

  expect(await listReceivedNotices(server, ring.staff)).toMatchObject([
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

  expect(await ring.syncFigures([createFiguresUpload(ring.trial)])).toMatchObject([{ code: 'COURSE_FIGURES_LOCKED' }]);
});

it('refuses to clear their SCT', async () => {
  const ring = await createPublishedRing(5);

  const answers = await ring.syncFigures([createFiguresUpload(ring.trial, { sctSeconds: null })], ring.admin);
  expect(answers).toMatchObject([{ code: 'COURSE_FIGURES_INVALID' }]);
});
