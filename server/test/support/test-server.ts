import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import supertest from 'supertest';
import { DataSource, type EntityManager } from 'typeorm';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { readDevEnvironment } from '../../dev/environment.js';
import { TestMailbox } from '../../dev/harness/test-mailbox.js';
import { type Configuration, parseConfiguration } from '../../src/configuration/configuration.js';
import { createApplication } from '../../src/create-application.js';
import { TEST_START_TIME, TestClock } from './test-clock.js';
import { recreateTestDatabase } from './test-database.js';

function createApiClient(apiUrl: string, user?: { token: string }) {
  const client = supertest.agent(apiUrl);
  return user ? client.auth(user.token, { type: 'bearer' }) : client;
}

export class TestServer {
  readonly clock = new TestClock();
  readonly mailbox = new TestMailbox();
  configuration: Configuration;
  application: NestFastifyApplication;
  manager: EntityManager;
  apiUrl: string;

  async start(environment: NodeJS.ProcessEnv) {
    this.configuration = parseConfiguration({
      ...readDevEnvironment(),
      DATABASE_URL: await recreateTestDatabase(),
      SMTP_URL: await this.mailbox.start(),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...environment,
    });
    this.application = await createApplication(this.configuration, this.clock);
    await this.application.listen(0, '127.0.0.1');
    this.manager = this.application.get(DataSource).manager;
    this.apiUrl = `${await this.application.getUrl()}/api`;
  }

  async stop() {
    await this.application.close();
    await this.mailbox.stop();
  }

  /** Returns an HTTP client for the API, signed in as `user` or anonymous. */
  createClient(user?: { token: string }) {
    return createApiClient(this.apiUrl, user);
  }

  /** Starts another instance on the same database. It stops when the current test ends. */
  async startOtherInstance(overrides: Partial<Configuration> = {}) {
    const application = await createApplication({ ...this.configuration, ...overrides }, this.clock);
    onTestFinished(() => application.close());
    await application.listen(0, '127.0.0.1');
    const origin = await application.getUrl();
    return { origin, createClient: (user?: { token: string }) => createApiClient(`${origin}/api`, user) };
  }
}

/** Runs one server and one database for the calling test file. Tests share them, so each creates its own records. */
export function useTestServer(environment: NodeJS.ProcessEnv = {}) {
  const server = new TestServer();
  beforeAll(() => server.start(environment));
  beforeEach(() => {
    server.clock.setTime(TEST_START_TIME);
    server.mailbox.isAvailable = true;
  });
  afterAll(() => server.stop());
  return server;
}
