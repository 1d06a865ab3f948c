import { expect, it, onTestFinished } from 'vitest';
import { useTestServer } from '../support/test-server.js';

/** The default of pg's pool. */
const POOL_SIZE = 10;

const server = useTestServer();

/** Takes every connection of the server's pool, and returns the function that releases them. */
async function exhaustPool() {
  const queryRunners = Array.from({ length: POOL_SIZE }, () => server.manager.dataSource.createQueryRunner());
  const releaseConnections = async () => {
    await Promise.all(queryRunners.map((queryRunner) => queryRunner.release()));
  };
  onTestFinished(releaseConnections);
  await Promise.all(queryRunners.map((queryRunner) => queryRunner.connect()));
  return releaseConnections;
}

it('answers 503 when no connection becomes free before the timeout, and recovers when one does', async () => {
  const releaseConnections = await exhaustPool();
  expect((await server.createClient().get('/events')).body).toMatchObject({ status: 503, code: 'SERVICE_UNAVAILABLE' });

  await releaseConnections();
  expect((await server.createClient().get('/events')).status).toBe(200);
});
