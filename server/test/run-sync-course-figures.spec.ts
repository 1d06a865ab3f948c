import { expect, it } from 'vitest';
import { Event } from '../src/events/event.entity.js';
import { Trial } from '../src/events/trial.entity.js';
import { createFiguresUpload, createRing, getMinutesAgo } from './support/ring.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const getTrial = (trial: Trial) => server.manager.findOneByOrFail(Trial, { id: trial.id });
const getEvent = (event: Event) => server.manager.findOneByOrFail(Event, { id: event.id });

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
