import { expect, type Page } from '@playwright/test';
import { readSignInCode } from '../dev/mail-inbox';
import { callApi, createUser, openAs } from './support/accounts';
import { INBOX_URL } from './support/environment';
import {
  createDog,
  createEligibleDog,
  createEvent,
  createFederation,
  createLicense,
  enterDogsAndClose,
  listDogNames,
  publishStartLists,
  type TestClub,
} from './support/factories';
import { test } from './support/fixtures';
import { listFocusStops, pressByKeyboard, tabTo, typeByKeyboard } from './support/keyboard';

test.use({ viewport: { width: 1360, height: 840 } });

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function requestCode(page: Page, email: string) {
  await page.goto('/');
  await typeByKeyboard(page.getByLabel('Email', { exact: true }), `${email}\n`);
  await page.getByLabel('Code digit').first().waitFor();
}

async function createStartList(club: TestClub) {
  const [event, handler] = await Promise.all([createEvent(club), createUser()]);
  await enterDogsAndClose(club, event, handler, ['Faísca', 'Kira', 'Nala']);
  await publishStartLists(club, event);
  return { trialId: event.trials[0].id, handler };
}

async function openLicenseRequest(page: Page) {
  const [federation, handler] = await Promise.all([createFederation(), createUser()]);
  await createLicense(handler, await createDog(handler), federation, 'pending');
  await openAs(page, federation.officer, '/queue');
  await pressByKeyboard(getButton(page, /Faísca.*Inês Carvalho/));
  await page.getByRole('dialog').waitFor();
}

test('signs in', async ({ page }) => {
  const { email } = await createUser('Marta Ruiz');
  await requestCode(page, email);
  await page.keyboard.type(await readSignInCode(INBOX_URL, email));

  await expect(page.getByRole('heading', { name: /Marta/ })).toBeVisible();
});

test('Tab leaves the code field', async ({ page }) => {
  await requestCode(page, (await createUser()).email);
  await page.keyboard.type('12');

  expect(await listFocusStops(page, 'Tab', 1)).not.toContain('Code digit');
});

test('enters an event', async ({ page, club }) => {
  const [event, handler] = await Promise.all([createEvent(club), createUser()]);
  await createEligibleDog(handler, club.federation);
  await openAs(page, handler, `/events/${event.id}`);
  await pressByKeyboard(getButton(page, 'Enter'));
  await pressByKeyboard(page.getByRole('checkbox', { name: 'Jumping' }), 'Space');
  await pressByKeyboard(getButton(page, 'Enter Faísca in 1 trial'));

  await expect(page.getByRole('heading', { name: 'Faísca’s entry is in' })).toBeVisible();
});

test('accepts entries', async ({ page, club }) => {
  const [event, handler] = await Promise.all([createEvent(club), createUser()]);
  const dog = await createEligibleDog(handler, club.federation);
  await callApi(handler, 'POST /entries', { dogId: dog.id, trialIds: event.trials.map(({ id }) => id) });
  await openAs(page, club.admin, `/events/${event.id}/manage/entries`);
  await pressByKeyboard(getButton(page, 'Accept 2 without warnings'));
  await pressByKeyboard(getButton(page, 'Accept 2 entries'));

  await expect(page.getByRole('radio', { name: 'Accepted 2' })).toBeVisible();
});

test('moves a dog down a start list with repeated presses of Enter', async ({ page, club }) => {
  const { trialId } = await createStartList(club);
  const [first, second, third] = await listDogNames(club, trialId);
  await openAs(page, club.admin, `/trials/${trialId}/start-list`);
  await pressByKeyboard(getButton(page, `Move ${first} down`));
  await expect(getButton(page, `Move ${first} down`)).toBeFocused();
  await page.keyboard.press('Enter');
  await pressByKeyboard(getButton(page, 'Save order'));
  await pressByKeyboard(page.getByRole('dialog').getByRole('button', { name: /^Save/ }));

  await expect.poll(() => listDogNames(club, trialId)).toEqual([second, third, first]);
});

test('scores a run', async ({ page, club }) => {
  const { trialId, handler } = await createStartList(club);
  await openAs(page, club.admin, `/trials/${trialId}/judge`);
  await pressByKeyboard(getButton(page, /Add a fault/));
  await page.keyboard.type('3820');
  await pressByKeyboard(getButton(page, 'Confirm'));

  await expect
    .poll(() => callApi(handler, `GET /trials/${trialId}/results`))
    .toMatchObject({ items: [{ faults: 1, timeSeconds: 38.2 }] });
});

test('approves a license with Enter in its number field', async ({ page }) => {
  await openLicenseRequest(page);
  await typeByKeyboard(page.getByLabel('License number'), 'PT-77\n');

  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
});

test('a covered screen has no tab stop', async ({ page }) => {
  await openAs(page, await createUser(), '/dogs');
  await pressByKeyboard(page.getByRole('tab', { name: 'Settings' }));
  await pressByKeyboard(getButton(page, /Edit profile/));
  await tabTo(getButton(page, 'Save'));

  expect(await listFocusStops(page, 'Shift+Tab', 4)).toEqual([
    expect.stringContaining('Country'),
    'Your name',
    'Close',
    expect.stringContaining('Settings'),
  ]);
});

test('a field that fails validation on Enter keeps the focus', async ({ page }) => {
  await page.goto('/sign-in');
  await typeByKeyboard(page.getByLabel('Email', { exact: true }), '\n');
  await page.getByRole('alert').waitFor();

  await expect(page.getByLabel('Email', { exact: true })).toBeFocused();
});

test.describe('a dialog', () => {
  async function openSignOutDialog(page: Page) {
    await openAs(page, await createUser(), '/settings');
    await pressByKeyboard(getButton(page, 'Sign out'));
    await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();
  }

  test('keeps Tab inside it', async ({ page }) => {
    await openSignOutDialog(page);

    expect(await listFocusStops(page, 'Tab', 3)).toEqual(['Sign out', 'Cancel', 'Close']);
  });

  test('keeps Shift+Tab inside it', async ({ page }) => {
    await openSignOutDialog(page);

    expect(await listFocusStops(page, 'Shift+Tab', 3)).toEqual(['Cancel', 'Sign out', 'Close']);
  });

  test('returns the focus to its opener on Escape', async ({ page }) => {
    await openLicenseRequest(page);
    await page.keyboard.press('Escape');

    await expect(getButton(page, /Faísca.*Inês Carvalho/)).toBeFocused();
  });

  test('with an autofocused field returns the focus to the dialog beneath it', async ({ page }) => {
    await openLicenseRequest(page);
    await pressByKeyboard(page.getByRole('dialog').getByRole('button', { name: 'Reject' }));
    await expect(page.getByRole('dialog').getByLabel('Reason')).toBeFocused();
    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog').getByRole('button', { name: 'Reject', exact: true })).toBeFocused();
  });
});
