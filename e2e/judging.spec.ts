import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { JudgingDownload } from '../src/api/generated';
import { callApi, createUser, openAs } from './support/accounts';
import {
  createClubMember,
  createEvent,
  enterDogsAndClose,
  publishStartLists,
  type TestClub,
} from './support/factories';
import { test } from './support/fixtures';

/** Creates agility in ring 1 and jumping in ring 2, with SCT 40, MCT 72 and the same three dogs. */
async function createCompetitionDay(club: TestClub) {
  const [handler, judge] = [await createUser(), await createClubMember(club, 'judge')];
  const { id, startDate } = await createEvent(club, {}, { disciplines: ['agility'] });
  const { version } = await callApi(club.admin, `GET /events/${id}/management`);
  const trialBatch = {
    dates: [startDate],
    disciplines: ['jumping'],
    levels: [1],
    sizeCategories: ['M'],
    ring: 2,
    sctSeconds: 40,
    mctSeconds: 72,
  };
  const event = await callApi(club.admin, `POST /events/${id}/trials`, { version, ...trialBatch });
  await enterDogsAndClose(club, event, handler, ['Faísca', 'Kira', 'Zeus']);
  await publishStartLists(club, event);

  const { trials }: JudgingDownload = await callApi(judge, 'GET /judging/trials');
  const [agility, jumping] = trials
    .filter((trial) => trial.eventId === id)
    .map((trial) => ({ id: trial.id, dogNames: trial.starters.map((starter) => starter.dogName) }));
  const listResults = async (trialId: string) => (await callApi(handler, `GET /trials/${trialId}/results`)).items;
  return { handler, judge, agility, jumping, listResults };
}

async function openAssistant(page: Page, club: TestClub) {
  const day = await createCompetitionDay(club);
  await openAs(page, day.judge, `/trials/${day.agility.id}/judge`);
  await page.getByTestId('open-dog').waitFor();
  return day;
}

async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test('one refusal and 43.20 s give 8.20 faults, Very good', { tag: '@acceptance-07' }, async ({ page, club }) => {
  const { agility, listResults } = await openAssistant(page, club);
  await tapButtons(page, /Add a refusal/, ...'4320');

  await expect(page.getByText('8.20', { exact: true })).toBeVisible();
  await expect(page.getByText('Very good')).toBeVisible();
  await tapButtons(page, 'Confirm');
  await expect.poll(() => listResults(agility.id)).toMatchObject([{ totalFaults: 8.2, qualification: 'very_good' }]);
});

test('three refusals eliminate the run, which is not ranked', { tag: '@acceptance-08' }, async ({ page, club }) => {
  const { agility, listResults } = await openAssistant(page, club);
  await tapButtons(page, /Add a refusal/, /Add a refusal/, /Add a refusal/);

  await expect(page.getByText('Too many refusals')).toBeVisible();
  await tapButtons(page, 'Confirm');
  await expect(page.getByTestId('open-dog')).toHaveText(agility.dogNames[1]);
  await expect.poll(() => listResults(agility.id)).toMatchObject([{ outcome: 'eliminated', rank: null }]);
});

test(
  'runs scored offline in one of two rings reach the handler',
  { tag: '@acceptance-09' },
  async ({ page, browser, club }) => {
    const { handler, agility, jumping, listResults } = await openAssistant(page, club);
    const [ringTwoPage, handlerPage] = [await browser.newPage(), await browser.newPage()];
    await openAs(ringTwoPage, club.admin, `/trials/${jumping.id}/judge`);
    await openAs(handlerPage, handler, `/trials/${agility.id}?tab=results`);

    await page.context().setOffline(true);
    await tapButtons(page, ...'3650', 'Confirm', /Add a refusal/, ...'4320', 'Confirm');
    await tapButtons(ringTwoPage, ...'3300', 'Confirm');
    await expect(page.getByText('2 to sync')).toBeVisible();
    await expect.poll(() => listResults(jumping.id)).toMatchObject([{ timeSeconds: 33 }]);
    await expect(handlerPage.getByText('No runs yet')).toBeVisible();

    await page.context().setOffline(false);
    await expect(page.getByText('Synced')).toBeVisible();
    await expect(
      handlerPage.getByRole('button', { name: new RegExp(`^1 ${agility.dogNames[0]}.*36\\.50`) }),
    ).toBeVisible();
    await expect(
      handlerPage.getByRole('button', { name: new RegExp(`^2 ${agility.dogNames[1]}.*43\\.20`) }),
    ).toBeVisible();
    await Promise.all([ringTwoPage.close(), handlerPage.close()]);
  },
);

test('a time typed as 43,2 in Portuguese shows a total of 8,20', async ({ page, club }) => {
  const { judge, agility } = await createCompetitionDay(club);
  await callApi(judge, 'PATCH /me', { language: 'pt' });
  await openAs(page, judge, `/trials/${agility.id}/judge`);
  await page.getByTestId('open-dog').waitFor();
  await page.keyboard.type('r43,2');

  await expect(page.getByText('8,20', { exact: true })).toBeVisible();
});

test('Enter confirms without pressing the last clicked button again', async ({ page, club }) => {
  const { agility, listResults } = await openAssistant(page, club);
  await tapButtons(page, /Add a fault/);
  await page.keyboard.type('38.2\n');

  await expect.poll(() => listResults(agility.id)).toMatchObject([{ faults: 1, timeSeconds: 38.2 }]);
  await expect(page.getByRole('button', { name: 'Add a fault, 0 so far' })).toBeVisible();
});

test('a run in progress survives a reload', async ({ page, club }) => {
  await openAssistant(page, club);
  await page.keyboard.type('r4320');
  await page.reload();

  await expect(page.getByText('8.20', { exact: true })).toBeVisible();
});

test('the assistant fits 360 by 640 with 56-point keys', async ({ page, club }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openAssistant(page, club);

  await expect(page.getByRole('button', { name: 'Confirm' })).toBeInViewport({ ratio: 1 });
  const keyBox = await page.getByRole('button', { name: '5', exact: true }).boundingBox();
  expect(keyBox?.height).toBeGreaterThanOrEqual(56);
});

test('a judge recovers a truncated queue and downloads the remainder', async ({ page, club }) => {
  const { agility, judge, listResults } = await openAssistant(page, club);
  await page.route('**/api/runs/sync', (route) => route.abort());
  for (const dogName of agility.dogNames.slice(1)) {
    await tapButtons(page, ...'3820', 'Confirm');
    await expect(page.getByTestId('open-dog')).toHaveText(dogName);
  }
  await page.evaluate((key) => {
    const text = localStorage.getItem(key) ?? '';
    localStorage.setItem(key, text.slice(0, text.lastIndexOf('"confirmedAt"')));
  }, `salto:run-queue:${judge.id}`);
  await page.unroute('**/api/runs/sync');
  await page.reload();
  const download = page.waitForEvent('download');
  await tapButtons(page, 'Can’t save', 'Recover the runs', 'Export for the organiser');

  await expect.poll(() => listResults(agility.id)).toMatchObject([{ timeSeconds: 38.2 }]);
  expect(await readFile(await (await download).path(), 'utf8')).toContain(`"dogName":"${agility.dogNames[1]}"`);
});
