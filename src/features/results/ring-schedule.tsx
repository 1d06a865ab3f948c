import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventDayTrial } from '@/api/generated';
import { CardGrid } from '@/components/card-grid';
import { Column, Row } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { TrialStateBadge } from './trial-state-badge';

function TrialRow({ trial, showsRing = false }: { trial: EventDayTrial; showsRing?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { state, runningDog, runCount, entryCount } = trial;
  const isLive = state === 'live';
  const count = isLive ? t('results.progress', { runCount, entryCount }) : t('sport.dogCount', { count: entryCount });
  const details = [showsRing ? t('sport.ringNumber', { ring: trial.ring }) : trial.startTime, entryCount > 0 && count]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable onPress={() => router.push(`/trials/${trial.id}`)} style={styles.row}>
      <Row>
        <Column fill gap="none">
          <Text variant="bodyStrong">{formatTrialName(t, trial)}</Text>
          {!!details && <Text variant="caption">{details}</Text>}
        </Column>
        <TrialStateBadge state={state} />
      </Row>
      {isLive && <ProgressBar fraction={runCount / entryCount} />}
      {runningDog && (
        <Text variant="captionStrong" color="primary">
          {t('results.runningDog', { bib: runningDog.bib, dogName: runningDog.dogName })}
        </Text>
      )}
    </Touchable>
  );
}

/** One ring's trials of a day, in running order. */
export function RingSchedule({ ring, trials }: { ring: number; trials: EventDayTrial[] }): ReactNode {
  const { t } = useTranslation();
  const activeTrials = trials.filter((trial) => trial.state !== 'cancelled');
  const finishedCount = activeTrials.filter(({ state }) => state === 'complete' || state === 'published').length;
  return (
    <Section
      title={t('sport.ringNumber', { ring })}
      detail={t('results.day.ringProgress', { finishedCount, count: activeTrials.length })}
    >
      <RowGroup>
        {trials.map((trial) => (
          <TrialRow key={trial.id} trial={trial} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function LiveTrials({ trials }: { trials: EventDayTrial[] }): ReactNode {
  const { t } = useTranslation();
  return (
    trials.length > 0 && (
      <Section title={t('results.day.liveTrials')}>
        <CardGrid>
          {trials.map((trial) => (
            <RowGroup key={trial.id}>
              <TrialRow trial={trial} showsRing />
            </RowGroup>
          ))}
        </CardGrid>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, minHeight: 56, justifyContent: 'center', paddingVertical: 10 },
});
