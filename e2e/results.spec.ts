import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { callApi, createUser, openAs } from './support/accounts';
import { createEvent, enterDogsAndClose, publishStartLists, type TestClub } from './support/factories';
import { test } from './support/fixtures';

async function createStartedTrial(club: TestClub) {
  const handler = await createUser();
  const event = await createEvent(club, {}, { disciplines: ['agility'] });
  await enterDogsAndClose(club, event, handler, ['Faísca', 'Kira']);
  await publishStartLists(club, event);
  const trialId = event.trials[0].id;
  const { items } = await callApi(handler, `GET /trials/${trialId}/startlist`);

  function confirmRun(dogName: string, refusals: number, timeSeconds: number) {
    const { entryId } = items.find((item: { dogName: string }) => item.dogName === dogName);
    const run = { trialId, entryId, faults: 0, refusals, timeSeconds, manualOutcome: null };
    return callApi(club.admin, 'POST /runs/sync', {
      runs: [{ ...run, id: randomUUID(), confirmedAt: new Date().toISOString() }],
    });
  }
  return { handler, eventId: event.id, trialId, confirmRun };
}

test(
  'a visitor sees the ranked table only after publication',
  { tag: '@acceptance-10' },
  async ({ page, browser, club }) => {
    const { eventId, trialId, confirmRun } = await createStartedTrial(club);
    await confirmRun('Faísca', 1, 43.2);
    await confirmRun('Kira', 0, 36);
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
  const { handler, trialId, confirmRun } = await createStartedTrial(club);
  await openAs(page, handler, `/trials/${trialId}?tab=results`);
  await page.getByText('No runs yet').waitFor();

  await confirmRun('Faísca', 1, 43.2);

  await expect(page.getByRole('button', { name: /Faísca Very good/ })).toBeVisible();
  await expect(page.getByText('Kira is up now')).toBeVisible();
});
