import { expect, test } from '@playwright/test';
import { callApi, createEmailAddress, createUser, openAs, signInWithCode } from './support/accounts';

const DARK_BACKGROUND = 'rgb(23, 18, 15)';

test('a new user signs in with a mailed code, sets up a profile and reaches Home', async ({ page }) => {
  await page.goto('/');
  await signInWithCode(page, createEmailAddress());
  await page.getByLabel('Your name').fill('Marta Ruiz');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: /Marta/ })).toBeVisible();
});

test('a session survives a reload', async ({ page }) => {
  const { email } = await createUser('Marta Ruiz');
  await page.goto('/');
  await signInWithCode(page, email);
  await page.getByRole('heading', { name: /Marta/ }).waitFor();
  await page.reload();

  await expect(page.getByRole('heading', { name: /Marta/ })).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ page }) => {
  const user = await createUser('Marta Ruiz');
  await openAs(page, user, '/');
  await page.getByRole('heading', { name: /Marta/ }).waitFor();
  await callApi(user, 'DELETE /auth/session');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('a form keeps its text when the session is revoked and the user signs in again', async ({ page }) => {
  const user = await createUser();
  await openAs(page, user, '/settings/profile');
  await page.getByLabel('Your name').fill('Inês Matos');
  await callApi(user, 'DELETE /auth/session');
  await page.getByRole('button', { name: 'Save' }).click();
  await signInWithCode(page, user.email);

  await expect(page.getByLabel('Your name')).toHaveValue('Inês Matos');
});

test.describe('in dark mode', { tag: '@acceptance-12' }, () => {
  test.use({ colorScheme: 'dark' });

  test('the splash is dark', async ({ page }) => {
    await page.route('**/*.js', (route) => route.abort());
    await page.goto('/');

    await expect(page.locator('body')).toHaveCSS('background-color', DARK_BACKGROUND);
  });

  test('sign-in is dark', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByTestId('auth-frame')).toHaveCSS('background-color', DARK_BACKGROUND);
  });
});
