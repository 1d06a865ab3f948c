import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogueEvent } from '@/api/generated';
import { Section } from '@/components/section';
import { EventCard } from '@/features/events/event-card';

interface EventSectionProps {
  title: string;
  events: CatalogueEvent[];
  seeAllHref: Href;
}

export function EventSection({ title, events, seeAllHref }: EventSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    events.length > 0 && (
      <Section title={title} action={{ label: t('common.seeAll'), onPress: () => router.navigate(seeAllHref) }}>
        {events.map((event) => (
          <EventCard key={event.id} event={event} />
        ))}
      </Section>
    )
  );
}
