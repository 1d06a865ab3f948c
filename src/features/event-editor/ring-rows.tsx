import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { ManagedTrial } from '@/api/generated';
import type { ButtonProps } from '@/components/button';
import { CardSegment } from '@/components/card-segment';
import { Column } from '@/components/layout';
import { SectionHeader } from '@/components/section';
import { SPACING } from '@/constants/theme';
import { createFormatter } from '@/i18n/formatter';

/** A trial in a list that is grouped by day and ring. */
export interface RingRow {
  trial: ManagedTrial;
  isFirst: boolean;
  isLast: boolean;
}

function isSameRing(trial: ManagedTrial, other: ManagedTrial | undefined): boolean {
  return trial.date === other?.date && trial.ring === other.ring;
}

/** Marks the first and last trial of each ring. `trials` must be in running order. */
export function toRingRows(trials: ManagedTrial[]): RingRow[] {
  return trials.map((trial, index) => ({
    trial,
    isFirst: !isSameRing(trial, trials[index - 1]),
    isLast: !isSameRing(trial, trials[index + 1]),
  }));
}

export function formatRingName(t: TFunction, { date, ring }: Pick<ManagedTrial, 'date' | 'ring'>): string {
  return `${createFormatter(t).dateHeading(date, 'shortWeekdayDay')} · ${t('sport.ringNumber', { ring })}`;
}

interface RingSegmentProps {
  row: RingRow;
  /** Shown in the heading above the ring's first trial. */
  ringAction?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'aria-label'>;
  /** The column headings, shown above the ring's first trial. */
  tableHeader?: ReactNode;
  style?: ViewStyle;
  children: ReactNode;
}

export function RingSegment({
  row: { trial, isFirst, isLast },
  ringAction,
  tableHeader,
  style,
  children,
}: RingSegmentProps): ReactNode {
  const { t } = useTranslation();
  const hasTableHeader = isFirst && !!tableHeader;
  return (
    <Column style={isLast && styles.lastRow}>
      {isFirst && <SectionHeader title={formatRingName(t, trial)} action={ringAction} />}
      <View>
        {hasTableHeader && (
          <CardSegment isFirst isLast={false} style={[styles.tableHeader, style]}>
            {tableHeader}
          </CardSegment>
        )}
        <CardSegment isFirst={isFirst && !hasTableHeader} isLast={isLast} style={style}>
          {children}
        </CardSegment>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  tableHeader: { paddingVertical: SPACING.md },
  lastRow: { paddingBottom: SPACING.lg },
});
