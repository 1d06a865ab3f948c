import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium';
import { APP_URL, IS_SERVER_MANAGED, SERVER_ENVIRONMENT } from './e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    // These projects need the untouched demo data, so they run in a separate invocation from e2e.
    { name: 'demo-sessions', testDir: 'e2e/screens', testMatch: '*.setup.ts' },
    { name: 'accessibility', testDir: 'e2e/screens', testMatch: '*.check.ts', dependencies: ['demo-sessions'] },
    {
      name: 'screenshots',
      testDir: 'e2e/screens',
      testMatch: '*.capture.ts',
      dependencies: ['demo-sessions'],
      teardown: 'contact-sheets',
    },
    { name: 'contact-sheets', testDir: 'e2e/screens', testMatch: '*.teardown.ts' },
    { name: 'bench', testDir: 'e2e/bench', testMatch: '*.bench.ts', workers: 1, timeout: 600_000 },
  ],
  webServer: IS_SERVER_MANAGED
    ? {
        command: 'npm run dev:reset && node .build/dev/main.js',
        cwd: 'server',
        env: SERVER_ENVIRONMENT,
        url: `${APP_URL}/api/health/ready`,
        timeout: 180_000,
      }
    : undefined,
});
