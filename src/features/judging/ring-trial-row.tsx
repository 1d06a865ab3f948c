import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JudgingTrial } from '@/api/generated';
import { Badge } from '@/components/badge';
import { CardSegment } from '@/components/card-segment';
import { Icon, IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { SectionHeader } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { countRuns, getCurrentTrial, hasWaitingDogs } from './trial-progress';

function formatProgress(t: TFunction, trial: JudgingTrial): string {
  if (trial.resultsPublished) return t('judging.day.resultsPublished');
  if (!trial.startListPublished) return t('judging.noStartList.title');
  if (countRuns(trial) === 0) return t('sport.dogCount', { count: trial.starters.length });
  return t('judging.day.scored', { runCount: countRuns(trial), starterCount: trial.starters.length });
}

/** One trial of a ring's card, preceded by the ring's heading when it is the first. */
export function RingTrialRow({ trial, ringTrials }: { trial: JudgingTrial; ringTrials: JudgingTrial[] }): ReactNode {
  const { t } = useTranslation();
  const isFirst = trial === ringTrials[0];
  const isLast = trial === ringTrials.at(-1);
  const isCurrent = trial === getCurrentTrial(ringTrials);
  const isStarted = countRuns(trial) > 0;
  const isComplete = (isStarted || trial.resultsPublished) && !hasWaitingDogs(trial);

  return (
    <View style={isLast && styles.ringEnd}>
      {isFirst && (
        <View style={styles.heading}>
          <SectionHeader
            title={t('sport.ringNumber', { ring: trial.ring })}
            detail={t('sport.trialCount', { count: ringTrials.length })}
          />
        </View>
      )}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <Touchable onPress={() => router.push(`/trials/${trial.id}/judge`)} style={styles.row}>
          <Row gap="md">
            <IconTile
              name={isComplete ? 'checkmark' : isCurrent ? 'play' : 'time-outline'}
              tone={isComplete ? 'success' : isCurrent ? 'primary' : 'neutral'}
            />
            <Column fill gap="none">
              <Text variant="bodyStrong">{formatTrialName(t, trial)}</Text>
              <Text variant="caption">{[trial.startTime, formatProgress(t, trial)].filter(Boolean).join(' · ')}</Text>
            </Column>
            {isCurrent ? (
              <Badge tone="primary" label={isStarted ? t('judging.day.now') : t('judging.day.next')} />
            ) : (
              <Icon name="chevron-forward" size={18} color="textSecondary" />
            )}
          </Row>
        </Touchable>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.md },
  ringEnd: { paddingBottom: SPACING.lg },
  row: { paddingVertical: SPACING.md },
});
