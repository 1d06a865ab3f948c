import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { StartListBuilderScreen } from '@/features/start-lists/start-list-builder-screen';

export default function StartListBuilderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <StartListBuilderScreen trialId={id} />
    </RequireSession>
  );
}
