import { expect, type Locator, type Page } from '@playwright/test';

const MAX_TAB_COUNT = 60;

/** Describes the focused element if a user cannot see that it has the focus. Runs in the browser. */
function findFocusProblem(): string | null {
  const element = document.activeElement;
  // The focus is in the browser's own controls.
  if (!element || element === document.body) return null;
  const { outlineStyle, outlineWidth } = getComputedStyle(element);
  // A text field shows the focus with its caret and its border.
  const hasIndicator = element.matches('input, textarea') || (outlineStyle !== 'none' && outlineWidth !== '0px');
  const isHidden = element.closest('[aria-hidden="true"]') !== null || !element.checkVisibility();
  return hasIndicator && !isHidden ? null : element.outerHTML.slice(0, 300);
}

/** Presses Tab until `target` has the focus. Fails at any stop that is hidden or shows no focus indicator. */
export async function tabTo(target: Locator) {
  const page = target.page();
  await target.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    expect(await page.evaluate(findFocusProblem)).toBeNull();
  }
  throw new Error(`${target} did not receive the focus within ${MAX_TAB_COUNT} presses of Tab.`);
}

export async function pressByKeyboard(target: Locator, key = 'Enter') {
  await expect(target).toBeEnabled();
  await tabTo(target);
  await target.page().keyboard.press(key);
}

export async function typeByKeyboard(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

/** Presses `key` `count` times, and returns the label or text of each element that receives the focus. */
export async function listFocusStops(page: Page, key: 'Tab' | 'Shift+Tab', count: number) {
  const names: string[] = [];
  while (names.length < count) {
    await page.keyboard.press(key);
    names.push(
      await page.evaluate(() => document.activeElement?.ariaLabel ?? document.activeElement?.textContent ?? ''),
    );
  }
  return names;
}
