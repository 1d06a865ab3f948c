import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { ManageResultsScreen } from '@/features/results/manage-results-screen';

export default function ManageResultsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <ManageResultsScreen eventId={id} />
    </RequireSession>
  );
}
