import {
  type Href,
  router,
  useFocusEffect,
  useGlobalSearchParams,
  useLocalSearchParams,
  useSegments,
  usePathname,
} from 'expo-router';
import { useCallback } from 'react';
import { isTabPath } from '@/features/navigation/destinations';
import { replaceWithTab } from '@/lib/open-tab';

/** Returns the current path with its query, for use as a `returnTo` parameter. */
export function useCurrentPath(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const params = useGlobalSearchParams<Record<string, string>>();
  const query = new URLSearchParams(
    Object.entries(params).filter(([name]) => !segments.includes(`[${name}]`)),
  ).toString();
  return query ? `${pathname}?${query}` : pathname;
}

/** Leaves for the `returnTo` parameter, or for Home, once `isComplete` is true. */
export function useReturnNavigation(isComplete: boolean): void {
  const { returnTo } = useLocalSearchParams<{ returnTo?: string }>();
  // Only a path inside the app is followed, so that a crafted link cannot redirect to another site.
  const path = returnTo && /^\/(?![/\\])[^\s]*$/.test(returnTo) ? returnTo : '/';
  useFocusEffect(
    useCallback(() => {
      if (!isComplete) return;
      if (isTabPath(path)) replaceWithTab(path as Href);
      else router.dismissTo(path as Href);
    }, [isComplete, path]),
  );
}
