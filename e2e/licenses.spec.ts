import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { createUser, openAs } from './support/accounts';
import { createDog, createFederation, createLicense } from './support/factories';

test(
  'a license request reaches the officer’s queue as pending',
  { tag: '@acceptance-03' },
  async ({ page, browser }) => {
    const federation = await createFederation();
    const handler = await createUser();
    const dog = await createDog(handler, { name: 'Faísca' });
    await openAs(page, handler, `/dogs/${dog.id}?tab=licenses`);
    await page.getByRole('button', { name: 'Request a license' }).click();
    await page.getByRole('radio', { name: federation.name }).click();
    await page.getByRole('button', { name: 'Send request' }).click();
    await page.getByRole('button', { name: 'Withdraw request' }).waitFor();

    const officerPage = await browser.newPage();
    await openAs(officerPage, federation.officer, '/queue');
    await officerPage.getByRole('button', { name: /Faísca.*Inês Carvalho/ }).click();

    await expect(officerPage.getByRole('dialog').getByText('Pending')).toBeVisible();
    await officerPage.close();
  },
);

test('a bulk approval empties the queue', async ({ page }) => {
  const federation = await createFederation();
  const handler = await createUser();
  for (const name of ['Kira', 'Zeus'])
    await createLicense(handler, await createDog(handler, { name }), federation, 'pending');
  await openAs(page, federation.officer, '/queue');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.getByRole('button', { name: 'Approve 2 licenses' }).click();

  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
});

test('the exported register has an amended number', async ({ page }) => {
  const federation = await createFederation();
  const handler = await createUser();
  await createLicense(handler, await createDog(handler, { name: 'Kira' }), federation);
  await openAs(page, federation.officer, `/federations/${federation.id}/licenses`);
  await page.getByRole('button', { name: /Kira/ }).click();
  await page.getByLabel('License number').fill('PT-77');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /Kira.*PT-77/ }).waitFor();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/PT-77,.*,Approved,1,Kira,/);
});
