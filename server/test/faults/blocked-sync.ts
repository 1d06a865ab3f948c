import { onTestFinished } from 'vitest';
import type { RunUpload } from '../../src/runs/run-sync.schemas.js';
import { waitForLockWaits } from '../support/concurrent-transaction.js';
import type { TestServer } from '../support/test-server.js';

export const POLL_OPTIONS = { timeout: 30_000 };

/** Uploads `runs` to the instance at `origin`. Returns the HTTP status, or null when the connection fails. */
export function postRuns(origin: string, judge: { token: string }, runs: RunUpload[]) {
  return fetch(`${origin}/api/runs/sync`, {
    method: 'POST',
    headers: { authorization: `Bearer ${judge.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ runs }),
  }).then(
    (response) => response.status,
    () => null,
  );
}

/**
 * Starts a sync and holds it inside its transaction, after it has inserted its rows: the revision trigger waits
 * for a lock on the trial. `releaseLock` lets it continue.
 */
export async function startBlockedSync(
  server: TestServer,
  origin: string,
  judge: { token: string },
  runs: RunUpload[],
) {
  const lockHolder = server.manager.dataSource.createQueryRunner();
  onTestFinished(() => lockHolder.release());
  await lockHolder.startTransaction();
  await lockHolder.sql`SELECT FROM trials WHERE id = ${runs[0]!.trialId} FOR NO KEY UPDATE`;

  const status = postRuns(origin, judge, runs);
  await waitForLockWaits(server, 1);
  return { status, releaseLock: () => lockHolder.rollbackTransaction() };
}

export async function listConfirmationIds(server: TestServer, trialId: string) {
  const rows: { id: string }[] = await server.manager.sql`
    SELECT id FROM run_confirmations WHERE trial_id = ${trialId} ORDER BY id`;
  return rows.map(({ id }) => id);
}

export function getSortedIds(uploads: RunUpload[]) {
  return uploads.map(({ id }) => id).sort();
}
