import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { ClubScreen } from '@/features/clubs/club-screen';

export default function ClubRoute(): ReactNode {
  return (
    <RequireSession>
      <ClubScreen />
    </RequireSession>
  );
}
