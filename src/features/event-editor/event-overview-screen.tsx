import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ManagedEvent, useGetManagedEventQuery } from '@/api/generated';
import { Callout } from '@/components/callout';
import { Row, SplitLayout } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { StatTile } from '@/components/stat-tile';
import { getQueryData, QueryView } from '@/features/common/query-view';
import { EventStatusBadge } from '@/features/common/status-badges';
import { usePollingOptions } from '@/features/common/use-polling-options';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { EventActionList } from './event-action-list';
import { NextStepCard } from './next-step-card';
import { PublicationChecklist } from './publication-checklist';
import { formatTimeZone } from './time-zone-field';
import { openWorkspaceTab, useWorkspaceFrame } from './use-workspace-frame';

/** How soon another person's entries and runs reach an open overview. */
const POLLING_INTERVAL_MS = 30_000;

function EventFigures({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const trialCount = event.trials.filter((trial) => trial.cancellationReason === null).length;
  const entryCount = event.trials.reduce((total, trial) => total + trial.submittedCount + trial.acceptedCount, 0);

  return (
    <Row align="stretch">
      <StatTile
        value={format.number(trialCount)}
        caption={t('eventEditor.overview.trials', { count: trialCount })}
        onPress={() => router.push(`/events/${event.id}/manage/trials`)}
      />
      <StatTile
        value={format.number(event.dogCount)}
        caption={t('eventEditor.overview.dogs', { count: event.dogCount })}
        onPress={() => openWorkspaceTab(event.id, 'entries')}
      />
      <StatTile
        // The longest caption of the three must not break inside the word on a narrow phone.
        flex={1.5}
        value={format.number(entryCount)}
        caption={t('eventEditor.overview.entries', { count: entryCount })}
        onPress={() => openWorkspaceTab(event.id, 'entries')}
      />
    </Row>
  );
}

function EventDetails({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Section title={t('eventEditor.overview.details')}>
      <RowGroup>
        <ListRow
          icon="calendar"
          title={event.title}
          subtitle={format.dateRange(event.startDate, event.endDate, 'long')}
        />
        <ListRow icon="location" title={event.venue} subtitle={format.region(event.region)} />
        <ListRow
          icon="time"
          title={format.dateHeading(event.entryCloseLocal, 'weekdayDateTime')}
          subtitle={t('eventEditor.overview.closing', { timeZone: formatTimeZone(t, event.timeZone) })}
        />
        <ListRow icon="ribbon" title={event.federationName} subtitle={t('sport.federation')} />
      </RowGroup>
    </Section>
  );
}

export function EventOverviewScreen({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const frame = useWorkspaceFrame(eventId, 'overview');
  const query = useGetManagedEventQuery({ id: eventId }, usePollingOptions(POLLING_INTERVAL_MS));
  useRefetchOnReturn(query.refetch);
  const status = getQueryData(query)?.status;

  return (
    <Screen {...frame} actions={isWide && status && <EventStatusBadge status={status} />} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(event) => (
          <SplitLayout
            aside={
              <>
                <EventActionList event={event} />
                {!isWide && <EventDetails event={event} />}
              </>
            }
          >
            <NextStepCard event={event} />
            {event.sanctionRevocationReason !== null && (
              <Callout
                tone="warning"
                title={t('eventEditor.overview.sanctionRevoked')}
                message={event.sanctionRevocationReason}
              />
            )}
            {event.status === 'draft' ? <PublicationChecklist event={event} /> : <EventFigures event={event} />}
            {isWide && <EventDetails event={event} />}
          </SplitLayout>
        )}
      </QueryView>
    </Screen>
  );
}
