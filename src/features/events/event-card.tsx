import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CatalogueEvent, EventStatus, Level } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Card, MetadataStrip } from '@/components/card';
import type { IconName } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { EventStatusBadge } from '@/features/common/status-badges';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { DateTile } from './date-tile';
import { getDisplayStatus } from './display-status';
import { openEvent } from './event-preview';

function formatLevels(t: TFunction, levels: Level[]): string | undefined {
  const [first] = levels;
  const last = levels.at(-1);
  if (first === undefined || last === undefined) return undefined;
  if (first === last) return t('sport.levelNumber', { level: first });
  const isConsecutive = last - first === levels.length - 1;
  return isConsecutive ? t('events.card.levelRange', { first, last }) : t('events.card.levelPair', { first, last });
}

/** The open and closed labels are shorter than elsewhere, so that the region fits beside them on a small phone. */
function CardBadge({ status, isEntered }: { status: EventStatus; isEntered: boolean }): ReactNode {
  const { t } = useTranslation();
  if (status !== 'published' && status !== 'entries_closed') return <EventStatusBadge status={status} />;
  if (isEntered) return <EnteredBadge />;
  return status === 'published' ? (
    <Badge label={t('events.card.open')} tone="success" />
  ) : (
    <Badge label={t('events.card.closed')} />
  );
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

  function getStripNote(): { icon: IconName; label: string } {
    if (status === 'published') {
      const label = t('events.card.closes', { relativeTime: format.relativeTime(event.entryClose, now) });
      return { icon: event.isFollowed ? 'notifications' : 'time-outline', label };
    }
    if (!event.isSanctioned) return { icon: 'alert-circle-outline', label: t('events.notSanctioned') };
    if (status === 'entries_closed')
      return { icon: 'lock-closed-outline', label: t('sport.eventStatus.entries_closed') };
    if (event.isEntered) return { icon: 'checkmark-circle-outline', label: t('events.entered') };
    return { icon: 'people-outline', label: event.clubName };
  }

  return (
    <Card onPress={() => openEvent(event)}>
      <Row gap="md" align="flex-start">
        <DateTile
          date={event.startDate}
          endDate={event.endDate}
          tone={event.isUpcoming && status !== 'cancelled' ? 'primary' : 'neutral'}
        />
        <Column fill gap="none">
          <Row>
            <Text
              variant="eyebrow"
              numberOfLines={1}
              style={styles.eyebrow}
            >{`${event.federationShortName} · ${format.region(event.region)}`}</Text>
            <CardBadge status={status} isEntered={event.isEntered} />
          </Row>
          <Text variant="headline" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {event.venue}
          </Text>
        </Column>
      </Row>
      <MetadataStrip {...getStripNote()} value={formatLevels(t, event.levels)} />
    </Card>
  );
}

const styles = StyleSheet.create({ eyebrow: { flex: 1 } });
