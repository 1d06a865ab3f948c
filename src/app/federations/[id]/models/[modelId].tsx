import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { EditModelScreen } from '@/features/federations/model-editor-screens';

export default function EditModelRoute(): ReactNode {
  const { id, modelId } = useLocalSearchParams<{ id: string; modelId: string }>();
  return (
    <RequireSession>
      <EditModelScreen federationId={id} modelId={modelId} />
    </RequireSession>
  );
}
