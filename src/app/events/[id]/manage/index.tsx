import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { EventOverviewScreen } from '@/features/event-editor/event-overview-screen';

export default function EventOverviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <EventOverviewScreen eventId={id} />
    </RequireSession>
  );
}
