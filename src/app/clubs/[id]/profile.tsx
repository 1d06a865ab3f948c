import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { ClubProfileScreen } from '@/features/clubs/club-profile-screen';

export default function ClubProfileRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <ClubProfileScreen clubId={id} />
    </RequireSession>
  );
}
