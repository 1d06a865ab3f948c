import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TrialScreen } from '@/features/results/trial-screen';

export default function TrialRoute(): ReactNode {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <TrialScreen trialId={id} requestedTab={tab} />;
}
