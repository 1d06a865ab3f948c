import { type Href, router } from 'expo-router';

/** Goes back, or to `fallbackHref` when the app was opened on this screen. */
export function navigateBack(fallbackHref: Href = '/events'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
