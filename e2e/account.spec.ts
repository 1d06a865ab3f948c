import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { callApi, createSession, createUser, openAs } from './support/accounts';
import { createDog, createEligibleDog, createEvent, enterDogsAndClose, publishStartLists } from './support/factories';
import { test } from './support/fixtures';

async function chooseLanguage(page: Page, languageName: string) {
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: languageName }).click();
}

async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test(
  'switching to Spanish changes every mounted screen without a reload',
  { tag: '@acceptance-11' },
  async ({ page }) => {
    await openAs(page, await createUser(), '/dogs');
    await page.getByText('Add your first dog').first().waitFor();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await chooseLanguage(page, 'Español');
    await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();

    await page.getByRole('tab', { name: 'Perros' }).click();
    await expect(page.getByText('Añade tu primer perro').first()).toBeVisible();
  },
);

test('the language follows the account to another device', async ({ page, browser }) => {
  const user = await createUser();
  await openAs(page, user, '/settings');
  await chooseLanguage(page, 'Português');
  await expect.poll(async () => (await callApi(user, 'GET /me')).language).toBe('pt');

  const otherPage = await browser.newPage();
  await openAs(otherPage, await createSession(user.email), '/settings');
  await expect(otherPage.getByRole('heading', { name: 'Definições' })).toBeVisible();
});

test('a passkey added from the offer on Home signs the user in', async ({ page }) => {
  await addVirtualAuthenticator(page);
  await openAs(page, await createUser('Marta Ruiz'), '/');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await page.getByText('Passkey added').waitFor();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('button', { name: 'Use a passkey' }).click();
  await expect(page.getByRole('heading', { name: /Marta/ })).toBeVisible();
});

test('a notice leads from the bell to its subject', async ({ page, club }) => {
  const handler = await createUser();
  const dog = await createEligibleDog(handler, club.federation);
  const event = await createEvent(club);
  await callApi(handler, 'POST /entries', { dogId: dog.id, trialIds: [event.trials[0].id] });
  await openAs(page, handler, '/');

  await page.getByRole('button', { name: 'Notices, 2 unread' }).click();
  await page.getByRole('button', { name: 'Entry sent: Open do Vouga' }).click();
  await expect(page).toHaveURL('/entries');
});

test('the downloaded data has the dog’s microchip', async ({ page }) => {
  const user = await createUser();
  const { microchip } = await createDog(user);
  await openAs(page, user, '/settings');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).dogs).toMatchObject([{ microchip }]);
});

test('deleting the account revokes its session and leaves a visitor', async ({ page }) => {
  const user = await createUser();
  await openAs(page, user, '/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByRole('button', { name: 'Browse events', exact: true }).click();

  await expect(page).toHaveURL('/events');
  await expect(callApi(user, 'GET /me')).rejects.toThrow('401');
});

test('a club’s only admin is led to its staff list instead of deletion', async ({ page, club }) => {
  await openAs(page, club.admin, '/settings/delete-account');
  await page.getByText('You’re this club’s only admin').waitFor();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await page.getByRole('button', { name: 'Clube do Vouga' }).click();
  await expect(page).toHaveURL(`/clubs/${club.id}/staff`);
});

for (const [locale, expectedName] of [
  ['en-GB', 'Withdrawn handler'],
  ['pt-PT', 'Condutor retirado'],
  ['es-ES', 'Guía dado de baja'],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test(`a deleted account’s published result shows “${expectedName}”`, async ({ page, club }) => {
      const handler = await createUser();
      const event = await createEvent(club, {}, { disciplines: ['agility'] });
      const trialId = event.trials[0].id;
      await enterDogsAndClose(club, event, handler, ['Faísca']);
      await publishStartLists(club, event);
      await callApi(club.admin, `POST /events/${event.id}/results/publish`, {
        trialIds: [trialId],
        allowsMissingRuns: true,
      });
      await callApi(handler, 'DELETE /me');
      await page.goto(`/trials/${trialId}?tab=results`);

      await expect(page.getByRole('button', { name: 'Faísca' })).toContainText(expectedName);
    });
  });
}
