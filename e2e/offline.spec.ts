import { expect, type Page, test } from '@playwright/test';
import { createUser, openAs } from './support/accounts';
import { createDog } from './support/factories';

async function openDogs(page: Page) {
  const user = await createUser();
  await createDog(user, { name: 'Pipoca' });
  await openAs(page, user, '/dogs');
  await page.getByText('Pipoca').waitFor();
}

test('a restart without the server shows the saved dogs under the offline banner', async ({ page }) => {
  await openDogs(page);
  await page.waitForFunction(() => localStorage.getItem('salto.state.v1.responseCache')?.includes('Pipoca'));
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();

  await expect(page.getByText('Pipoca')).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeVisible();
});

test('saving is disabled while offline and enabled again on reconnection', async ({ page, context }) => {
  await openAs(page, await createUser(), '/settings/profile');
  const saveButton = page.getByRole('button', { name: 'Save' });
  await page.getByLabel('Your name').fill('Marta Ruiz');

  await context.setOffline(true);
  await expect(saveButton).toBeDisabled();
  await context.setOffline(false);
  await expect(saveButton).toBeEnabled();
});
