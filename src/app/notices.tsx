import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { NoticesScreen } from '@/features/notices/notices-screen';

export default function NoticesRoute(): ReactNode {
  return (
    <RequireSession>
      <NoticesScreen />
    </RequireSession>
  );
}
