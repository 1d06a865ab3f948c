import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { OfficersScreen } from '@/features/federations/officers-screen';

export default function OfficersRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <OfficersScreen federationId={id} />
    </RequireSession>
  );
}
