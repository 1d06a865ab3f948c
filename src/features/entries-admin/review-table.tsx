import { isEntryActive } from '@domain/entry-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { CardSegment } from '@/components/card-segment';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Checkbox } from '@/components/toggles';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { collectWarnings, EntryStatusBadge, WarningBadge } from '@/features/entries/entry-badges';
import { DecisionButtons } from './decision-buttons';
import type { Rejection } from './rejection-sheet';
import { getWaitlistPosition, isRowDecidable, type ReviewRow } from './review-rows';
import { describeEntries, getHandlerName } from './review-text';

interface TableHeaderProps {
  hasColumns: boolean;
  dogCount: number;
  /** Null when no row can be selected. */
  areAllSelected: boolean | null;
  onSelectAll: (isSelected: boolean) => void;
}

export function ReviewTableHeader({ hasColumns, dogCount, areAllSelected, onSelectAll }: TableHeaderProps): ReactNode {
  const { t } = useTranslation();
  const labelProps = { variant: 'eyebrow', color: 'textSecondary' } as const;
  return (
    <CardSegment isFirst isLast={false} style={styles.segment}>
      <View style={styles.selector}>
        {areAllSelected !== null && (
          <Checkbox label={t('entriesAdmin.table.selectAll')} value={areAllSelected} onChange={onSelectAll} />
        )}
      </View>
      <Row fill gap="md">
        <Text {...labelProps} style={styles.dogCell}>
          {t('sport.dogCount', { count: dogCount })}
        </Text>
        {hasColumns && (
          <>
            <Text {...labelProps} style={styles.sizeCell}>
              {t('sport.size')}
            </Text>
            <Text {...labelProps} style={styles.entriesCell}>
              {t('entriesAdmin.table.entered')}
            </Text>
            <Text {...labelProps} style={styles.checksCell}>
              {t('entriesAdmin.table.checks')}
            </Text>
          </>
        )}
      </Row>
      {hasColumns && <View style={styles.actionsCell} />}
    </CardSegment>
  );
}

function DogName({ row: { participant } }: { row: ReviewRow }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Row gap="xs">
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {participant.dog.name}
        </Text>
        {participant.note !== '' && (
          <View role="img" aria-label={t('entriesAdmin.table.hasNote')}>
            <Icon name="chatbubble-ellipses" size={15} color="info" />
          </View>
        )}
      </Row>
      <Text variant="caption" numberOfLines={1}>
        {getHandlerName(t, participant)}
      </Text>
    </View>
  );
}

function RowBadges({
  row: { participant, entries },
  showsStatuses,
}: Pick<TableRowProps, 'row' | 'showsStatuses'>): ReactNode {
  const { t } = useTranslation();
  const statuses = showsStatuses ? [...new Set(entries.map((entry) => entry.status))] : [];
  return (
    <>
      {statuses.map((status) => (
        <EntryStatusBadge key={status} entry={{ status, waitlistPosition: null }} />
      ))}
      {collectWarnings(entries).map((warning) => (
        <WarningBadge key={warning} warning={warning} />
      ))}
      {participant.isInHeat && <Badge label={t('entries.details.inHeat')} tone="primary" />}
    </>
  );
}

interface TableRowProps {
  eventId: string;
  row: ReviewRow;
  hasColumns: boolean;
  /** True when the filter admits several statuses. */
  showsStatuses: boolean;
  isLast: boolean;
  isSelected: boolean;
  onSelect: (participantId: string, isSelected: boolean) => void;
  onOpen: (participantId: string) => void;
  onReject: (rejection: Rejection) => void;
}

export function ReviewTableRow({
  eventId,
  row,
  hasColumns,
  showsStatuses,
  isLast,
  isSelected,
  onSelect,
  onOpen,
  onReject,
}: TableRowProps): ReactNode {
  const { t } = useTranslation();
  const { participant, entries } = row;
  const { id, dog } = participant;
  const waitlistPosition = getWaitlistPosition(entries);
  const isInOrder = entries.some((entry) => isEntryActive(entry.status)) && collectWarnings(entries).length === 0;

  return (
    <CardSegment isFirst={false} isLast={isLast} style={styles.segment}>
      <View style={styles.selector}>
        {isRowDecidable(row) && (
          <Checkbox
            label={t('entriesAdmin.table.selectDog', { name: dog.name })}
            value={isSelected}
            onChange={(value) => onSelect(id, value)}
          />
        )}
      </View>
      <Touchable onPress={() => onOpen(id)} style={styles.summary}>
        {hasColumns ? (
          <Row gap="md">
            <View style={styles.dogCell}>
              <DogName row={row} />
            </View>
            <Row style={styles.sizeCell}>
              <Badge label={dog.sizeCategory} />
            </Row>
            <Text style={styles.entriesCell}>{describeEntries(t, entries)}</Text>
            <Row wrap gap="xs" style={styles.checksCell}>
              {isInOrder && !showsStatuses && <Badge label={t('entriesAdmin.table.inOrder')} tone="success" />}
              <RowBadges row={row} showsStatuses={showsStatuses} />
            </Row>
          </Row>
        ) : (
          <Column gap="xs">
            <DogName row={row} />
            <Row wrap gap="xs">
              <Badge label={`${dog.sizeCategory} · ${t('sport.trialCount', { count: entries.length })}`} />
              {waitlistPosition !== null && <EntryStatusBadge entry={{ status: 'submitted', waitlistPosition }} />}
              <RowBadges row={row} showsStatuses={showsStatuses} />
            </Row>
          </Column>
        )}
      </Touchable>
      <Row gap="none" justify="flex-end" style={hasColumns && styles.actionsCell}>
        <DecisionButtons
          key={id}
          eventId={eventId}
          entries={entries}
          dogName={dog.name}
          isCompact={!hasColumns}
          onReject={onReject}
        />
      </Row>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  selector: { width: MIN_TOUCH_SIZE },
  summary: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm },
  name: { flexShrink: 1 },
  dogCell: { flex: 4, minWidth: 0 },
  sizeCell: { width: 80 },
  entriesCell: { flex: 4, minWidth: 0 },
  checksCell: { flex: 4, minWidth: 0 },
  actionsCell: { width: 160 },
});
