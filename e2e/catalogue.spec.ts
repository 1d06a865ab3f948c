import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { createUser, openAs } from './support/accounts';
import { createClub, createEvent, getDateFromToday, type TestClub } from './support/factories';
import { test } from './support/fixtures';

/** Returns a word that only the calling test's events contain, since the tests share a catalogue. */
function createSearchWord() {
  return crypto.randomUUID().slice(0, 8);
}

function findCard(page: Page, title: string) {
  return page.getByRole('button', { name: title });
}

async function createEventsByLevel(club: TestClub) {
  const word = createSearchWord();
  await createEvent(club, { title: `Novice ${word}` }, { levels: [1] });
  await createEvent(club, { title: `Masters ${word}` }, { levels: [3] });
  return word;
}

test('a search ignores case and accents', async ({ page, club }) => {
  const word = createSearchWord();
  await createEvent(club, { title: `Taça ${word}` });
  await page.goto('/events');
  await page.getByRole('searchbox').pressSequentially(`TACA ${word}`);

  await expect(page.getByText('1 event', { exact: true })).toBeVisible();
  await expect(findCard(page, `Taça ${word}`)).toBeVisible();
});

test('a chosen filter narrows the list and is in the link', async ({ page, club }) => {
  const word = await createEventsByLevel(club);
  await page.goto(`/events?search=${word}`);
  await findCard(page, `Novice ${word}`).waitFor();
  await page.getByRole('button', { name: 'Level', exact: true }).click();
  await page.getByRole('radio', { name: 'Level 3' }).click();

  await expect(findCard(page, `Novice ${word}`)).toBeHidden();
  await expect(findCard(page, `Masters ${word}`)).toBeVisible();
  await expect(page).toHaveURL(`/events?search=${word}&level=3`);
});

test('filters survive opening an event and going back', async ({ page, club }) => {
  const word = await createEventsByLevel(club);
  await page.goto(`/events?search=${word}&level=3`);
  await findCard(page, `Masters ${word}`).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Remove filter: Level 3' })).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue(word);
});

test('a custom date range keeps the events within it', async ({ page, club }) => {
  const word = createSearchWord();
  await createEvent(club, { title: `Early ${word}` });
  await createEvent(club, { title: `Late ${word}`, startDate: getDateFromToday(40) });
  await page.goto(`/events?search=${word}`);
  await findCard(page, `Early ${word}`).waitFor();
  await page.getByRole('button', { name: 'Dates' }).click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByLabel('From', { exact: true }).fill(getDateFromToday(30));
  await page.getByRole('button', { name: 'Show events' }).click();

  await expect(findCard(page, `Early ${word}`)).toBeHidden();
  await expect(findCard(page, `Late ${word}`)).toBeVisible();
});

test('clearing filters that match nothing empties the link', async ({ page }) => {
  await page.goto(`/events?search=${createSearchWord()}&level=2`);
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(page).toHaveURL('/events');
});

test('scrolling loads the events beyond the first page', async ({ page, club }) => {
  const ownClub = await createClub(club.federation);
  const firstPageSize = 30;
  for (let index = 0; index < firstPageSize; index++) await createEvent(ownClub);
  await createEvent(ownClub, { title: 'Season Final', startDate: getDateFromToday(9) });
  await page.goto(`/clubs/${ownClub.id}`);
  await findCard(page, 'Open do Vouga').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(findCard(page, 'Season Final')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a shared link opens the event for a visitor, with a way back to the catalogue', async ({
  page,
  context,
  club,
}) => {
  const event = await createEvent(club, { title: 'Troféu da Ria' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/events/${event.id}`);
  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByText('Link copied').waitFor();

  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole('heading', { name: 'Troféu da Ria' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page).toHaveURL('/events');
});

test('a followed event appears under the Following filter', async ({ page, club }) => {
  const event = await createEvent(club, { title: 'Prova do Farol' });
  await openAs(page, await createUser(), `/events/${event.id}`);
  await page.getByRole('switch', { name: 'Follow this event' }).click();
  await page.getByRole('switch', { checked: true }).waitFor();
  await page.goto('/events?following=true');

  await expect(findCard(page, 'Prova do Farol')).toBeVisible();
});

test('adding an event to the calendar downloads an iCalendar file', async ({ page, club }) => {
  const event = await createEvent(club, { title: 'Prova das Salinas' });
  await page.goto(`/events/${event.id}`);
  const downloadPromise = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  const download = await downloadPromise;

  expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:Prova das Salinas');
});
