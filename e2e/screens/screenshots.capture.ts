import { test } from '@playwright/test';
import { openScreen, SCREENS } from './open-screen';

const PHONE = { width: 360, height: 780 };
const WIDE = { width: 1360, height: 840 };

/** Together these cover both sizes, both themes and all three languages. */
const VARIANTS = [
  { name: 'phone-light-pt', viewport: PHONE, colorScheme: 'light', language: 'pt' },
  { name: 'phone-dark-es', viewport: PHONE, colorScheme: 'dark', language: 'es' },
  { name: 'phone-light-en', viewport: PHONE, colorScheme: 'light', language: 'en' },
  { name: 'wide-light-en', viewport: WIDE, colorScheme: 'light', language: 'en' },
  { name: 'wide-dark-pt', viewport: WIDE, colorScheme: 'dark', language: 'pt' },
] as const;

for (const { name, viewport, colorScheme, language } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport, colorScheme, locale: language, contextOptions: { reducedMotion: 'reduce' } });

    for (const screen of SCREENS) {
      test(screen.name, async ({ page }) => {
        await openScreen(page, screen, language);
        await page.screenshot({ path: `screenshots/${name}/${screen.name}.png`, animations: 'disabled' });
      });
    }
  });
}
