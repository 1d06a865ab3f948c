import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { FederationProfileScreen } from '@/features/federations/federation-profile-screen';

export default function FederationProfileRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <FederationProfileScreen federationId={id} />
    </RequireSession>
  );
}
