import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JudgingTrial } from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { IconTile } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { StatTile } from '@/components/stat-tile';
import { formatTrialName } from '@/features/common/trial-names';
import { countRuns, hasWaitingDogs } from '@/features/judging/trial-progress';
import { useJudgingTrials } from '@/features/judging/use-judging-trials';
import { useUnsyncedRunCount } from '@/features/judging/use-unsynced-runs';
import { useFormat } from '@/hooks/use-format';
import { HighlightCard } from './highlight-card';
import { HomeColumns } from './home-columns';
import { HomeFrame } from './home-frame';

const LATER_TRIAL_LIMIT = 5;

/** Lists the trials with dogs to score on the earliest such day: those under way first, then in running order. */
function listWaitingTrials(trials: JudgingTrial[]): JudgingTrial[] {
  const waitingTrials = trials.filter(hasWaitingDogs);
  const [firstDate] = waitingTrials.map((trial) => trial.date).sort();
  return waitingTrials
    .filter((trial) => trial.date === firstDate)
    .sort(
      (left, right) =>
        Math.sign(countRuns(right)) - Math.sign(countRuns(left)) ||
        left.sequenceIndex - right.sequenceIndex ||
        left.ring - right.ring,
    );
}

function openJudgingTab(): void {
  router.navigate('/judging');
}

function JudgeTasks({ trials }: { trials: JudgingTrial[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const unsyncedCount = useUnsyncedRunCount();
  const waitingTrials = listWaitingTrials(trials);
  const [nextTrial, ...laterTrials] = waitingTrials;

  function formatProgress(trial: JudgingTrial): string {
    return t('home.judge.progress', {
      ring: trial.ring,
      runCount: countRuns(trial),
      starterCount: trial.starters.length,
    });
  }

  const aside = laterTrials.length > 0 && (
    <Section title={t('home.judge.laterTrials')} action={{ label: t('common.seeAll'), onPress: openJudgingTab }}>
      <RowGroup>
        {laterTrials.slice(0, LATER_TRIAL_LIMIT).map((trial) => (
          <ListRow
            key={trial.id}
            leading={<IconTile name="stopwatch" tone={countRuns(trial) > 0 ? 'primary' : 'neutral'} />}
            title={formatTrialName(t, trial)}
            subtitle={formatProgress(trial)}
            onPress={() => router.push(`/trials/${trial.id}/judge`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
  return (
    <HomeColumns aside={aside}>
      {nextTrial ? (
        <HighlightCard
          eyebrow={`${nextTrial.eventTitle} · ${format.date(nextTrial.date, 'dayMonth')}`}
          title={formatTrialName(t, nextTrial)}
          detail={formatProgress(nextTrial)}
          actionLabel={t('home.judge.openAssistant')}
          onPress={() => router.push(`/trials/${nextTrial.id}/judge`)}
        />
      ) : (
        <EmptyState
          icon="stopwatch"
          title={t('home.judge.noTrials.title')}
          message={t('home.judge.noTrials.message')}
          action={{ label: t('home.judge.noTrials.action'), variant: 'secondary', onPress: openJudgingTab }}
        />
      )}
      {(nextTrial || unsyncedCount > 0) && (
        <Row gap="md" align="stretch">
          <StatTile
            icon="flag"
            label={t('home.judge.trials')}
            value={format.number(waitingTrials.length)}
            caption={t('home.judge.trialsLeft')}
            onPress={openJudgingTab}
          />
          <StatTile
            icon={unsyncedCount > 0 ? 'cloud-offline' : 'cloud-done'}
            tone={unsyncedCount > 0 ? 'warning' : 'success'}
            label={t('home.judge.unsynced')}
            value={format.number(unsyncedCount)}
            caption={unsyncedCount > 0 ? t('home.judge.onThisDevice') : t('home.judge.allSynced')}
            onPress={openJudgingTab}
          />
        </Row>
      )}
    </HomeColumns>
  );
}

/** Opening it also downloads the trials for offline judging. */
export function JudgeHome(): ReactNode {
  return <HomeFrame query={useJudgingTrials()}>{(trials) => <JudgeTasks trials={trials} />}</HomeFrame>;
}
