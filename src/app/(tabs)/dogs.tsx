import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { DogsScreen } from '@/features/dogs/dogs-screen';

export default function DogsRoute(): ReactNode {
  return (
    <RequireSession>
      <DogsScreen />
    </RequireSession>
  );
}
