import type { Page } from '@playwright/test';
import type { OwnDog, Profile } from '../../src/api/generated';
import { callApi } from '../support/accounts';
import type { ScreenContext } from './screen-definition';

/** Returns a `path` for the demo event called `title`. A `suffix` starts with a slash. */
export function createEventPath(title: string, suffix = '') {
  return async ({ findEventId }: ScreenContext) => `/events/${await findEventId(title)}${suffix}`;
}

/** Returns a `path` for the account's dog called `dogName`. */
export function createDogPath(dogName: string, suffix = '') {
  return async ({ user }: ScreenContext) => {
    const { items }: { items: OwnDog[] } = await callApi(user, 'GET /dogs');
    return `/dogs/${items.find((dog) => dog.name === dogName)?.id}${suffix}`;
  };
}

/** Returns the id of the account's first club or federation. */
export async function findOrganisationId({ user }: ScreenContext) {
  const { memberships }: Profile = await callApi(user, 'GET /me');
  return memberships[0].orgId;
}

export function createFederationPath(subpath: string) {
  return async (context: ScreenContext) => `/federations/${await findOrganisationId(context)}/${subpath}`;
}

/** Returns a `prepare` step that clicks, for each of `labelKeys`, the last button whose name contains its text. */
export function createLastButtonClicks(...labelKeys: string[]) {
  return async (page: Page, { t }: ScreenContext) => {
    for (const labelKey of labelKeys)
      await page
        .getByRole('button', { name: t(labelKey) })
        .last()
        .click();
  };
}

/** Returns a `prepare` step that clicks the first button whose whole name is the text of `labelKey`. */
export function createButtonClick(labelKey: string, values?: Record<string, string | number>) {
  return (page: Page, { t }: ScreenContext) =>
    page
      .getByRole('button', { name: t(labelKey, values), exact: true })
      .first()
      .click();
}

/** A `prepare` step that ends the connection and waits for the offline banner. */
export async function disconnect(page: Page, { t }: ScreenContext) {
  await page.evaluate(async () => void (await document.fonts.ready));
  await page.context().setOffline(true);
  await page.getByText(t('common.offlineBanner')).first().waitFor();
}
