import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { QueueScreen } from '@/features/licenses/queue-screen';

export default function QueueRoute(): ReactNode {
  return (
    <RequireSession>
      <QueueScreen />
    </RequireSession>
  );
}
