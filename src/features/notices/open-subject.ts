import { type Href, router } from 'expo-router';

/** Opens the subject of a notice. A one-segment `path` is a tab, which is returned to instead of stacked again. */
export function openSubject(path: string): void {
  const isTab = path.lastIndexOf('/') === 0;
  if (isTab && router.canDismiss()) router.dismissTo(path as Href);
  else router.navigate(path as Href);
}
