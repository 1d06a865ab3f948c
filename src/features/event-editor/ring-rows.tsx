import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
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
  style?: ViewStyle;
  children: ReactNode;
}

export function RingSegment({
  row: { trial, isFirst, isLast },
  ringAction,
  style,
  children,
}: RingSegmentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={isLast && styles.lastRow}>
      {isFirst && <SectionHeader title={formatRingName(t, trial)} action={ringAction} />}
      <CardSegment isFirst={isFirst} isLast={isLast} style={style}>
        {children}
      </CardSegment>
    </Column>
  );
}

const styles = StyleSheet.create({ lastRow: { paddingBottom: SPACING.lg } });
