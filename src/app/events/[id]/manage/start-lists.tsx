import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { StartListsScreen } from '@/features/start-lists/start-lists-screen';

export default function StartListsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <StartListsScreen eventId={id} />
    </RequireSession>
  );
}
