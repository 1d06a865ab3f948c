import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FederationPageScreen } from '@/features/events/federation-page-screen';

export default function FederationPageRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FederationPageScreen key={id} federationId={id} />;
}
