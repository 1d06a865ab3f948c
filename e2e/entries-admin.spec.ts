import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { callApi, createUser, openAs } from './support/accounts';
import { createEligibleDog, createEvent, type TestClub } from './support/factories';
import { test } from './support/fixtures';

async function openEntries(page: Page, club: TestClub, dogNames: string[], entryLimit?: number) {
  const [event, handler] = await Promise.all([createEvent(club, {}, { entryLimit }), createUser('João Muñoz')]);
  for (const name of dogNames) {
    const dog = await createEligibleDog(handler, club.federation, { name });
    await callApi(handler, 'POST /entries', { dogId: dog.id, trialIds: event.trials.map(({ id }) => id) });
  }
  await openAs(page, club.admin, `/events/${event.id}/manage/entries`);
}

test('an organiser accepts all entries without warnings', async ({ page, club }) => {
  await openEntries(page, club, ['Kira', 'Zeus']);

  await page.getByRole('button', { name: 'Accept 4 without warnings' }).click();
  await page.getByRole('button', { name: 'Accept 4 entries' }).click();

  await expect(page.getByRole('radio', { name: 'Accepted 4' })).toBeVisible();
});

test('an organiser rejects a dog and reverses the rejection', async ({ page, club }) => {
  await openEntries(page, club, ['Kira']);

  await page.getByRole('button', { name: 'Reject Kira' }).click();
  await page.getByLabel('Reason').fill('Entry fee unpaid');
  await page.getByRole('button', { name: 'Reject 2 entries' }).click();
  await page.getByRole('radio', { name: 'Rejected 2' }).click();
  await page.getByRole('button', { name: 'Reinstate Kira' }).click();

  await expect(page.getByRole('radio', { name: 'Accepted 2' })).toBeVisible();
});

test('an organiser raises the limits of full trials to accept a waitlisted dog', async ({ page, club }) => {
  await openEntries(page, club, ['Kira', 'Zeus'], 1);
  await page.getByRole('button', { name: 'Accept 2 without warnings' }).click();
  await page.getByRole('button', { name: 'Accept 2 entries' }).click();
  await page.getByRole('radio', { name: 'Accepted 2' }).waitFor();

  await page.getByRole('radio', { name: /^Waitlist/ }).click();
  await page.getByRole('button', { name: 'Accept Zeus' }).click();
  await page.getByRole('button', { name: 'Raise and accept' }).click();

  await expect(page.getByRole('radio', { name: 'Accepted 4' })).toBeVisible();
});

test('the downloaded CSV keeps accents and keeps a formula as text', async ({ page, club }) => {
  await openEntries(page, club, ['=1+1']);
  await page.getByRole('button', { name: 'More actions' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export CSV' }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF.*,'=1\+1,.*,João Muñoz,/s);
});

test.describe('by keyboard', () => {
  test.use({ viewport: { width: 1360, height: 840 } });

  test('Space selects the focused dog', async ({ page, club }) => {
    await openEntries(page, club, ['Kira']);

    await page.getByRole('checkbox', { name: 'Select Kira' }).press('Space');

    await expect(page.getByText('1 dog selected')).toBeVisible();
  });

  test('Tab continues with the next dog after one is accepted', async ({ page, club }) => {
    await openEntries(page, club, ['Kira', 'Nala', 'Zeus']);
    await page.getByRole('button', { name: 'Accept Nala' }).press('Enter');
    await expect(page.getByRole('checkbox', { name: 'Select Nala' })).toBeHidden();

    await page.keyboard.press('Tab');

    await expect(page.getByRole('checkbox', { name: 'Select Zeus' })).toBeFocused();
  });
});
