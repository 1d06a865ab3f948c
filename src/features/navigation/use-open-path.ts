import { type Href, router, useSegments } from 'expo-router';
import { openTab, replaceWithTab } from '@/lib/open-tab';
import { isTabPath } from './destinations';

/**
 * Returns a function that opens any path of the app from any screen. With `shouldReplace`, the browser's Back button
 * does not return from a tab to the current stacked screen.
 */
export function useOpenPath({ shouldReplace = false } = {}): (path: string) => void {
  const isTabFocused = useSegments()[0] === '(tabs)';
  return (path) => {
    if (isTabFocused || !isTabPath(path)) router.navigate(path as Href);
    else if (shouldReplace) replaceWithTab(path as Href);
    else openTab(path as Href);
  };
}
