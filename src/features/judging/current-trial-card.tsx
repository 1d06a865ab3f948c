import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { JudgingTrial } from '@/api/generated';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { useTheme } from '@/hooks/use-theme';
import { formatCompetitor } from './run-text';
import { countRuns } from './trial-progress';

/** The shortcut to the trial that a ring is on. */
export function CurrentTrialCard({ trial }: { trial: JudgingTrial }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nextStarter = trial.starters.find((starter) => starter.run === null);
  return (
    <Card
      onPress={() => router.push(`/trials/${trial.id}/judge`)}
      style={[styles.card, { backgroundColor: colors.primary }]}
    >
      <Row>
        <Column fill gap="none">
          <Text variant="eyebrow" color="onPrimary">
            {t('sport.ringNumber', { ring: trial.ring })}
          </Text>
          <Text variant="heading" color="onPrimary">
            {formatTrialName(t, trial)}
          </Text>
          {nextStarter && (
            <Text color="onPrimary">{t('judging.day.nextDog', { dog: formatCompetitor(nextStarter) })}</Text>
          )}
        </Column>
        <Icon name="play-circle" size={44} color="onPrimary" />
      </Row>
      <Row gap="md">
        <Column fill>
          <ProgressBar
            fraction={countRuns(trial) / trial.starters.length}
            color="onPrimary"
            trackColor="onPrimaryMuted"
          />
        </Column>
        <Text variant="captionStrong" color="onPrimary">{`${countRuns(trial)}/${trial.starters.length}`}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
