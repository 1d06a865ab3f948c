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

/** Waits until `expectedCount` connections to the test's database wait for a lock. */
export async function waitForLockWaits(server: TestServer, expectedCount: number) {
  const listLockWaits = () => server.manager.sql`
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(listLockWaits, { timeout: 30_000 }).toHaveLength(expectedCount);
}

/** Sends each request once the previous one is blocked, then commits the transaction in which `takeLocks` ran. */
export async function queueBehindTransaction<Response>(
  server: TestServer,
  takeLocks: (manager: EntityManager) => Promise<unknown>,
  requestSenders: (() => PromiseLike<Response>)[],
) {
  const responses: Promise<Response>[] = [];
  await server.manager.transaction(async (manager) => {
    await takeLocks(manager);
    for (const sendRequest of requestSenders) {
      responses.push(Promise.resolve(sendRequest()));
      await waitForLockWaits(server, responses.length);
    }
  });
  return Promise.all(responses);
}

/** Sends a request during another transaction, which commits once the request waits for one of its locks. */
export async function interleaveWithTransaction<Response>(
  server: TestServer,
  { firstWrite, sendRequest, secondWrite }: Interleaving<Response>,
) {
  const { response } = await server.manager.transaction(async (manager) => {
    await firstWrite(manager);
    const pendingResponse = Promise.resolve(sendRequest());
    await waitForLockWaits(server, 1);
    await secondWrite?.(manager);
    return { response: pendingResponse };
  });
  return response;
}
