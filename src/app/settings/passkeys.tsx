import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { PasskeysScreen } from '@/features/passkeys/passkeys-screen';

export default function PasskeysRoute(): ReactNode {
  return (
    <RequireSession>
      <PasskeysScreen />
    </RequireSession>
  );
}
