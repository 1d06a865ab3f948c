import { expect, type Page } from '@playwright/test';
import { callApi, createUser, openAs, signInWithCode } from './support/accounts';
import { createEligibleDog, createEvent } from './support/factories';
import { test } from './support/fixtures';

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
  await page.getByRole('tab', { name, selected: true }).waitFor();
}

/** Presses Back or Forward once for each of `expectedPaths`. */
async function expectHistory(page: Page, direction: 'goBack' | 'goForward', expectedPaths: string[]) {
  for (const expectedPath of expectedPaths) {
    await page[direction]();
    await expect(page).toHaveURL(expectedPath);
  }
}

async function openChangedForm(page: Page) {
  await openAs(page, await createUser(), '/dogs');
  await page.getByRole('button', { name: 'Add a dog' }).first().click();
  await page.getByLabel('Name', { exact: true }).fill('Kira');
}

test('Back and Forward revisit every tab in order', async ({ page }) => {
  await openAs(page, await createUser(), '/');
  for (const name of ['Dogs', 'Home', 'Settings', 'Dogs']) await openTab(page, name);

  await expectHistory(page, 'goBack', ['/settings', '/', '/dogs', '/']);
  await expectHistory(page, 'goForward', ['/dogs', '/', '/settings']);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('Back returns from My entries to the entry confirmation', async ({ page, club }) => {
  const [event, handler] = await Promise.all([createEvent(club), createUser()]);
  await createEligibleDog(handler, club.federation);
  await openAs(page, handler, `/events/${event.id}`);
  for (const name of ['Enter', 'Select all', 'Enter Faísca in 2 trials', 'See my entries'])
    await page.getByRole('button', { name, exact: true }).click();
  await page.waitForURL('/entries');
  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Faísca’s entry is in' })).toBeVisible();
});

test('Back returns from a notice’s tab to the notice list', async ({ page, club }) => {
  const [event, handler] = await Promise.all([createEvent(club), createUser()]);
  const dog = await createEligibleDog(handler, club.federation);
  await callApi(handler, 'POST /entries', { dogId: dog.id, trialIds: [event.trials[0].id] });
  await openAs(page, handler, '/');
  await page.getByRole('button', { name: /^Notices/ }).click();
  await page.waitForURL('/notices');
  await page.getByRole('button', { name: event.title }).click();
  await page.waitForURL('/entries');

  await expectHistory(page, 'goBack', ['/notices', '/']);
  await expectHistory(page, 'goForward', ['/notices', '/entries']);
});

test('Back after sign-in returns to the page before sign-in', async ({ page }) => {
  const { email } = await createUser('Marta Ruiz');
  await page.goto('/rankings');
  await page.getByRole('tab', { name: 'Sign in' }).click();
  await signInWithCode(page, email);
  await page.getByRole('heading', { name: /Marta/ }).waitFor();

  await expectHistory(page, 'goBack', ['/rankings']);
  await expectHistory(page, 'goForward', ['/']);
});

test('Back from a private page that needed sign-in returns to the public page', async ({ page, club }) => {
  const [event, { email }] = await Promise.all([createEvent(club), createUser()]);
  await page.goto(`/events/${event.id}`);
  await page.getByRole('button', { name: 'Enter', exact: true }).click();
  await signInWithCode(page, email);
  await page.waitForURL(`/events/${event.id}/enter`);

  await expectHistory(page, 'goBack', [`/events/${event.id}`]);
});

test('Back after sign-out shows sign-in in place of a private page', async ({ page }) => {
  await openAs(page, await createUser(), '/dogs');
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.waitForURL('/sign-in');

  await expectHistory(page, 'goBack', ['/sign-in?returnTo=%2Fdogs']);
});

test('reloading a changed form asks first, and declining keeps the text', async ({ page }) => {
  await openChangedForm(page);
  const dialogPromise = page.waitForEvent('dialog');
  // `page.reload()` would wait for a navigation that never happens.
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const dialog = await dialogPromise;
  await dialog.dismiss();

  expect(dialog.type()).toBe('beforeunload');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Kira');
});

test.describe('with the sidebar', () => {
  test.use({ viewport: { width: 1360, height: 840 } });

  test('Back returns from a tab to the stacked screen', async ({ page }) => {
    await openAs(page, await createUser(), '/settings');
    await page.getByRole('button', { name: 'Edit profile' }).click();
    await page.waitForURL('/settings/profile');
    await openTab(page, 'Dogs');

    await expectHistory(page, 'goBack', ['/settings/profile', '/settings']);
  });

  test('opening a tab asks before it discards a changed form', async ({ page }) => {
    await openChangedForm(page);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Discard', exact: true }).click();

    await expect(page).toHaveURL('/settings');
  });
});
