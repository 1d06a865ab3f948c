import { expect, type Page, test } from '@playwright/test';
import { callApi, createUser, openAs } from './support/accounts';
import {
  confirmRun,
  createClub,
  createEvent,
  createFederation,
  enterDogsAndClose,
  getDateFromToday,
  publishStartLists,
  type TestFederation,
} from './support/factories';

/** Publishes one trial, in which Kira runs 36 seconds with `refusals`. */
async function publishResult(federation: TestFederation, refusals: number) {
  const club = await createClub(federation);
  const event = await createEvent(club, {}, { disciplines: ['agility'] });
  await enterDogsAndClose(club, event, await createUser(), ['Kira']);
  await publishStartLists(club, event);
  const trialId = event.trials[0].id;
  await confirmRun(club, trialId, 'Kira', { refusals, timeSeconds: 36 });
  await callApi(club.admin, `POST /events/${event.id}/results/publish`, { trialIds: [trialId] });
  return { event, trialId };
}

async function openModel(page: Page, { id, officer }: TestFederation) {
  await openAs(page, officer, `/federations/${id}/models`);
  await page.getByRole('button', { name: /^Standard/ }).click();
}

async function saveModel(page: Page) {
  await page.getByRole('button', { name: 'Save model' }).click();
  await page.waitForURL(/\/models$/);
}

test('a saved competition model scores the next trial', async ({ page }) => {
  const federation = await createFederation();
  await openModel(page, federation);
  await page.getByLabel('Each refusal').fill('2,5');
  await saveModel(page);

  const { trialId } = await publishResult(federation, 1);

  await page.goto(`/trials/${trialId}`);
  await expect(page.getByRole('button', { name: /^1 Kira.*2\.50 36\.00/ })).toBeVisible();
});

test('two forms that are open on one model keep both changes', async ({ page, context }) => {
  const federation = await createFederation();
  await openModel(page, federation);
  await page.getByLabel('Each fault').fill('4');
  const otherPage = await context.newPage();
  await openModel(otherPage, federation);
  await otherPage.getByLabel('Each refusal').fill('3');
  await saveModel(otherPage);

  await page.getByRole('button', { name: 'Save model' }).click();
  await page.getByText('This changed while you were editing').waitFor();
  await saveModel(page);

  await expect(page.getByRole('button', { name: /4 per fault.*3 per refusal/ })).toBeVisible();
});

test('saved ranking rules change the points of published results', async ({ page }) => {
  const federation = await createFederation();
  await publishResult(federation, 0);
  await openAs(page, federation.officer, `/rankings?federationId=${federation.id}`);
  await expect(page.getByRole('button', { name: /^1 Kira.* 10\b/ })).toBeVisible();

  await page.goto(`/federations/${federation.id}/ranking-rules/${federation.season}`);
  await page.getByLabel('1st', { exact: true }).fill('25');
  await page.getByLabel('Clean run bonus').fill('2');
  await page.getByRole('button', { name: 'Save rules' }).click();
  await page.getByText('Changes saved').waitFor();

  await page.goto(`/rankings?federationId=${federation.id}`);
  await expect(page.getByRole('button', { name: /^1 Kira.* 27\b/ })).toBeVisible();
});

test('a revoked sanction shows on the event and removes its ranking points', async ({ page }) => {
  const federation = await createFederation();
  const { event } = await publishResult(federation, 0);
  await openAs(page, federation.officer, `/rankings?federationId=${federation.id}`);
  await expect(page.getByRole('button', { name: /^1 Kira/ })).toBeVisible();

  await page.goto('/calendar');
  const isInNextMonth = event.startDate.slice(0, 7) !== getDateFromToday(0).slice(0, 7);
  if (isInNextMonth) await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('button', { name: event.title }).click();
  await page.getByRole('button', { name: 'Revoke sanction' }).click();
  await page.getByLabel('Reason').fill('Unlicensed judge.');
  await page.getByRole('button', { name: 'Revoke and notify' }).click();
  await page.getByText('Sanction revoked').first().waitFor();

  await page.goto(`/events/${event.id}`);
  await expect(page.getByText(`Not sanctioned by ${federation.shortName}`)).toBeVisible();
  await page.goto(`/rankings?federationId=${federation.id}&level=1&sizeCategory=M`);
  await expect(page.getByText('No points yet')).toBeVisible();
});
