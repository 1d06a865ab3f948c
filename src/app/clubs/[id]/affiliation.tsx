import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { AffiliationScreen } from '@/features/clubs/affiliation-screen';

export default function AffiliationRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <AffiliationScreen clubId={id} />
    </RequireSession>
  );
}
