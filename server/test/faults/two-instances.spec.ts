import { expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { createEmailAddress } from '../support/factories.js';
import { createRing, createRunUpload, getMinutesAgo } from '../support/ring.js';
import { getTestDatabaseUrl } from '../support/test-database.js';
import { useTestServer } from '../support/test-server.js';
import { postRuns } from './blocked-sync.js';

// reminders.spec.ts tests that two instances send one reminder.
const server = useTestServer();

it.each(['results', 'startlist'])(
  'does not serve a stale %s poll after a write through the other instance',
  async (route) => {
    const ring = await createRing(server);
    const client = (await server.startOtherInstance()).createClient(ring.handler);
    const path = `/trials/${ring.trial.id}/${route}`;
    const { headers } = await client.get(path).expect(200);

    await ring.syncRuns([createRunUpload(ring.entry)]);

    expect((await client.get(path).set('If-None-Match', headers.etag!)).body.runCount).toBe(1);
  },
);

it("accepts the other instance's ETag", async () => {
  const ring = await createRing(server);
  const other = await server.startOtherInstance();
  const path = `/trials/${ring.trial.id}/results`;
  const { headers } = await server.createClient(ring.handler).get(path).expect(200);

  expect((await other.createClient(ring.handler).get(path).set('If-None-Match', headers.etag!)).status).toBe(304);
});

it('shows the later confirmation on both when each receives one at the same time', async () => {
  const ring = await createRing(server);
  const other = await server.startOtherInstance();

  await Promise.all([
    ring.syncRuns([createRunUpload(ring.entry, { faults: 1, confirmedAt: getMinutesAgo(2) })]),
    postRuns(other.origin, ring.admin, [createRunUpload(ring.entry, { faults: 2, confirmedAt: getMinutesAgo(1) })]),
  ]);

  for (const instance of [server, other]) {
    const { body } = await instance.createClient(ring.handler).get(`/trials/${ring.trial.id}/results`);
    expect(body.items).toMatchObject([{ faults: 2 }]);
  }
});

it('starts several at the same time on a new database', async () => {
  const databaseUrl = getTestDatabaseUrl('first_start');
  await createDatabaseIfMissing(databaseUrl, getTestDatabaseUrl('template'));
  onTestFinished(() => dropDatabase(databaseUrl));

  const starts = await Promise.allSettled(
    Array.from({ length: 3 }, () => server.startOtherInstance({ DATABASE_URL: databaseUrl })),
  );

  expect(starts.filter(({ status }) => status === 'rejected')).toEqual([]);
});

it('shares rate limits', async () => {
  const other = await server.startOtherInstance();
  const email = createEmailAddress();
  const requestCode = () => server.createClient().post('/auth/code/request').send({ email }).expect(204);
  await Promise.all(Array.from({ length: 10 }, requestCode));

  expect((await other.createClient().post('/auth/code/request').send({ email })).body.code).toBe('RATE_LIMITED');
});

it('refuses a session that the other instance revoked', async () => {
  const { handler } = await createRing(server);
  const client = (await server.startOtherInstance()).createClient(handler);
  await client.get('/me').expect(200);

  await server.createClient(handler).delete('/auth/session').expect(204);

  expect((await client.get('/me')).status).toBe(401);
});
