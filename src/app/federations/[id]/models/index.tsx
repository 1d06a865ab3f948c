import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { ModelsScreen } from '@/features/federations/models-screen';

export default function ModelsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <ModelsScreen federationId={id} />
    </RequireSession>
  );
}
