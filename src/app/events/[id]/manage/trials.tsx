import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { TrialsScreen } from '@/features/event-editor/trials-screen';

export default function TrialsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <TrialsScreen eventId={id} />
    </RequireSession>
  );
}
