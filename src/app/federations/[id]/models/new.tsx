import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { NewModelScreen } from '@/features/federations/model-editor-screens';

export default function NewModelRoute(): ReactNode {
  const { id, sourceId } = useLocalSearchParams<{ id: string; sourceId?: string }>();
  return (
    <RequireSession>
      <NewModelScreen federationId={id} sourceId={sourceId} />
    </RequireSession>
  );
}
