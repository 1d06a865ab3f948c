import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { NewEventScreen } from '@/features/event-editor/new-event-screen';

export default function NewEventRoute(): ReactNode {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return (
    <RequireSession>
      <NewEventScreen clubId={clubId} />
    </RequireSession>
  );
}
