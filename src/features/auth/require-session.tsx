import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '@/hooks/use-profile';
import { useCurrentPath } from './return-path';

function RedirectAndReturn({ pathname }: { pathname: '/sign-in' | '/profile-setup' }): ReactNode {
  const returnTo = useCurrentPath();
  return <Redirect href={{ pathname, params: returnTo === '/' ? {} : { returnTo } }} />;
}

/** Sends a visitor through sign-in and profile setup, and then back to this route. */
export function RequireSession({ children }: { children: ReactNode }): ReactNode {
  const profile = useProfile();
  if (!profile) return <RedirectAndReturn pathname="/sign-in" />;
  if (!profile.name) return <RedirectAndReturn pathname="/profile-setup" />;
  return children;
}
