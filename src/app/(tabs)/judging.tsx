import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { JudgingScreen } from '@/features/judging/judging-screen';

export default function JudgingRoute(): ReactNode {
  return (
    <RequireSession>
      <JudgingScreen />
    </RequireSession>
  );
}
