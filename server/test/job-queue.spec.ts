import { expect, it, onTestFinished } from 'vitest';
import { DatabaseProxy } from '../dev/harness/database-proxy.js';
import { createApplication } from '../src/create-application.js';
import { JobsService } from '../src/jobs/jobs.service.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

it('resumes after a PostgreSQL outage that starts while a job is active', async () => {
  const proxy = new DatabaseProxy(server.configuration.DATABASE_URL);
  onTestFinished(() => proxy.stop());
  const instance = await createApplication({ ...server.configuration, DATABASE_URL: await proxy.start() });
  const jobsService = instance.get(JobsService);
  const handledJobNames: string[] = [];
  jobsService.registerQueue('test', async ({ name }: { name: string }) => {
    handledJobNames.push(name);
    if (name === 'first') proxy.startOutage();
  });
  await instance.init();
  onTestFinished(() => instance.close());

  await jobsService.enqueueJobs(server.manager, 'test', [{ name: 'first' }]);
  await expect.poll(() => proxy.refusedConnectionCount, { timeout: 30_000 }).toBeGreaterThan(5);
  await jobsService.enqueueJobs(server.manager, 'test', [{ name: 'second' }]);
  proxy.endOutage();

  await expect.poll(() => handledJobNames, { timeout: 30_000 }).toEqual(['first', 'second']);
});
