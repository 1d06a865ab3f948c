import { expect, type Page } from '@playwright/test';
import { callApi, createUser, openAs } from './support/accounts';
import { createDog, createEligibleDog, createEvent, createMicrochip } from './support/factories';
import { test } from './support/fixtures';

async function fillDogForm(page: Page, microchip = createMicrochip()) {
  await page.getByLabel('Name', { exact: true }).fill('Bóris');
  await page.getByRole('button', { name: 'Border Collie' }).click();
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByLabel('Birth date').fill('2021-09-14');
  await page.getByLabel('Microchip').fill(microchip);
  await page.getByLabel('Height').fill('54,5');
}

async function choosePhoto(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles(filePath);
}

test('My Dogs prompts a new account to add a dog', { tag: '@acceptance-01' }, async ({ page }) => {
  await openAs(page, await createUser(), '/');
  await page.getByRole('tab', { name: 'Dogs' }).click();

  await expect(page.getByRole('heading', { name: 'Add your first dog' })).toBeVisible();
});

test('a duplicate microchip is refused as already registered', { tag: '@acceptance-02' }, async ({ page }) => {
  const owner = await createUser('Tiago Nunes');
  const existingDog = await createDog(owner, { microchip: '941000012345678' });
  try {
    await openAs(page, await createUser(), '/dogs/new');
    await fillDogForm(page, '941000012345678');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('This microchip is already registered.')).toBeVisible();
  } finally {
    // Frees the spec's microchip for a repeated run on the same database.
    await callApi(owner, `DELETE /dogs/${existingDog.id}`);
  }
});

test('a dog is saved with its photo', async ({ page }) => {
  await openAs(page, await createUser(), '/dogs/new');
  await choosePhoto(page, 'assets/icon.png');
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await fillDogForm(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.locator('img[src*="/api/photos/"]')).toHaveJSProperty('naturalWidth', 800);
});

test('a file that is not an image is refused', async ({ page }) => {
  await openAs(page, await createUser(), '/dogs/new');
  await choosePhoto(page, 'package.json');

  await expect(page.getByText('That file isn’t a photo we can read.')).toBeVisible();
});

test('a new vaccination marks the dog as vaccinated', async ({ page }) => {
  const owner = await createUser();
  await openAs(page, owner, `/dogs/${(await createDog(owner)).id}`);
  await page.getByRole('button', { name: 'Add a vaccination' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Vaccinated', { exact: true })).toBeVisible();
});

test('a deleted dog leaves My Dogs', async ({ page }) => {
  const owner = await createUser();
  await createDog(owner, { name: 'Faísca' });
  await openAs(page, owner, '/dogs');
  await page.getByRole('button', { name: /Faísca/ }).click();
  await page.getByRole('button', { name: 'Edit dog' }).click();
  await page.getByRole('button', { name: 'Delete dog' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Add your first dog' })).toBeVisible();
});

test('a dog with a future entry cannot be deleted', async ({ page, club }) => {
  const owner = await createUser();
  const dog = await createEligibleDog(owner, club.federation);
  const { trials } = await createEvent(club);
  await callApi(owner, 'POST /entries', { dogId: dog.id, trialIds: [trials[0].id] });
  await openAs(page, owner, `/dogs/${dog.id}/edit`);
  await page.getByRole('button', { name: 'Delete dog' }).click();

  await expect(page.getByText('This dog has upcoming entries.')).toBeVisible();
});
