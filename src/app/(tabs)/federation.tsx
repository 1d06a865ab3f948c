import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { FederationScreen } from '@/features/federations/federation-screen';

export default function FederationRoute(): ReactNode {
  return (
    <RequireSession>
      <FederationScreen />
    </RequireSession>
  );
}
