import { expect, it, onTestFinished } from 'vitest';
import { DatabaseProxy } from '../../dev/harness/database-proxy.js';
import { createRing, createRunUpload } from '../support/ring.js';
import { useTestServer } from '../support/test-server.js';
import { getSortedIds, listConfirmationIds, POLL_OPTIONS, postRuns, startBlockedSync } from './blocked-sync.js';

const server = useTestServer();

async function startProxiedInstance() {
  const proxy = new DatabaseProxy(server.configuration.DATABASE_URL);
  onTestFinished(() => proxy.stop());
  const { origin } = await server.startOtherInstance({ DATABASE_URL: await proxy.start() });
  const getStatus = async (path: string) => (await fetch(`${origin}/api${path}`)).status;
  return { proxy, origin, getStatus };
}

it('answers reads with 503 during an outage, and recovers without a restart', async () => {
  const { proxy, getStatus } = await startProxiedInstance();

  proxy.startOutage();
  expect(await getStatus('/events')).toBe(503);

  proxy.endOutage();
  await expect.poll(() => getStatus('/events'), POLL_OPTIONS).toBe(200);
});

it('is live but not ready during an outage', async () => {
  const { proxy, getStatus } = await startProxiedInstance();

  proxy.startOutage();

  expect([await getStatus('/health/live'), await getStatus('/health/ready')]).toEqual([200, 503]);
});

it('answers 503 and stores nothing when the connection drops inside a transaction', async () => {
  const { proxy, origin } = await startProxiedInstance();
  const ring = await createRing(server);
  const sync = await startBlockedSync(server, origin, ring.judge, [createRunUpload(ring.entry)]);

  proxy.startOutage();
  await sync.releaseLock();

  expect(await sync.status).toBe(503);
  expect(await listConfirmationIds(server, ring.trial.id)).toEqual([]);
});

it('stores every run exactly once when connections drop repeatedly under load', async () => {
  const { proxy, origin } = await startProxiedInstance();
  const ring = await createRing(server, 40);
  const uploads = ring.entries.map((entry) => createRunUpload(entry));
  const statuses: (number | null)[] = [];

  // As in the app, a run is sent again until it is acknowledged, and never after that.
  await Promise.all(
    uploads.map(async (upload, index) => {
      const uploadRun = async () => {
        const status = await postRuns(origin, ring.judge, [upload]);
        statuses.push(status);
        return status;
      };
      await expect.poll(uploadRun, POLL_OPTIONS).toBe(200);
      if (index % 5 === 0) {
        proxy.startOutage();
        proxy.endOutage();
      }
    }),
  );

  expect(new Set(statuses)).toEqual(new Set([200, 503]));
  expect(await listConfirmationIds(server, ring.trial.id)).toEqual(getSortedIds(uploads));
  expect(await ring.listRuns()).toHaveLength(uploads.length);
});
