import { isEntryActive } from '@domain/entry-status';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnEventEntries, OwnParticipant } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card, MetadataStrip } from '@/components/card';
import { Column, Divider, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { EventStatusBadge } from '@/features/common/status-badges';
import { DateTile } from '@/features/events/date-tile';
import { useFormat } from '@/hooks/use-format';
import { type ParticipantAction, ParticipantEntries } from './participant-entries';

interface EventEntriesCardProps {
  item: OwnEventEntries;
  onAction: (action: ParticipantAction, participant: OwnParticipant) => void;
}

export function EventEntriesCard({ item: { event, participants }, onAction }: EventEntriesCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const entries = participants.flatMap((participant) => participant.entries);
  const hasActiveEntry = entries.some(({ status }) => isEntryActive(status));
  const hasStartList = entries.some(({ status, trial }) => status === 'accepted' && trial.startListPublished);

  return (
    <Card>
      <Touchable role="link" onPress={() => router.push(`/events/${event.id}`)}>
        <Row gap="md" align="flex-start">
          <DateTile
            date={event.startDate}
            endDate={event.endDate}
            tone={event.status === 'finished' || event.status === 'cancelled' ? 'neutral' : 'primary'}
          />
          <Column fill gap="none">
            <Row justify="space-between" gap="xs" wrap>
              <Text variant="eyebrow">{event.federation.shortName}</Text>
              <EventStatusBadge status={event.status} />
            </Row>
            <Text variant="headline">{event.title}</Text>
            <Text variant="caption">{event.venue}</Text>
          </Column>
        </Row>
      </Touchable>
      {event.cancellationReason !== null && (
        <Callout
          tone="neutral"
          icon="close-circle"
          title={t('entries.form.cancelled.title')}
          message={event.cancellationReason}
        />
      )}
      {hasStartList && (
        <Button
          label={t(event.status === 'finished' ? 'entries.list.results' : 'entries.list.eventDay')}
          icon={event.status === 'finished' ? 'trophy-outline' : 'pulse'}
          variant={event.status === 'running' ? 'primary' : 'secondary'}
          size="small"
          onPress={() => router.push(`/events/${event.id}/day`)}
        />
      )}
      {participants.map((participant) => (
        <Fragment key={participant.id}>
          <Divider />
          <ParticipantEntries
            event={event}
            participant={participant}
            onAction={(action) => onAction(action, participant)}
          />
        </Fragment>
      ))}
      {event.status === 'published' && (
        <MetadataStrip
          icon="time-outline"
          label={t(hasActiveEntry ? 'entries.list.withdrawUntil' : 'entries.list.enterUntil', {
            time: format.date(event.entryCloseLocal, 'dateTime'),
          })}
        />
      )}
    </Card>
  );
}
