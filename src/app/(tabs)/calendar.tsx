import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { CalendarScreen } from '@/features/federations/calendar-screen';

export default function CalendarRoute(): ReactNode {
  return (
    <RequireSession>
      <CalendarScreen />
    </RequireSession>
  );
}
