import { type Href, router, useGlobalSearchParams, useLocalSearchParams, useSegments, usePathname } from 'expo-router';
import { useEffect } from 'react';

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
  const href = (returnTo && /^\/(?![/\\])[^\s]*$/.test(returnTo) ? returnTo : '/') as Href;
  useEffect(() => {
    if (isComplete) router.dismissTo(href);
  }, [href, isComplete]);
}
