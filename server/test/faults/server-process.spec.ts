import supertest from 'supertest';
import { build } from 'vite';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { DatabaseProxy } from '../../dev/harness/database-proxy.js';
import { ServerProcess } from '../../dev/harness/server-process.js';
import { createEmailAddress, createMicrochip } from '../support/factories.js';
import { createRing, createRunUpload } from '../support/ring.js';
import { getTestDatabaseUrl } from '../support/test-database.js';
import { useTestServer } from '../support/test-server.js';
import { getSortedIds, listConfirmationIds, POLL_OPTIONS, postRuns, startBlockedSync } from './blocked-sync.js';

const OUTPUT_DIRECTORY = '.build/test-server';

const server = useTestServer();

beforeAll(async () => {
  const rolldownOptions = { output: { preserveModules: true, preserveModulesRoot: 'src' } };
  await build({
    configFile: false,
    logLevel: 'error',
    build: { ssr: 'src/main.ts', outDir: OUTPUT_DIRECTORY, rolldownOptions },
  });
});

// The production entry point uses the system clock, so the fixtures' sessions must be current.
beforeEach(() => server.clock.setTime(new Date()));

/** Runs the production entry point with only the required settings and `overrides`. */
async function spawnServer(overrides: NodeJS.ProcessEnv = {}) {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM, APP_URL, SIGN_IN_CODE_SECRET } = server.configuration;
  const environment = { DATABASE_URL, SMTP_URL, MAIL_FROM, APP_URL, SIGN_IN_CODE_SECRET, ...overrides };
  const serverProcess = await ServerProcess.spawn([`${OUTPUT_DIRECTORY}/main.js`], environment);
  onTestFinished(async () => {
    await serverProcess.stop('SIGKILL');
  });
  return serverProcess;
}

async function startServer(overrides?: NodeJS.ProcessEnv) {
  return (await spawnServer(overrides)).waitUntilListening();
}

async function createRingWithUploads() {
  const ring = await createRing(server, 4);
  const confirmedAt = new Date().toISOString();
  return { ...ring, uploads: ring.entries.map((entry) => createRunUpload(entry, { confirmedAt })) };
}

it('keeps acknowledged runs when killed during a sync, and stores the others once after a restart', async () => {
  const { trial, judge, uploads } = await createRingWithUploads();
  const [acknowledged, interrupted] = [uploads.slice(0, 2), uploads.slice(2)];
  const killedProcess = await startServer();
  await postRuns(killedProcess.origin, judge, acknowledged);
  const sync = await startBlockedSync(server, killedProcess.origin, judge, interrupted);

  await killedProcess.stop('SIGKILL');
  await sync.releaseLock();
  expect(await sync.status).toBeNull();
  expect(await listConfirmationIds(server, trial.id)).toEqual(getSortedIds(acknowledged));

  await postRuns((await startServer()).origin, judge, uploads);
  expect(await listConfirmationIds(server, trial.id)).toEqual(getSortedIds(uploads));
});

it('completes a request in progress on SIGTERM, and then exits', async () => {
  const { judge, uploads } = await createRingWithUploads();
  const serverProcess = await startServer();
  const sync = await startBlockedSync(server, serverProcess.origin, judge, uploads);

  const exitStatus = serverProcess.stop('SIGTERM');
  await expect.poll(() => serverProcess.isListening(), POLL_OPTIONS).toBe(false);
  await sync.releaseLock();

  expect(await sync.status).toBe(200);
  expect(await exitStatus).toBe('SIGTERM');
});

describe('start-up', () => {
  it('fails and names each missing secret', async () => {
    const serverProcess = await spawnServer({
      DATABASE_URL: undefined,
      SMTP_URL: undefined,
      SIGN_IN_CODE_SECRET: undefined,
    });

    expect(await serverProcess.exitStatus).toBe(1);
    expect(serverProcess.output).toMatch(/DATABASE_URL.*SMTP_URL.*SIGN_IN_CODE_SECRET/s);
  });

  it('fails on a short secret without printing it', async () => {
    const serverProcess = await spawnServer({ SIGN_IN_CODE_SECRET: 'hunter2' });

    expect(await serverProcess.exitStatus).toBe(1);
    expect(serverProcess.output).not.toContain('hunter2');
  });

  it('fails on a database with pending migrations', async () => {
    const databaseUrl = getTestDatabaseUrl('unmigrated');
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));
    const serverProcess = await spawnServer({ DATABASE_URL: databaseUrl });

    expect(await serverProcess.exitStatus).toBe(1);
    expect(serverProcess.output).toContain('npm run migrate');
  });
});

it('logs no secret or personal data at the debug level, also when requests fail', async () => {
  const proxy = new DatabaseProxy(server.configuration.DATABASE_URL);
  onTestFinished(() => proxy.stop());
  const databaseUrl = await proxy.start();
  const serverProcess = await startServer({ LOG_LEVEL: 'debug', DATABASE_URL: databaseUrl });
  const client = supertest.agent(`${serverProcess.origin}/api`);
  const email = createEmailAddress();
  const microchip = createMicrochip();

  await client.post('/auth/code/request').send({ email }).expect(204);
  const code = server.mailbox.getSignInCode(email);
  const { token } = (await client.post('/auth/code/verify').send({ email, code }).expect(200)).body;
  client.auth(token, { type: 'bearer' });
  await client.get('/events').query({ search: microchip }).expect(200);
  await client.get('/missing').query({ search: microchip }).expect(404);
  server.mailbox.isAvailable = false;
  await client.post('/auth/code/request').send({ email }).expect(503);
  proxy.startOutage();
  await client.post('/auth/code/verify').send({ email, code }).expect(503);
  await serverProcess.stop();

  const { username, password } = new URL(databaseUrl);
  const secrets = [email, token, microchip, `${username}:${password}@`, server.configuration.SIGN_IN_CODE_SECRET];
  expect(serverProcess.output).toContain('/api/auth/code/verify');
  expect(secrets.filter((secret) => serverProcess.output.includes(secret))).toEqual([]);
  // The code's digits can occur by chance within a timestamp.
  expect(serverProcess.output).not.toMatch(new RegExp(`["\\s]${code}\\b`));
});
