import { FONT_SOURCES } from '@/constants/font-sources';

/** Starts the fonts' download, so that it overlaps the app's evaluation. `useFonts` in `AppShell` registers them. */
export function preloadFonts(): void {
  // On the web, Metro resolves a font file to its URL.
  for (const href of Object.values(FONT_SOURCES)) {
    const attributes = { rel: 'preload', as: 'font', crossOrigin: 'anonymous', href };
    document.head.append(Object.assign(document.createElement('link'), attributes));
  }
}
