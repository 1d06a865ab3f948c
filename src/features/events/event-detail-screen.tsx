import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type EventDetail, type EventStatus, useGetEventQuery } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Row, SplitLayout } from '@/components/layout';
import { Screen } from '@/components/screen';
import { QueryScreen } from '@/features/common/query-view';
import { EventStatusBadge } from '@/features/common/status-badges';
import { EventDogEligibility } from '@/features/entries/event-dog-eligibility';
import { EventEntryFooter } from '@/features/entries/event-entry-footer';
import { useIsWide } from '@/hooks/use-is-wide';
import { useNow } from '@/hooks/use-now';
import { openTab } from '@/lib/open-tab';
import { getDisplayStatus } from './display-status';
import { EntryRequirements, EventAbout } from './event-about';
import { EventActions } from './event-actions';
import { EventCallouts } from './event-callouts';
import { EnteredBadge } from './event-card';
import { EventFacts } from './event-facts';
import { useEventPreview } from './event-preview';
import { TrialSchedule } from './trial-schedule';

const EVENT_DAY_ICONS = { live: 'radio', results: 'trophy', startLists: 'list' } as const;

/** Returns what the event day screen has to show, or null while it has nothing. */
function getEventDayContent({ trials }: EventDetail, status: EventStatus): keyof typeof EVENT_DAY_ICONS | null {
  if (status === 'running') return 'live';
  if (trials.some((trial) => trial.resultsPublished)) return 'results';
  return status !== 'cancelled' && trials.some((trial) => trial.startListPublished) ? 'startLists' : null;
}

function EventDetailView({ event, onRefresh }: { event: EventDetail; onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const status = getDisplayStatus(event, now);
  const eventDayContent = getEventDayContent(event, status);
  const acceptsEntries = status === 'published' || status === 'draft';
  const footerButtonStyle = useIsWide() && styles.wideButton;

  function renderFooter(): ReactNode {
    if (status === 'published') return <EventEntryFooter event={event} />;
    if (eventDayContent)
      return (
        <Button
          label={t(`events.detail.eventDay.${eventDayContent}`)}
          icon={EVENT_DAY_ICONS[eventDayContent]}
          onPress={() => router.push(`/events/${event.id}/day`)}
          style={footerButtonStyle}
        />
      );
    return (
      event.isEntered && (
        <Button
          label={t('events.detail.myEntries')}
          icon="ticket"
          variant="tonal"
          onPress={() => openTab('/entries')}
          style={footerButtonStyle}
        />
      )
    );
  }

  return (
    <Screen
      width="wide"
      eyebrow={`${event.federationShortName} · ${event.clubName}`}
      title={event.title}
      actions={<EventActions event={event} />}
      hero={
        <Row wrap>
          <EventStatusBadge status={status} />
          {event.isEntered && <EnteredBadge />}
          {acceptsEntries && <Badge tone="plain" label={t(`events.requirements.badge.${event.licenseRegime}`)} />}
        </Row>
      }
      footer={renderFooter()}
      onRefresh={onRefresh}
    >
      <EventCallouts event={event} />
      <SplitLayout
        aside={
          <>
            {acceptsEntries && <EntryRequirements event={event} />}
            <EventAbout event={event} />
          </>
        }
      >
        <EventFacts event={event} status={status} now={now} />
        <EventDogEligibility event={{ id: event.id, status }} />
        {(status !== 'cancelled' || eventDayContent) && <TrialSchedule trials={event.trials} eventStatus={status} />}
      </SplitLayout>
    </Screen>
  );
}

export function EventDetailScreen({ eventId }: { eventId: string }): ReactNode {
  const query = useGetEventQuery({ id: eventId });
  const preview = useEventPreview(eventId);
  return (
    <QueryScreen {...preview} query={query} skeleton="rows">
      {(event) => <EventDetailView event={event} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ wideButton: { alignSelf: 'flex-end' } });
