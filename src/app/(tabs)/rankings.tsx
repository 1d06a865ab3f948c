import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { RankingParams } from '@/features/rankings/ranking-selection';
import { RankingsScreen } from '@/features/rankings/rankings-screen';

export default function RankingsRoute(): ReactNode {
  return <RankingsScreen params={useLocalSearchParams<RankingParams>()} />;
}
