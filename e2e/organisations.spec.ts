import { randomInt } from 'node:crypto';
import { type Browser, expect, type Page, test } from '@playwright/test';
import { createEmailAddress, createUser, openAs, signInWithCode, type TestUser } from './support/accounts';
import {
  createClub,
  createDog,
  createEvent,
  createFederation,
  createLicense,
  createVaccination,
  getDateFromToday,
  runOperatorCommand,
  type TestFederation,
} from './support/factories';

/** Clicks the last visible match: a sheet's button follows the screen's button of the same name. */
function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function clickRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).click();
}

async function openPageAs(browser: Browser, user: TestUser, path: string) {
  const page = await browser.newPage();
  await openAs(page, user, path);
  return page;
}

async function switchRegime(officerPage: Page, regime: 'Official' | 'Informative') {
  await clickRadio(officerPage, new RegExp(`^${regime}`));
  await clickButton(officerPage, 'Switch regime');
  await expect(officerPage.getByRole('radio', { name: new RegExp(`^${regime}`) })).toBeChecked();
}

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

test('a new federation and a new club reach an accepted entry', async ({ page: officerPage, browser }) => {
  test.slow();
  const shortName = `F${randomInt(1e5, 1e6)}`;
  const federationName = `Liga ${shortName}`;
  const officerEmail = createEmailAddress();
  const [admin, staff, handler] = await Promise.all([
    createUser('Miguel Sousa'),
    createUser('Rui Matos'),
    createUser(),
  ]);
  const eventDate = getDateFromToday(5);

  await test.step('the operator creates the federation and invites an officer', async () => {
    const id = await runOperatorCommand(
      'create-federation',
      `--name=${federationName}`,
      `--short-name=${shortName}`,
      '--country=PT',
      '--time-zone=Europe/Lisbon',
      '--regime=informative',
    );
    await runOperatorCommand('invite-officer', `--federation=${id}`, `--email=${officerEmail}`);
  });

  await test.step('the officer signs in, accepts and sets the federation up', async () => {
    await officerPage.goto('/sign-in');
    await signInWithCode(officerPage, officerEmail);
    await officerPage.getByLabel('Your name').fill('Helena Duarte');
    await clickButton(officerPage, 'Continue');
    await clickButton(officerPage, `Accept the invitation from ${federationName}`);
    await switchRegime(officerPage, 'Official');

    // A season that started last month contains the event's date, whatever today is.
    const startMonth = new Date(getDateFromToday(-32)).toLocaleString('en-GB', { month: 'long', timeZone: 'UTC' });
    await clickButton(officerPage, /^The season starts in/);
    await clickRadio(officerPage, startMonth);
    await expect(officerPage.getByRole('button', { name: `The season starts in, ${startMonth}` })).toBeVisible();

    await clickButton(officerPage, /Competition models/);
    await clickButton(officerPage, /^Standard/);
    await officerPage.getByLabel('Each refusal').fill('2,5');
    await expect(officerPage.getByText('5.70')).toBeVisible();
    await clickButton(officerPage, 'Save model');
    await expect(officerPage.getByRole('button', { name: /2\.5 per refusal/ })).toBeVisible();
  });

  await test.step('a user creates a club, invites staff and requests affiliation', async () => {
    const page = await openPageAs(browser, admin, '/settings');
    await clickButton(page, /Create a club/);
    await page.getByLabel('Club name').fill('Clube da Ria');
    await clickButton(page, /^Region/);
    await clickRadio(page, 'Aveiro');
    await clickButton(page, 'Create club');

    await clickButton(page, 'Staff');
    await clickButton(page, 'Invite someone');
    await page.getByLabel('Email', { exact: true }).fill(staff.email);
    await clickButton(page, 'Send invitation');
    await expect(page.getByText('Awaiting a reply')).toBeVisible();
    await clickButton(page, 'Back');

    await clickButton(page, 'Choose a federation');
    await clickRadio(page, federationName);
    await clickButton(page, 'Request affiliation');
    await expect(page.getByRole('button', { name: 'Withdraw request' })).toBeVisible();
  });

  await test.step('the officer approves the affiliation', async () => {
    await officerPage.goto('/federation');
    await clickButton(officerPage, /^Clubs/);
    await clickButton(officerPage, 'Approve Clube da Ria');
    await expect(officerPage.getByText('1 affiliated club').last()).toBeVisible();
  });

  const staffPage = await openPageAs(browser, staff, '/');
  const eventPath = await test.step('the invited staff member accepts and publishes an event', async () => {
    await clickButton(staffPage, 'Accept the invitation from Clube da Ria');
    await staffPage.waitForURL('/club');
    await clickButton(staffPage, 'New event');
    await staffPage.getByLabel('Event name').fill('Troféu da Ria');
    await staffPage.getByLabel('First day').fill(eventDate);
    await staffPage.getByLabel('Last day').fill(eventDate);
    await staffPage.getByLabel('Closing date').fill(getDateFromToday(3));
    await staffPage.getByLabel('Venue').fill('Parque da Cidade');
    await clickButton(staffPage, 'Create draft');
    await clickButton(staffPage, 'Add trials');
    await clickButton(staffPage, 'Add 24 trials');
    await clickButton(staffPage, 'Publish event');
    await staffPage.getByRole('dialog').getByRole('button', { name: 'Publish event' }).click();
    await expect(staffPage.getByRole('heading', { name: 'Spread the word' })).toBeVisible();
    return new URL(staffPage.url()).pathname.replace('/manage', '');
  });

  await createVaccination(handler, await createDog(handler));
  const handlerPage = await openPageAs(browser, handler, `${eventPath}/enter`);
  await test.step('a handler requests a license and the officer approves it', async () => {
    await clickRadio(handlerPage, 'Level 1');
    await clickButton(handlerPage, 'Request a license');
    await expect(handlerPage.getByText('must approve the license before Faísca can enter')).toBeVisible();

    await officerPage.goto('/queue');
    await clickButton(officerPage, 'Approve Faísca');
    await expect(officerPage.getByRole('heading', { name: 'All caught up' })).toBeVisible();
  });

  await test.step('the handler enters and the club accepts', async () => {
    await handlerPage.reload();
    await clickRadio(handlerPage, 'Level 1');
    await handlerPage.getByRole('checkbox', { name: 'Agility' }).first().click();
    await clickButton(handlerPage, 'Enter Faísca in 1 trial');
    await expect(handlerPage.getByRole('heading', { name: 'Faísca’s entry is in' })).toBeVisible();

    await staffPage.getByRole('tab', { name: 'Entries' }).click();
    await clickButton(staffPage, 'Accept Faísca');
    await expect(staffPage.getByRole('radio', { name: 'Accepted 1' })).toBeVisible();
  });

  await handlerPage.goto('/entries');
  await expect(handlerPage.getByText('Accepted', { exact: true })).toBeVisible();
});

