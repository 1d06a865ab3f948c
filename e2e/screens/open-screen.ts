import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import { createInstance } from 'i18next';
import type { Language } from '../../src/api/generated';
import { en } from '../../src/i18n/locales/en/resources';
import { es } from '../../src/i18n/locales/es/resources';
import { pt } from '../../src/i18n/locales/pt/resources';
import { callApi, createSession, createUser, openAs, type TestUser } from '../support/accounts';
import type { ScreenContext, ScreenDefinition } from './screen-definition';

export const SCREENS: ScreenDefinition[] = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.screens.ts'))
  // Playwright collects tests synchronously, so the definitions cannot be imported dynamically.
  .flatMap((fileName) => module.require(`./${fileName}`).default);

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, 'pt-PT': { translation: pt }, es: { translation: es } },
  interpolation: { escapeValue: false },
});

const DEMO_ACCOUNTS = ['handler', 'admin', 'staff', 'judge', 'officer', 'everyone'];

function getSessionsPath() {
  return path.join(test.info().project.outputDir, 'demo-sessions.json');
}

/** Signs in to each demo account once for all workers: a new code would void the one that another worker awaits. */
export async function storeDemoSessions() {
  const sessions: Record<string, TestUser> = { newcomer: await createUser('Marta Ruiz') };
  for (const account of DEMO_ACCOUNTS) sessions[account] = await createSession(`${account}@salto.example`);
  mkdirSync(path.dirname(getSessionsPath()), { recursive: true });
  writeFileSync(getSessionsPath(), JSON.stringify(sessions));
}

function readDemoSession(account: string): TestUser {
  return JSON.parse(readFileSync(getSessionsPath(), 'utf8'))[account];
}

async function findEventId(title: string) {
  const { items } = await callApi(null, `GET /events?dateFrom=2000-01-01&search=${encodeURIComponent(title)}`);
  const event = items.find((item: { title: string }) => item.title === title);
  if (!event) throw new Error(`The demo data has no public event titled "${title}".`);
  return event.id as string;
}

async function interceptResponses(
  page: Page,
  { responseOverrides, failingPath }: ScreenDefinition,
  language: Language,
) {
  // The profile's language is replaced, so that parallel workers can share an account.
  const overrides = { ...responseOverrides, '/me': { ...responseOverrides?.['/me'], language } };
  for (const [apiPath, fields] of Object.entries(overrides)) {
    await page.route(`**/api${apiPath}`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });
  }
  if (failingPath)
    await page.route(`**/api${failingPath}`, (route) =>
      route.fulfill({ status: 500, json: { status: 500, code: 'INTERNAL_ERROR', errors: [] } }),
    );
}

async function waitUntilLoaded(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Opens `screen`. The page's locale must match `language`, which is what a visitor's app follows. */
export async function openScreen(page: Page, screen: ScreenDefinition, language: Language) {
  const user = screen.account ? readDemoSession(screen.account) : null;
  const context: ScreenContext = {
    user,
    findEventId,
    t: i18n.getFixedT(language === 'pt' ? 'pt-PT' : language) as ScreenContext['t'],
  };
  const screenPath = typeof screen.path === 'string' ? screen.path : await screen.path(context);

  await interceptResponses(page, screen, language);
  await (user ? openAs(page, user, screenPath) : page.goto(screenPath));
  await waitUntilLoaded(page);
  await screen.prepare?.(page, context);
  await waitUntilLoaded(page);
}
