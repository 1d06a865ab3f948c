import { expect } from 'vitest';
import type { TestServer } from './test-server.js';

/** Waits until every due job has completed or has failed and is waiting for its retry. */
export async function waitForJobs(server: TestServer) {
  const listDueJobs = () => server.manager.sql`
    SELECT name FROM pgboss.job WHERE state = 'active' OR (state IN ('created', 'retry') AND start_after <= now())`;
  await expect.poll(listDueJobs, { timeout: 30_000, interval: 100 }).toEqual([]);
}

/** Runs the failed jobs without their retry delay, which follows the database's clock and not the test clock. */
export async function retryFailedJobs(server: TestServer) {
  await server.manager.sql`UPDATE pgboss.job SET start_after = now() WHERE state = 'retry'`;
  await waitForJobs(server);
}
