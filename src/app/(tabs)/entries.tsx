import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { MyEntriesScreen } from '@/features/entries/my-entries-screen';

export default function EntriesRoute(): ReactNode {
  return (
    <RequireSession>
      <MyEntriesScreen />
    </RequireSession>
  );
}
