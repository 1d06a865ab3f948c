import { expect } from '@playwright/test';
import { callApi, openAs } from './support/accounts';
import { createEvent, getDateFromToday } from './support/factories';
import { test } from './support/fixtures';

test('creates and publishes a two-day event with 48 trials', async ({ page, club }) => {
  await openAs(page, club.admin, `/events/new?clubId=${club.id}`);
  await page.getByLabel('Event name').fill('Troféu da Ria');
  await page.getByLabel('First day').fill(getDateFromToday(30));
  await page.getByLabel('Last day').fill(getDateFromToday(31));
  await page.getByLabel('Closing date').fill(getDateFromToday(20));
  await page.getByLabel('Venue').fill('Parque da Cidade');
  await page.getByRole('button', { name: 'Create draft' }).click();

  await page.getByRole('button', { name: 'Add trials' }).click();
  await page.getByRole('button', { name: 'Add 48 trials' }).click();
  await page.getByRole('button', { name: 'Publish event' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Publish event' }).click();

  await expect(page.getByRole('heading', { name: 'Spread the word' })).toBeVisible();
  await expect(page.getByRole('button', { name: '48 trials' })).toBeVisible();
});

test('sets the judge and the ring of every jumping trial at once', async ({ page, club }) => {
  const event = await createEvent(club, {}, { levels: [1, 2] });
  await openAs(page, club.admin, `/events/${event.id}/manage/trials`);

  await page.getByRole('checkbox', { name: 'Jumping', exact: true }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await page.getByRole('button', { name: /^Judge,/ }).click();
  await page.getByRole('radio', { name: /Guest judge/ }).click();
  await page.getByLabel('Judge’s name').fill('Ana Vidal');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  const { trials } = await callApi(club.admin, `GET /events/${event.id}/management`);
  const agility = { discipline: 'agility', ring: 1, judgeName: null };
  const jumping = { discipline: 'jumping', ring: 2, judgeName: 'Ana Vidal' };
  expect(trials).toMatchObject([agility, agility, jumping, jumping]);
});

test("keeps both editors' changes when they edit at once", async ({ page, club }) => {
  const { id } = await createEvent(club);
  await openAs(page, club.admin, `/events/${id}/edit`);
  await page.getByLabel('Event name').fill('Taça do Vouga');
  const event = await callApi(club.admin, `GET /events/${id}/management`);
  await callApi(club.admin, `PUT /events/${id}`, { ...event, contact: 'geral@vouga.example' });

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This changed while you were editing')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await callApi(club.admin, `GET /events/${id}/management`)).toMatchObject({
    title: 'Taça do Vouga',
    contact: 'geral@vouga.example',
  });
});

test("sets a ring's order and a start time", async ({ page, club }) => {
  const event = await createEvent(club);
  await openAs(page, club.admin, `/events/${event.id}/manage/trials`);
  await page.getByRole('button', { name: /^Schedule of/ }).click();

  await page.getByRole('button', { name: /^2 Jumping/ }).click();
  await page.getByRole('button', { name: 'Move up' }).click();
  await page.getByLabel('Start time').fill('08:30');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save order' }).click();

  await expect(page.getByText('Order saved')).toBeVisible();
  const { trials } = await callApi(club.admin, `GET /events/${event.id}/management`);
  expect(trials).toMatchObject([{ discipline: 'jumping', startTime: '08:30' }, { discipline: 'agility' }]);
});

test("asks before the browser's Back button discards a changed form", async ({ page, club }) => {
  await openAs(page, club.admin, '/club');
  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByLabel('Event name').click();
  await page.keyboard.type('Troféu da Ria');

  // The traversal is cancelled, so `page.goBack()` would wait for a navigation that never happens.
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await page.getByRole('button', { name: 'Discard', exact: true }).click();

  await expect(page).toHaveURL('/club');
});
