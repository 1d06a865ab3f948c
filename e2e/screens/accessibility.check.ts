import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { openScreen, SCREENS } from './open-screen';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const screen of SCREENS) {
  test(`${screen.name} has no serious accessibility violation`, async ({ page }) => {
    await openScreen(page, screen, 'en');
    await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));

    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
  });
}
