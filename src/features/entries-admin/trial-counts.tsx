import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReviewTrial } from '@/api/generated';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { SIZE_CATEGORIES } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { formatEntryCount, formatShortTrialName } from './review-text';

function compareTrials(left: ReviewTrial, right: ReviewTrial): number {
  return (
    left.level - right.level ||
    left.discipline.localeCompare(right.discipline) ||
    SIZE_CATEGORIES.indexOf(left.sizeCategory) - SIZE_CATEGORIES.indexOf(right.sizeCategory)
  );
}

interface TrialCountsProps {
  title?: string;
  /** In order of date. */
  trials: ReviewTrial[];
  selectedTrialId: string | null;
  /** Receives null when the selected trial is pressed again. */
  onSelect: (trialId: string | null) => void;
}

/** Each trial's entry count, which is also the list's trial filter. */
export function TrialCounts({ title, trials, selectedTrialId, onSelect }: TrialCountsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const dates = [...new Set(trials.map((trial) => trial.date))];
  const largestCount = Math.max(...trials.map((trial) => trial.activeCount));

  function renderTrial(trial: ReviewTrial): ReactNode {
    const isSelected = trial.id === selectedTrialId;
    const isFull = trial.entryLimit !== null && trial.activeCount >= trial.entryLimit;
    return (
      <Touchable
        key={trial.id}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onSelect(isSelected ? null : trial.id)}
        style={[styles.trial, isSelected && { backgroundColor: colors.primaryContainer }]}
      >
        <Row justify="space-between">
          <Text style={styles.trialName}>{formatShortTrialName(t, trial)}</Text>
          <Text variant="bodyStrong" color={isFull ? 'warning' : undefined}>
            {trial.isCancelled ? t('sport.eventStatus.cancelled') : formatEntryCount(trial)}
          </Text>
        </Row>
        <ProgressBar
          fraction={trial.activeCount / (trial.entryLimit ?? largestCount)}
          color={isFull ? 'warning' : 'primary'}
          trackColor={isSelected ? 'surface' : undefined}
        />
      </Touchable>
    );
  }

  return (
    <Card>
      {title !== undefined && (
        <Text variant="headline" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {dates.map((date) => (
        <Fragment key={date}>
          <Text variant="eyebrow" color="textSecondary">
            {format.date(date, 'shortWeekdayDayMonth')}
          </Text>
          <View style={styles.day}>
            {trials
              .filter((trial) => trial.date === date)
              .sort(compareTrials)
              .map(renderTrial)}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { marginHorizontal: -SPACING.sm, marginTop: -SPACING.sm },
  trial: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.sm,
  },
  trialName: { flexShrink: 1 },
});
