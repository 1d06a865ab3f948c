import { countDogsBefore, estimateWaitMinutes } from '@domain/running-order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LiveStartList, LiveStartListItem, TrialOverview } from '@/api/generated';
import { Callout } from '@/components/callout';
import { Card, MetadataStrip } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { RADII, SPACING } from '@/constants/theme';
import { formatCourseFigures } from '@/features/common/course-figures';
import { formatHandlerName } from '@/features/common/handler-name';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { formatTurn, formatWait, type Turn } from './format-turn';
import { TrialStateBadge } from './trial-state-badge';

function listOwnTurns(startList: LiveStartList, ownDogIds: string[]): Turn[] {
  if (startList.state !== 'ready' && startList.state !== 'live') return [];
  return startList.items
    .filter((item) => !item.hasRun && ownDogIds.includes(item.dogId))
    .map((item) => {
      const dogsBeforeCount = countDogsBefore(startList.items, item.entryId, startList.runningEntryId);
      return {
        ...item,
        trial: startList,
        isRunning: item.entryId === startList.runningEntryId,
        dogsBeforeCount,
        waitMinutes: estimateWaitMinutes(dogsBeforeCount, startList.secondsPerDog),
      };
    });
}

function RunningDog({ item, trial }: { item: LiveStartListItem; trial: TrialOverview }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="md" aria-live="polite">
      <View style={[styles.bib, { backgroundColor: colors.surfaceMuted }]}>
        <Text variant="title" aria-label={t('results.bibNumber', { bib: item.bib })}>
          {item.bib}
        </Text>
      </View>
      <Column fill gap="none">
        <Row justify="space-between">
          <Text variant="eyebrow">{t('results.runningNow')}</Text>
          <TrialStateBadge state={trial.state} />
        </Row>
        <Text
          variant="headline"
          numberOfLines={1}
        >{`${item.dogName} · ${formatHandlerName(t, item.handlerName)}`}</Text>
      </Column>
    </Row>
  );
}

function OwnTurn({ turn }: { turn: Turn }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const wait = formatWait(t, turn);
  return (
    <Row wrap justify="space-between" gap="xs" style={[styles.turn, { backgroundColor: colors.primary }]}>
      <Text variant="captionStrong" color="onPrimary" style={styles.turnText}>
        {formatTurn(t, turn)}
      </Text>
      {wait !== null && (
        <Text variant="caption" color="onPrimary">
          {wait}
        </Text>
      )}
    </Row>
  );
}

function TrialSchedule({ trial }: { trial: TrialOverview }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const details = [
    trial.startTime,
    t('sport.ringNumber', { ring: trial.ring }),
    trial.judgeName && t('results.judge', { name: trial.judgeName }),
  ];
  return (
    <Row gap="md">
      <IconTile name="flag" />
      <Column fill gap="none">
        <Row justify="space-between" wrap gap="xs">
          <Text variant="bodyStrong">{format.dateHeading(trial.date, 'medium')}</Text>
          <TrialStateBadge state={trial.state} />
        </Row>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
    </Row>
  );
}

/** The running dog (or the trial's date and judge), the course figures, and when each of the viewer's dogs is due. */
export function TrialStatusCard({ trial, startList }: { trial: TrialOverview; startList?: LiveStartList }): ReactNode {
  const { t } = useTranslation();
  const runningItem = startList?.items.find((item) => item.entryId === startList.runningEntryId);
  const ownTurns = startList ? listOwnTurns(startList, trial.ownDogIds) : [];
  return (
    <Card style={styles.card}>
      {runningItem ? <RunningDog item={runningItem} trial={trial} /> : <TrialSchedule trial={trial} />}
      {trial.state === 'cancelled' ? (
        <Callout tone="danger" title={t('results.trialCancelled')} message={trial.cancellationReason ?? ''} />
      ) : (
        <MetadataStrip
          label={formatCourseFigures(t, trial) || t('results.courseNotMeasured')}
          value={
            trial.state === 'live'
              ? t('results.progress', { runCount: trial.runCount, entryCount: trial.entryCount })
              : undefined
          }
        />
      )}
      {ownTurns.map((turn) => (
        <OwnTurn key={turn.order} turn={turn} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  turn: { borderRadius: RADII.sm, paddingHorizontal: SPACING.md, paddingVertical: 9 },
  turnText: { flexShrink: 1 },
  bib: {
    minWidth: 48,
    minHeight: 44,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
