import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { AffiliatedClubsScreen } from '@/features/federations/affiliated-clubs-screen';

export default function AffiliatedClubsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <AffiliatedClubsScreen federationId={id} />
    </RequireSession>
  );
}
