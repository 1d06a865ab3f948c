import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { JudgeAssistantScreen } from '@/features/judging/assistant/judge-assistant-screen';

export default function JudgeAssistantRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <JudgeAssistantScreen trialId={id} />
    </RequireSession>
  );
}
