import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { createApplication } from '../src/create-application.js';
import { JobsService } from '../src/jobs/jobs.service.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

/** Starts a TCP proxy to the test database. During an outage it drops every connection, as a restart does. */
async function startDatabaseProxy() {
  const url = new URL(server.configuration.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const state = { isAvailable: true, refusedCount: 0 };
  const proxy = createServer((socket) => {
    if (!state.isAvailable) {
      state.refusedCount++;
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await new Promise<void>((resolve) => proxy.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  function startOutage() {
    state.isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }
  return { databaseUrl: url.href, state, startOutage };
}

it('resumes after a PostgreSQL outage that starts while a job is active', async () => {
  const proxy = await startDatabaseProxy();
  const instance = await createApplication({ ...server.configuration, DATABASE_URL: proxy.databaseUrl });
  const jobsService = instance.get(JobsService);
  const handledJobNames: string[] = [];
  jobsService.registerQueue('test', async ({ name }: { name: string }) => {
    handledJobNames.push(name);
    if (name === 'first') proxy.startOutage();
  });
  await instance.init();
  onTestFinished(() => instance.close());

  await jobsService.enqueueJobs(server.manager, 'test', [{ name: 'first' }]);
  await expect.poll(() => proxy.state.refusedCount, { timeout: 30_000 }).toBeGreaterThan(5);
  await jobsService.enqueueJobs(server.manager, 'test', [{ name: 'second' }]);
  proxy.state.isAvailable = true;

  await expect.poll(() => handledJobNames, { timeout: 30_000 }).toEqual(['first', 'second']);
});
