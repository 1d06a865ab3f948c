import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { NewClubScreen } from '@/features/clubs/new-club-screen';

export default function NewClubRoute(): ReactNode {
  return (
    <RequireSession>
      <NewClubScreen />
    </RequireSession>
  );
}
