import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { EntryScreen } from '@/features/entries/entry-screen';

export default function EnterEventRoute(): ReactNode {
  const { id, dogId } = useLocalSearchParams<{ id: string; dogId?: string }>();
  return (
    <RequireSession>
      <EntryScreen eventId={id} dogId={dogId} />
    </RequireSession>
  );
}
