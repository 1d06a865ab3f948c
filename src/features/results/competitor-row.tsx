import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/badge';
import { CardSegment } from '@/components/card-segment';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING, WIDE_LAYOUT_MIN_WIDTH } from '@/constants/theme';
import { formatHandlerName } from '@/features/common/handler-name';
import { RunResultBadge } from '@/features/common/status-badges';
import { useTheme } from '@/hooks/use-theme';
import type { CompetitorTable, CompetitorTableRow } from './competitor-table';
import { POSITION_MARKER_SIZE, PositionMarker } from './position-marker';

const CELL_WIDTH = 74;
/** The columns that fit beside the names in the narrowest wide layout. */
const BASE_COLUMN_COUNT = 4;

export function useHasRoomForColumns(table: CompetitorTable | undefined): boolean {
  const extraColumnCount = Math.max(0, (table?.columns.length ?? 0) - BASE_COLUMN_COUNT);
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH + extraColumnCount * (CELL_WIDTH + SPACING.sm);
}

function TableHeader({ table }: { table: CompetitorTable }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row align="flex-end" style={[styles.header, { borderColor: colors.border }]}>
      <Text variant="label" color="textSecondary" style={styles.name}>
        {t('sport.dog')}
      </Text>
      {table.columns.map((column, index) => (
        <Text key={index} variant="label" color="textSecondary" align="right" style={styles.cell}>
          {column}
        </Text>
      ))}
    </Row>
  );
}

function RowContent({ table, row, isOwn }: Omit<CompetitorRowProps, 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const showsColumns = useHasRoomForColumns(table);
  const handlerName = formatHandlerName(t, row.handlerName);
  const [mainFigure, secondFigure] = row.figures;
  const badge = row.result ? <RunResultBadge result={row.result} /> : row.badge && <Badge {...row.badge} />;
  return (
    <>
      <Column fill gap="none">
        <Row wrap gap="xs">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {row.dogName}
          </Text>
          {!showsColumns && badge}
        </Row>
        <Text variant="caption" numberOfLines={1}>
          {isOwn ? t('results.ownDog', { handlerName }) : handlerName}
        </Text>
      </Column>
      {showsColumns && badge}
      {showsColumns ? (
        table.columns.map((column, index) => (
          <Text
            key={index}
            variant={table.decidingColumns.includes(column) ? 'bodyStrong' : 'body'}
            align="right"
            style={styles.cell}
          >
            {row.cells[index]}
          </Text>
        ))
      ) : (
        <Column gap="none" align="flex-end" style={styles.figures}>
          <Text variant="bodyStrong">{mainFigure}</Text>
          {!!secondFigure && <Text variant="caption">{secondFigure}</Text>}
        </Column>
      )}
    </>
  );
}

interface CompetitorRowProps {
  table: CompetitorTable;
  row: CompetitorTableRow;
  isOwn: boolean;
  onPress?: () => void;
}

/** One row of `table`: two figures on a phone, and every column under a header on a wide screen. */
export function CompetitorRow({ table, row, isOwn, onPress }: CompetitorRowProps): ReactNode {
  const { colors } = useTheme();
  const showsColumns = useHasRoomForColumns(table);
  const isFirst = row === table.rows[0];
  const isLast = row === table.rows.at(-1);
  const rowStyle = [styles.row, isOwn && { backgroundColor: colors.primaryContainer, borderColor: colors.primary }];
  const content = (
    <>
      <PositionMarker position={row.position} isRanked={table.isRanked} />
      <RowContent table={table} row={row} isOwn={isOwn} />
    </>
  );
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.segment, isFirst && styles.first, isLast ? styles.last : styles.undivided]}
    >
      {isFirst && showsColumns && <TableHeader table={table} />}
      {onPress ? (
        <Touchable onPress={onPress} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.xs, paddingVertical: 1 },
  first: { paddingTop: 6 },
  last: { paddingBottom: 6 },
  undivided: { borderBottomWidth: 0 },
  header: {
    paddingVertical: SPACING.sm,
    paddingLeft: POSITION_MARKER_SIZE + SPACING.lg + 1,
    paddingRight: SPACING.md + 1,
    marginBottom: SPACING.xs,
    borderBottomWidth: 1,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.md + 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  name: { flexShrink: 1, marginRight: 'auto' },
  cell: { width: CELL_WIDTH },
  figures: { minWidth: 44 },
});
