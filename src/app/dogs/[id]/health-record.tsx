import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { HealthRecordScreen } from '@/features/dogs/health-record-screen';

export default function HealthRecordRoute(): ReactNode {
  const { id, recordId } = useLocalSearchParams<{ id: string; recordId?: string }>();
  return (
    <RequireSession>
      <HealthRecordScreen dogId={id} recordId={recordId} />
    </RequireSession>
  );
}
