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
import { Cell, HeaderCell } from '@/features/common/table-cells';
import { collectWarnings, EntryStatusBadge, WarningBadge } from '@/features/entries/entry-badges';
import { DecisionButtons } from './decision-buttons';
import type { Rejection } from './rejection-sheet';
import { getWaitlistPosition, isRowDecidable, type ReviewRow } from './review-rows';
import { formatParticipantHandler } from './review-text';

const COLUMN_FLEX = { dog: 5, size: 4, entries: 4, checks: 5 };

interface TableHeaderProps {
  hasColumns: boolean;
  dogCount: number;
  /** Null when no row can be selected. */
  areAllSelected: boolean | null;
  onSelectAll: (isSelected: boolean) => void;
}

export function ReviewTableHeader({ hasColumns, dogCount, areAllSelected, onSelectAll }: TableHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <CardSegment isFirst isLast={false} style={styles.segment}>
      <View style={styles.selector}>
        {areAllSelected !== null && (
          <Checkbox label={t('entriesAdmin.table.selectAll')} value={areAllSelected} onChange={onSelectAll} />
        )}
      </View>
      <Row fill gap="md">
        <HeaderCell flex={COLUMN_FLEX.dog} label={t('sport.dogCount', { count: dogCount })} />
        {hasColumns && (
          <>
            <HeaderCell flex={COLUMN_FLEX.size} label={t('sport.size')} />
            <HeaderCell flex={COLUMN_FLEX.entries} label={t('entriesAdmin.table.entered')} />
            <HeaderCell flex={COLUMN_FLEX.checks} label={t('entriesAdmin.table.checks')} />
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
    <View style={styles.cellContent}>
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
        {formatParticipantHandler(t, participant)}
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
  runDecision: (decide: () => unknown) => void;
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
  runDecision,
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
            <Cell flex={COLUMN_FLEX.dog}>
              <DogName row={row} />
            </Cell>
            <Cell flex={COLUMN_FLEX.size}>
              <Badge label={dog.sizeCategory} />
            </Cell>
            <Cell flex={COLUMN_FLEX.entries}>
              <View style={styles.cellContent}>
                <Text>{t('sport.trialCount', { count: entries.length })}</Text>
                {waitlistPosition !== null && (
                  <Text variant="caption">{t('entries.waitlistPosition', { position: waitlistPosition })}</Text>
                )}
              </View>
            </Cell>
            <Cell flex={COLUMN_FLEX.checks}>
              <Row wrap gap="xs" style={styles.cellContent}>
                {isInOrder && !showsStatuses && <Badge label={t('entriesAdmin.table.inOrder')} tone="success" />}
                <RowBadges row={row} showsStatuses={showsStatuses} />
              </Row>
            </Cell>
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
          eventId={eventId}
          entries={entries}
          dogName={dog.name}
          isCompact={!hasColumns}
          onReject={onReject}
          runDecision={runDecision}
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
  cellContent: { maxWidth: '100%' },
  actionsCell: { width: 160 },
});
