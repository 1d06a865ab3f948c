import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const devEnvironment = { ...parseEnv(readFileSync('server/dev/defaults.env', 'utf8')), ...process.env } as Record<
  string,
  string
>;

/** With `E2E_APP_URL` set, the tests use the running `npm run dev` instead of starting a server. */
export const IS_SERVER_MANAGED = !process.env.E2E_APP_URL;

function createManagedEnvironment() {
  const databaseUrl = new URL(devEnvironment.DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  return {
    DATABASE_URL: databaseUrl.href,
    HOST: '127.0.0.1',
    PORT: '4300',
    APP_URL: 'http://localhost:4300',
    SMTP_URL: 'smtp://127.0.0.1:4325',
    MAIL_INBOX_PORT: '4380',
    WEB_DIRECTORY: path.resolve('dist/web'),
  };
}

export const SERVER_ENVIRONMENT: Record<string, string> = {
  ...devEnvironment,
  ...(IS_SERVER_MANAGED && createManagedEnvironment()),
};

export const APP_URL = process.env.E2E_APP_URL ?? SERVER_ENVIRONMENT.APP_URL;
export const API_URL = `http://127.0.0.1:${SERVER_ENVIRONMENT.PORT ?? 3000}/api`;
export const INBOX_URL = `http://127.0.0.1:${SERVER_ENVIRONMENT.MAIL_INBOX_PORT}`;
