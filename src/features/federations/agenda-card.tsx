import { isSanctioned } from '@domain/sanction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SanctionedEvent } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { EventStatusBadge } from '@/features/common/status-badges';
import { DateTile } from '@/features/events/date-tile';
import { useFormat } from '@/hooks/use-format';

export function AgendaCard({ event, onPress }: { event: SanctionedEvent; onPress: () => void }): ReactNode {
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
