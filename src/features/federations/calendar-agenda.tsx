import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SanctionedEvent } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { SectionHeader } from '@/components/section';
import { Text } from '@/components/text';
import { EventStatusBadge } from '@/features/common/status-badges';
import { DateTile } from '@/features/events/date-tile';
import { useFormat } from '@/hooks/use-format';
import { includesDate, isSanctioned } from './calendar-events';
import { SanctionSheet } from './sanction-sheet';

function AgendaCard({ event, onPress }: { event: SanctionedEvent; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <DateTile date={event.startDate} tone={isSanctioned(event) ? 'primary' : 'neutral'} />
        <Column fill gap="none">
          <Text variant="eyebrow">{`${format.dateRange(event.startDate, event.endDate)} · ${format.region(event.region)}`}</Text>
          <Text variant="headline">{event.title}</Text>
          <Text variant="caption">{event.clubName}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      {(event.clashes.length > 0 || !isSanctioned(event)) && (
        <Row wrap gap="xs">
          {event.clashes.map(({ title }, index) => (
            <Badge key={index} tone="warning" icon="warning" label={t('federations.calendar.clashesWith', { title })} />
          ))}
          {event.isCancelled && <EventStatusBadge status="cancelled" />}
          {event.sanctionRevocationReason !== null && (
            <Badge tone="danger" icon="ban" label={t('federations.calendar.revoked')} />
          )}
        </Row>
      )}
    </Card>
  );
}

interface CalendarAgendaProps {
  events: SanctionedEvent[];
  selectedDate: string | null;
  onClearDate: () => void;
}

/** A month's events, narrowed to the selected day or to those that clash. */
export function CalendarAgenda({ events, selectedDate, onClearDate }: CalendarAgendaProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isClashFilterOn, setIsClashFilterOn] = useState(false);
  const [openEventId, setOpenEventId] = useState<string | null>(null);

  if (events.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title={t('federations.calendar.emptyTitle')}
        message={t('federations.calendar.emptyMessage')}
      />
    );
  }

  const eventsInRange = events.filter((event) => selectedDate === null || includesDate(event, selectedDate));
  const clashingEvents = eventsInRange.filter((event) => event.clashes.length > 0);
  const showsOnlyClashes = isClashFilterOn && clashingEvents.length > 0;
  const openEvent = events.find(({ id }) => id === openEventId);
  return (
    <Column>
      <SectionHeader
        title={
          selectedDate === null
            ? t('federations.calendar.eventCount', { count: events.length })
            : format.dateHeading(selectedDate, 'shortWeekdayDayMonth')
        }
        action={selectedDate === null ? undefined : { label: t('common.seeAll'), onPress: onClearDate }}
      />
      {clashingEvents.length > 0 && (
        <Row>
          <Chip
            role="checkbox"
            icon="warning"
            label={t('federations.calendar.clashFilter', { count: clashingEvents.length })}
            isSelected={showsOnlyClashes}
            onPress={() => setIsClashFilterOn(!showsOnlyClashes)}
          />
        </Row>
      )}
      {(showsOnlyClashes ? clashingEvents : eventsInRange).map((event) => (
        <AgendaCard key={event.id} event={event} onPress={() => setOpenEventId(event.id)} />
      ))}
      {openEvent && <SanctionSheet event={openEvent} onClose={() => setOpenEventId(null)} />}
    </Column>
  );
}
