import type { EntityManager } from 'typeorm';
import { expect } from 'vitest';
import type { TestServer } from './test-server.js';

interface Interleaving<Response> {
  /** Takes the locks that the request then waits for. */
  firstWrite: (manager: EntityManager) => Promise<unknown>;
  sendRequest: () => PromiseLike<Response>;
  /** Runs in the same transaction as `firstWrite`, while the request waits. */
  secondWrite?: (manager: EntityManager) => Promise<unknown>;
}

/** Sends a request during another transaction, which commits once the request waits for one of its locks. */
export async function interleaveWithTransaction<Response>(
  server: TestServer,
  { firstWrite, sendRequest, secondWrite }: Interleaving<Response>,
) {
  const listLockWaits = () => server.manager.sql`
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  const { response } = await server.manager.transaction(async (manager) => {
    await firstWrite(manager);
    const pendingResponse = Promise.resolve(sendRequest());
    await expect.poll(listLockWaits, { timeout: 30_000 }).not.toEqual([]);
    await secondWrite?.(manager);
    return { response: pendingResponse };
  });
  return response;
}
