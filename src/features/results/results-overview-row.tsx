import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ResultsOverviewTrial } from '@/api/generated';
import { Badge, type BadgeProps } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';

function listWarnings(t: TFunction, trial: ResultsOverviewTrial): BadgeProps[] {
  const warnings: (BadgeProps | false)[] = [
    trial.heldRunCount > 0 && { label: t('results.review.heldCount', { count: trial.heldRunCount }), tone: 'danger' },
    trial.runCount > 0 && !trial.hasCourseTimes && { label: t('results.review.noCourseTimes'), tone: 'warning' },
    trial.overwrittenRunCount > 0 && {
      label: t('results.review.overwrittenCount', { count: trial.overwrittenRunCount }),
      tone: 'info',
    },
    trial.isAmended && { label: t('results.review.amended'), tone: 'info' },
  ];
  return warnings.filter((warning) => warning !== false);
}

export function ResultsOverviewRow({
  trial,
  onPress,
}: {
  trial: ResultsOverviewTrial;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { runCount, entryCount } = trial;
  const schedule = [
    format.dateHeading(trial.date, 'dayMonth'),
    t('sport.ringNumber', { ring: trial.ring }),
    trial.startTime,
  ];
  const warnings = listWarnings(t, trial);
  const warningBadges = warnings.length > 0 && (
    <Row wrap gap="xs">
      {warnings.map((warning) => (
        <Badge key={warning.label} {...warning} />
      ))}
    </Row>
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap={isWide ? 'xxl' : 'sm'}>
        <Column fill gap="none">
          <Text variant="bodyStrong">{formatTrialName(t, trial)}</Text>
          <Text variant="caption">{schedule.filter(Boolean).join(' · ')}</Text>
        </Column>
        {isWide && warningBadges}
        {entryCount > 0 && (
          <Column gap="xs" style={isWide ? styles.wideProgress : styles.progress}>
            <Text variant="captionStrong" align="right">
              {t('results.progress', { runCount, entryCount })}
            </Text>
            <ProgressBar fraction={runCount / entryCount} color={runCount === entryCount ? 'success' : 'primary'} />
          </Column>
        )}
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      {!isWide && warningBadges}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, minHeight: 56, justifyContent: 'center', paddingVertical: 10 },
  progress: { minWidth: 60 },
  wideProgress: { width: 200, marginLeft: SPACING.sm },
});
