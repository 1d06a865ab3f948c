import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { ProfileScreen } from '@/features/settings/profile-screen';

export default function ProfileRoute(): ReactNode {
  return (
    <RequireSession>
      <ProfileScreen />
    </RequireSession>
  );
}
