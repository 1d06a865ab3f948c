import { expect, type Page } from '@playwright/test';
import { callApi, createEmailAddress, createUser, openAs, signInWithCode } from './support/accounts';
import {
  createClub,
  createDog,
  createEligibleDog,
  createEvent,
  createFederation,
  createLicense,
  createMicrochip,
  createVaccination,
  getDateFromToday,
  type TestClub,
} from './support/factories';
import { test } from './support/fixtures';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openFormWithPendingLicense(page: Page, club: TestClub) {
  const [event, handler] = await Promise.all([createEvent(club), createUser()]);
  const dog = await createDog(handler);
  await createVaccination(handler, dog);
  await createLicense(handler, dog, club.federation, 'pending');
  await openAs(page, handler, `/events/${event.id}/enter`);
}

async function openEntriesOfEnteredDog(page: Page, club: TestClub) {
  const [event, handler] = await Promise.all([createEvent(club), createUser()]);
  const dog = await createEligibleDog(handler, club.federation);
  await callApi(handler, 'POST /entries', { dogId: dog.id, trialIds: event.trials.map(({ id }) => id) });
  await openAs(page, handler, '/entries');
  await page.getByText(event.title).waitFor();
  return event;
}

test('a returning handler enters every day at the level of the dog in three taps', async ({ page, club }) => {
  const dates = [getDateFromToday(2), getDateFromToday(3)];
  const event = await createEvent(club, { endDate: dates[1] }, { dates, levels: [1, 2] });
  const handler = await createUser();
  await createEligibleDog(handler, club.federation);
  await openAs(page, handler, `/events/${event.id}`);

  await clickButton(page, 'Enter');
  await clickButton(page, 'Select all');
  await clickButton(page, 'Enter Faísca in 4 trials');

  await expect(page.getByRole('heading', { name: 'Faísca’s entry is in' })).toBeVisible();
  const { items } = await callApi(handler, 'GET /entries');
  expect(items[0].participants[0].entries).toMatchObject(Array(4).fill({ status: 'submitted', trial: { level: 1 } }));
});

test('a visitor signs in, adds a dog, resolves its blockers and enters', async ({ page }) => {
  const event = await createEvent(await createClub(await createFederation('informative')));
  await page.goto(`/events/${event.id}`);

  await clickButton(page, 'Enter');
  await signInWithCode(page, createEmailAddress());
  await page.getByLabel('Your name').fill('Marta Ruiz');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Add a dog');
  await page.getByLabel('Name', { exact: true }).fill('Kira');
  await clickButton(page, 'Border Collie');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByLabel('Birth date').fill('2021-09-14');
  await page.getByLabel('Microchip').fill(createMicrochip());
  await page.getByLabel('Height').fill('41');
  await clickButton(page, 'Save');
  await clickButton(page, 'Add the vaccination');
  await clickButton(page, 'Save');
  await clickButton(page, 'Request a license');
  await clickButton(page, 'Select all');
  await clickButton(page, 'Enter Kira in 2 trials');
  await clickButton(page, 'See my entries');

  await expect(page).toHaveURL('/entries');
  await expect(page.getByText('Submitted').filter({ visible: true })).toHaveCount(2);
});

test('adding the missing vaccination returns to the form with the ticks kept', async ({ page, club }) => {
  const [event, handler] = await Promise.all([createEvent(club), createUser()]);
  await createLicense(handler, await createDog(handler), club.federation);
  await openAs(page, handler, `/events/${event.id}/enter`);
  await page.getByRole('checkbox', { name: 'Jumping' }).click();

  await clickButton(page, 'Add the vaccination');
  await clickButton(page, 'Save');

  await expect(page.getByRole('checkbox', { name: 'Jumping' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Enter Faísca in 1 trial' })).toBeEnabled();
});

test(
  'a pending license blocks the entry under the official regime',
  { tag: '@acceptance-04' },
  async ({ page, club }) => {
    await openFormWithPendingLicense(page, club);

    await clickButton(page, 'Select all');

    await expect(page.getByRole('alert')).toContainText('must approve the license before Faísca can enter');
    await expect(page.getByRole('button', { name: 'Enter Faísca in 2 trials' })).toBeDisabled();
  },
);

test('a pending license only warns under the informative regime', { tag: '@acceptance-05' }, async ({ page }) => {
  await openFormWithPendingLicense(page, await createClub(await createFederation('informative')));

  await clickButton(page, 'Select all');
  await clickButton(page, 'Enter Faísca in 2 trials');

  await expect(page.getByRole('heading', { name: 'Faísca’s entry is in' })).toBeVisible();
  await expect(page.getByText('License pending')).toBeVisible();
});

test('a handler withdraws before closing', async ({ page, club }) => {
  await openEntriesOfEnteredDog(page, club);

  await clickButton(page, 'Withdraw Faísca');
  await clickButton(page, 'Withdraw from 2 trials');

  await expect(page.getByText('Withdrawn', { exact: true })).toHaveCount(2);
});

test.describe('after closing', { tag: '@acceptance-06' }, () => {
  test('the server refuses a withdrawal from a screen opened before', async ({ page, club }) => {
    const event = await openEntriesOfEnteredDog(page, club);
    await clickButton(page, 'Withdraw Faísca');
    await callApi(club.admin, `POST /events/${event.id}/close-entries`);

    await clickButton(page, 'Withdraw from 2 trials');

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Entries closed');
  });

  test('Withdraw says that entries are closed', async ({ page, club }) => {
    const event = await openEntriesOfEnteredDog(page, club);
    await callApi(club.admin, `POST /events/${event.id}/close-entries`);
    await page.reload();

    await clickButton(page, 'Withdraw Faísca');

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Entries closed');
  });
});

test('the Spanish Entries tab holds its label on a 360 px phone', async ({ page }) => {
  const handler = await createUser();
  await callApi(handler, 'PATCH /me', { language: 'es' });
  await page.setViewportSize({ width: 360, height: 780 });
  await openAs(page, handler, '/entries');

  const tab = page.getByRole('tab', { name: 'Inscripciones' });
  const tabWidth = await tab.evaluate((element) => element.clientWidth);
  const labelWidth = await tab.getByText('Inscripciones').evaluate((element) => element.scrollWidth);

  expect(labelWidth).toBeLessThan(tabWidth);
});
