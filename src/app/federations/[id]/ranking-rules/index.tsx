import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { RankingRulesScreen } from '@/features/federations/ranking-rules-screen';

export default function RankingRulesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <RankingRulesScreen federationId={id} />
    </RequireSession>
  );
}
