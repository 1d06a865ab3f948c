import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventDetailScreen } from '@/features/events/event-detail-screen';

export default function EventDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventDetailScreen key={id} eventId={id} />;
}
