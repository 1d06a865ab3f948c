import type { Page } from '@playwright/test';
import type { ScreenContext } from './screen-definition';

/** Returns a `path` for the demo event called `title`. A `suffix` starts with a slash. */
export function createEventPath(title: string, suffix = '') {
  return async ({ findEventId }: ScreenContext) => `/events/${await findEventId(title)}${suffix}`;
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