test.describe('a license requested before the officer switches the regime', () => {
  async function openEntryFormAfterSwitch(
    page: Page,
    browser: Browser,
    federation: TestFederation,
    regime: 'Official' | 'Informative',
  ) {
    const [event, handler] = await Promise.all([createEvent(await createClub(federation)), createUser()]);
    const dog = await createDog(handler);
    await createVaccination(handler, dog);
    await createLicense(handler, dog, federation, 'pending');
    await switchRegime(await openPageAs(browser, federation.officer, '/federation'), regime);
    await openAs(page, handler, `/events/${event.id}/enter`);
    await clickButton(page, 'Select all');
  }

  test('blocks the entry after a switch to official', { tag: '@acceptance-04' }, async ({ page, browser }) => {
    await openEntryFormAfterSwitch(page, browser, await createFederation('informative'), 'Official');

    await expect(page.getByRole('alert')).toContainText('must approve the license before Faísca can enter');
    await expect(page.getByRole('button', { name: 'Enter Faísca in 2 trials' })).toBeDisabled();
  });

  test('only warns after a switch to informative', { tag: '@acceptance-05' }, async ({ page, browser }) => {
    await openEntryFormAfterSwitch(page, browser, await createFederation('official'), 'Informative');
    await clickButton(page, 'Enter Faísca in 2 trials');

    await expect(page.getByRole('heading', { name: 'Faísca’s entry is in' })).toBeVisible();
    await expect(page.getByText('License pending')).toBeVisible();
  });
});
