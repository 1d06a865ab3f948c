import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { NotificationsScreen } from '@/features/settings/notifications-screen';

export default function NotificationsRoute(): ReactNode {
  return (
    <RequireSession>
      <NotificationsScreen />
    </RequireSession>
  );
}
