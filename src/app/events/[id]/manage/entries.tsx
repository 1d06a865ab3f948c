import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { EntriesAdminScreen } from '@/features/entries-admin/entries-admin-screen';

export default function ManageEntriesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <EntriesAdminScreen eventId={id} />
    </RequireSession>
  );
}
