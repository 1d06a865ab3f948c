import { expect, type Page } from '@playwright/test';
import { createUser, openAs } from './support/accounts';
import { IS_SERVER_MANAGED } from './support/environment';
import { createEvent, enterDogsAndClose, listDogNames, publishStartLists, type TestClub } from './support/factories';
import { test } from './support/fixtures';

async function createClosedEvent(club: TestClub) {
  const event = await createEvent(club);
  await enterDogsAndClose(club, event, await createUser(), ['Faísca', 'Kira', 'Nala', 'Zeus']);
  return event;
}

async function dragDog(page: Page, dogName: string, targetName: string) {
  const getHandle = (name: string) => page.getByRole('button', { name: `Move ${name}`, exact: true });
  const target = (await getHandle(targetName).boundingBox())!;
  await getHandle(dogName).hover();
  await page.mouse.down();
  // The dragged row turns translucent once the drag has started.
  await expect(page.locator('[style*="opacity: 0.7"]').filter({ has: getHandle(dogName) })).toBeVisible();
  await page.mouse.move(target.x + target.width / 2, target.y + 10, { steps: 20 });
  await page.mouse.up();
}

test('generates and publishes every start list of an event', async ({ page, club }) => {
  const event = await createClosedEvent(club);
  await openAs(page, club.admin, `/events/${event.id}/manage`);

  await page.getByRole('button', { name: 'Open start lists' }).click();
  await page.getByRole('button', { name: 'Generate 2 lists' }).click();
  await page.getByRole('button', { name: 'Publish 2 lists' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(page.getByText('2 of 2 published')).toBeVisible();
});

test('saves the order after a dog is dragged first', async ({ page, club }) => {
  const event = await createClosedEvent(club);
  await publishStartLists(club, event);
  const trialId = event.trials[0]!.id;
  const [first, second, third, fourth] = await listDogNames(club, trialId);
  await openAs(page, club.admin, `/trials/${trialId}/start-list`);

  await dragDog(page, third!, first!);
  await page.getByRole('button', { name: 'Save order' }).click();
  await page.getByRole('button', { name: 'Save and notify' }).click();

  await expect(page.getByText('Order saved')).toBeVisible();
  expect(await listDogNames(club, trialId)).toEqual([third, first, second, fourth]);
});

test('retries a failed download of the reorder screen', async ({ page, club }) => {
  test.skip(!IS_SERVER_MANAGED, 'The dev server has one bundle.');
  const event = await createClosedEvent(club);
  await publishStartLists(club, event);
  await page.route('**/order-screen-*.js', (route) => route.abort(), { times: 1 });
  await openAs(page, club.admin, `/trials/${event.trials[0]!.id}/start-list`);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Move Kira', exact: true })).toBeVisible();
});
