import { expect } from '@playwright/test';
import { createUser, openAs } from './support/accounts';
import { confirmRun, createEvent, enterDogsAndClose, publishStartLists, type TestClub } from './support/factories';
import { test } from './support/fixtures';

async function createStartedTrial(club: TestClub) {
  const handler = await createUser();
  const event = await createEvent(club, {}, { disciplines: ['agility'] });
  await enterDogsAndClose(club, event, handler, ['Faísca', 'Kira']);
  await publishStartLists(club, event);
  return { handler, eventId: event.id, trialId: event.trials[0].id };
}

test(
  'a visitor sees the ranked table only after publication',
  { tag: '@acceptance-10' },
  async ({ page, browser, club }) => {
    const { eventId, trialId } = await createStartedTrial(club);
    await confirmRun(club, trialId, 'Faísca', { refusals: 1, timeSeconds: 43.2 });
    await confirmRun(club, trialId, 'Kira', { refusals: 0, timeSeconds: 36 });
    await page.goto(`/trials/${trialId}`);
    await expect(page.getByText('Results aren’t published yet')).toBeVisible();
    await expect(page.getByText('Kira')).toHaveCount(0);

    const organiserPage = await browser.newPage();
    await openAs(organiserPage, club.admin, `/events/${eventId}/manage/results`);
    await organiserPage.getByRole('button', { name: 'Publish 1 complete trial' }).click();
    await organiserPage.getByRole('button', { name: 'Publish', exact: true }).click();

    await expect(page.getByRole('button', { name: /^1 Kira Clean/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^2 Faísca Very good.*8\.20 43\.20/ })).toBeVisible();
    await organiserPage.close();
  },
);

test('a confirmed run reaches a follower without a reload', async ({ page, club }) => {
  const { handler, trialId } = await createStartedTrial(club);
  await openAs(page, handler, `/trials/${trialId}?tab=results`);
  await page.getByText('No runs yet').waitFor();

  await confirmRun(club, trialId, 'Faísca', { refusals: 1, timeSeconds: 43.2 });

  await expect(page.getByRole('button', { name: /Faísca Very good/ })).toBeVisible();
  await expect(page.getByText('Kira is up now')).toBeVisible();
});
