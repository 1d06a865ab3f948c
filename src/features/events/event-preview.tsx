import { router } from 'expo-router';
import { api, type CatalogueEvent } from '@/api/generated';
import { Row } from '@/components/layout';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { EventStatusBadge } from '@/features/common/status-badges';
import { useNow } from '@/hooks/use-now';
import { ObservableValue, useObservableValue } from '@/lib/observable-value';
import { useAppDispatch } from '@/store/hooks';
import { getDisplayStatus } from './display-status';

const lastOpenedEvent = new ObservableValue<CatalogueEvent | null>(null);

/** Returns a function that opens a listed event. The request for its detail starts before the screen renders. */
export function useOpenEvent(): (event: CatalogueEvent) => void {
  const dispatch = useAppDispatch();
  return (event) => {
    lastOpenedEvent.set(event);
    dispatch(api.util.prefetch('getEvent', { id: event.id }, {}));
    router.push(`/events/${event.id}`);
  };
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
