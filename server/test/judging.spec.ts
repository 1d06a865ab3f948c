import { expect, it } from 'vitest';
import { Trial } from '../src/events/trial.entity.js';
import type { JudgingTrial } from '../src/runs/judging.schemas.js';
import { createFactories } from './support/factories.js';
import { createRing, createRunUpload } from './support/ring.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createTrial } = createFactories(server);

async function downloadTrials(user: { token: string }): Promise<JudgingTrial[]> {
  return (await server.createClient(user).get('/judging/trials').expect(200)).body.trials;
}

it('downloads the fault rules and the starters in order, with their runs', async () => {
  const ring = await createRing(server);
  await ring.syncRuns([createRunUpload(ring.entry, { faults: 1, timeSeconds: 38.2 })]);

  expect(await downloadTrials(ring.judge)).toMatchObject([
    {
      id: ring.trial.id,
      model: { faultPoints: 5, maxRefusals: 3 },
      starters: [
        { bib: 1, dogName: 'Dog 1', run: { faults: 1, timeSeconds: 38.2 } },
        { bib: 2, dogName: 'Dog 2', run: null, confirmedAt: null },
      ],
    },
  ]);
});

it('includes the confirmation time of a void', async () => {
  const ring = await createRing(server, 1);
  const upload = createRunUpload(ring.entry, { isVoid: true });
  await ring.syncRuns([upload]);

  expect(await downloadTrials(ring.judge)).toMatchObject([
    { starters: [{ run: null, confirmedAt: upload.confirmedAt }] },
  ]);
});

it('includes a run confirmed after an earlier download', async () => {
  const ring = await createRing(server, 1);
  await downloadTrials(ring.judge);

  await ring.syncRuns([createRunUpload(ring.entry, { faults: 2 })]);

  expect(await downloadTrials(ring.judge)).toMatchObject([{ starters: [{ run: { faults: 2 } }] }]);
});

it('downloads from yesterday to a week ahead', async () => {
  const ring = await createRing(server, 0);
  for (const date of ['2027-02-27', '2027-02-28', '2027-03-08', '2027-03-09']) await createTrial(ring.event, { date });

  const trials = await downloadTrials(ring.judge);
  expect(trials.map((trial) => trial.date)).toEqual(['2027-02-28', '2027-03-01', '2027-03-08']);
});

it('omits the starters of an unpublished start list', async () => {
  const ring = await createRing(server);
  await server.manager.update(Trial, ring.trial.id, { startListPublished: false });

  expect(await downloadTrials(ring.judge)).toMatchObject([{ starters: [] }]);
});

it('downloads nothing for a member who cannot score', async () => {
  const ring = await createRing(server);

  expect(await downloadTrials(ring.staff)).toEqual([]);
});

it('marks the open entry', async () => {
  const { judge, trial, entry } = await createRing(server);
  await server.createClient(judge).put(`/judging/trials/${trial.id}/open-entry`).send({ entryId: entry.id });

  expect(await server.manager.findOneBy(Trial, { id: trial.id })).toMatchObject({
    openEntryId: entry.id,
    openEntrySetAt: server.clock.now(),
  });
});

it('refuses to open an entry of another trial', async () => {
  const [{ judge, trial }, { entry }] = [await createRing(server), await createRing(server)];

  const { body } = await server
    .createClient(judge)
    .put(`/judging/trials/${trial.id}/open-entry`)
    .send({ entryId: entry.id });
  expect(body.code).toBe('RUN_ENTRY_UNKNOWN');
});
