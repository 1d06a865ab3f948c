import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnRun } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { RADII } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { formatTurn, formatWait } from './format-turn';

function Headline({ run }: { run: OwnRun }): ReactNode {
  const { t } = useTranslation();
  const { dogName, dogsBeforeCount } = run;
  if (run.trial.state !== 'live' || !dogsBeforeCount) {
    return (
      <Text variant="title" color="onPrimary">
        {formatTurn(t, run)}
      </Text>
    );
  }
  return (
    <Row align="baseline">
      <Text variant="display" color="onPrimary">
        {dogsBeforeCount}
      </Text>
      <Text variant="heading" color="onPrimary" style={styles.fill}>
        {t('results.turn.countCaption', { count: dogsBeforeCount, dogName })}
      </Text>
    </Row>
  );
}

/** The handler's most imminent run. It opens the trial's start list. */
export function NextRunCard({ run }: { run: OwnRun }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { trial } = run;
  const isLive = trial.state === 'live';
  const timing = isLive ? [formatWait(t, run)] : [format.date(trial.date, 'dayMonth'), trial.startTime];
  const location = [t('sport.ringNumber', { ring: trial.ring }), run.bib && t('results.bibNumber', { bib: run.bib })];
  return (
    <Card
      onPress={() => router.push(`/trials/${trial.id}?tab=startList`)}
      style={[styles.card, { backgroundColor: colors.primary }]}
    >
      <Row>
        <Text variant="eyebrow" color="onPrimary" style={styles.fill}>
          {t('results.nextRun')}
        </Text>
        {isLive && <Badge label={t('results.state.live')} tone="primary" icon="ellipse" />}
      </Row>
      <Column gap="xs">
        <Headline run={run} />
        <Text color="onPrimary">{[formatTrialName(t, trial), ...timing].filter(Boolean).join(' · ')}</Text>
      </Column>
      {isLive && (
        <ProgressBar fraction={trial.runCount / trial.entryCount} color="onPrimary" trackColor="onPrimaryMuted" />
      )}
      <Row>
        <Column fill gap="none">
          <Text variant="bodyStrong" color="onPrimary">
            {location.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption" color="onPrimary" numberOfLines={1}>
            {run.event.title}
          </Text>
        </Column>
        <View style={[styles.arrow, { backgroundColor: colors.onPrimary }]}>
          <Icon name="arrow-forward" size={16} color="primary" />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  fill: { flex: 1 },
  arrow: { width: 26, height: 26, borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
