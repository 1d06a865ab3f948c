import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { DogDetailScreen } from '@/features/dogs/dog-detail-screen';

export default function DogRoute(): ReactNode {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return (
    <RequireSession>
      <DogDetailScreen dogId={id} tab={tab} />
    </RequireSession>
  );
}
