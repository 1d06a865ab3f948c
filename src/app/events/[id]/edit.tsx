import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { EditEventScreen } from '@/features/event-editor/edit-event-screen';

export default function EditEventRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <EditEventScreen eventId={id} />
    </RequireSession>
  );
}
