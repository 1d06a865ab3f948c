import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventDayScreen } from '@/features/results/event-day-screen';

export default function EventDayRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventDayScreen eventId={id} />;
}
