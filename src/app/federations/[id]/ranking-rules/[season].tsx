import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { RankingEditorScreen } from '@/features/federations/ranking-editor-screen';

export default function RankingEditorRoute(): ReactNode {
  const { id, season } = useLocalSearchParams<{ id: string; season: string }>();
  return (
    <RequireSession>
      <RankingEditorScreen federationId={id} season={Number(season)} />
    </RequireSession>
  );
}
