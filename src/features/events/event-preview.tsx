import { router } from 'expo-router';
import type { CatalogueEvent } from '@/api/generated';
import { Row } from '@/components/layout';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { EventStatusBadge } from '@/features/common/status-badges';
import { useNow } from '@/hooks/use-now';
import { ObservableValue, useObservableValue } from '@/lib/observable-value';
import { getDisplayStatus } from './display-status';

const lastOpenedEvent = new ObservableValue<CatalogueEvent | null>(null);

/** Opens the detail screen of a listed event, which shows the event's header until the detail has loaded. */
export function openEvent(event: CatalogueEvent): void {
  lastOpenedEvent.set(event);
  router.push(`/events/${event.id}`);
}

/** Returns the header that the detail screen shows while it loads. It is empty unless a card opened `eventId`. */
export function useEventPreview(eventId: string): ScreenFrameProps {
  const event = useObservableValue(lastOpenedEvent);
  const now = useNow();
  if (event?.id !== eventId) return {};
  return {
    width: 'wide',
    eyebrow: `${event.federationShortName} · ${event.clubName}`,
    title: event.title,
    hero: (
      <Row>
        <EventStatusBadge status={getDisplayStatus(event, now)} />
      </Row>
    ),
  };
}
