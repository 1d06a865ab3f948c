import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { RingOrderScreen } from '@/features/event-editor/ring-order-screen';

export default function RingOrderRoute(): ReactNode {
  const { id, date, ring } = useLocalSearchParams<{ id: string; date: string; ring: string }>();
  return (
    <RequireSession>
      <RingOrderScreen eventId={id} date={date} ring={Number(ring)} />
    </RequireSession>
  );
}
