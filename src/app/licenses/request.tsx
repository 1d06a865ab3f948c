import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { LicenseRequestScreen } from '@/features/licenses/license-request-screen';

export default function LicenseRequestRoute(): ReactNode {
  const { dogId, federationId, season } = useLocalSearchParams<{
    dogId?: string;
    federationId?: string;
    season?: string;
  }>();
  return (
    <RequireSession>
      <LicenseRequestScreen initialChoice={{ dogId, federationId, season: season ? Number(season) : undefined }} />
    </RequireSession>
  );
}
