import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { HomeScreen } from '@/features/home/home-screen';

export default function HomeRoute(): ReactNode {
  return (
    <RequireSession>
      <HomeScreen />
    </RequireSession>
  );
}
