import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { TrialsScreen } from '@/features/event-editor/trials-screen';

export default function TrialsRoute(): ReactNode {
  const { id, trialId } = useLocalSearchParams<{ id: string; trialId?: string }>();
  return (
    <RequireSession>
      <TrialsScreen eventId={id} initialTrialId={trialId} />
    </RequireSession>
  );
}
