import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ClubPageScreen } from '@/features/events/club-page-screen';

export default function ClubPageRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClubPageScreen key={id} clubId={id} />;
}
