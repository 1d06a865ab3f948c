import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { ClubStaffScreen } from '@/features/clubs/club-staff-screen';

export default function ClubStaffRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <ClubStaffScreen clubId={id} />
    </RequireSession>
  );
}
