import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CatalogueEvent, EventStatus, Level } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Card, MetadataStrip } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { EventStatusBadge } from '@/features/common/status-badges';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { DateTile } from './date-tile';
import { getDisplayStatus } from './display-status';

function formatLevels(t: TFunction, levels: Level[]): string | undefined {
  const [first] = levels;
  const last = levels.at(-1);
  if (first === undefined || last === undefined) return undefined;
  if (first === last) return t('sport.levelNumber', { level: first });
  const isConsecutive = last - first === levels.length - 1;
  return isConsecutive ? t('events.card.levelRange', { first, last }) : t('events.card.levelPair', { first, last });
}

function CardBadge({ status, isEntered }: { status: EventStatus; isEntered: boolean }): ReactNode {
  const isAwaitingStart = status === 'published' || status === 'entries_closed';
  return isEntered && isAwaitingStart ? <EnteredBadge /> : <EventStatusBadge status={status} />;
}

export function EnteredBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t('events.entered')} tone="info" icon="checkmark" />;
}

/** Opens the event's detail screen when pressed. */
export function EventCard({ event }: { event: CatalogueEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const status = getDisplayStatus(event, now);

  function getStripNote(): string {
    if (status === 'published') return t('events.card.closes', { relativeTime: format.relativeTime(event.entryClose, now) });
    if (!event.isSanctioned) return t('events.notSanctioned');
    if (!event.isEntered) return '';
    return status === 'entries_closed' ? t('sport.eventStatus.entries_closed') : t('events.entered');
  }

  return (
    <Card onPress={() => router.push(`/events/${event.id}`)}>
      <Row gap="md" align="flex-start">
        <DateTile date={event.startDate} tone={event.isUpcoming && status !== 'cancelled' ? 'primary' : 'neutral'} />
        <Column fill gap="none">
          <Row>
            <Text variant="eyebrow" numberOfLines={1} style={styles.eyebrow}>{`${event.federationShortName} · ${format.region(event.region)}`}</Text>
            <CardBadge status={status} isEntered={event.isEntered} />
          </Row>
          <Text variant="headline" numberOfLines={2}>{event.title}</Text>
          <Text variant="caption" numberOfLines={2}>{event.venue}</Text>
        </Column>
      </Row>
      <MetadataStrip
        icon={event.isFollowed && status === 'published' ? 'notifications' : 'time-outline'}
        label={[format.dateRange(event.startDate, event.endDate), getStripNote()].filter(Boolean).join(' · ')}
        value={formatLevels(t, event.levels)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ eyebrow: { flex: 1 } });
