import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.use({ locale: 'pt-PT' });

test('a date field spells its value out in the language of the app', async ({ page }) => {
  await page.goto('/events');
  await page.getByRole('button', { name: 'Datas' }).click();
  await page.getByRole('radio', { name: 'Escolher datas' }).click();

  await page.getByLabel('De', { exact: true }).fill('2030-01-11');
  await page.getByLabel('Até').focus();

  await expect(page.getByText('11 de janeiro de 2030')).toBeVisible();
});
