import { scoreRun } from '@scoring/score-run';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JudgingTrial } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { StatTile } from '@/components/stat-tile';
import { formatTrialName } from '@/features/common/trial-names';
import { openTab } from '@/lib/open-tab';

const COUNTED_OUTCOMES = [
  { outcome: 'clean', tone: 'success' },
  { outcome: 'faulted', tone: 'warning' },
  { outcome: 'eliminated', tone: 'danger' },
] as const;

function OutcomeCounts({ trial }: { trial: JudgingTrial }): ReactNode {
  const { t } = useTranslation();
  const outcomes = trial.starters.map(({ run }) => run && scoreRun(run, trial, trial.model).outcome);
  return (
    <Row align="stretch">
      {COUNTED_OUTCOMES.map(({ outcome, tone }) => {
        const count = outcomes.filter((candidate) => candidate === outcome).length;
        return (
          <StatTile
            key={outcome}
            tone={tone}
            value={String(count)}
            caption={t(`results.outcomeCount.${outcome}`, { count })}
          />
        );
      })}
    </Row>
  );
}

interface TrialCompleteProps {
  trial: JudgingTrial;
  nextTrial: JudgingTrial | undefined;
  onOpenList: () => void;
  onOpenCourse: () => void;
}

export function TrialComplete({ trial, nextTrial, onOpenList, onOpenCourse }: TrialCompleteProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column fill justify="center">
      <EmptyState
        icon="checkmark"
        title={t('judging.complete.title')}
        message={t('judging.complete.message', { count: trial.starters.length })}
      />
      {trial.sctSeconds === null || trial.mctSeconds === null ? (
        <Callout
          tone="warning"
          message={t('problems.RESULTS_COURSE_TIMES_MISSING')}
          action={{ label: t('judging.course.prompt'), onPress: onOpenCourse }}
        />
      ) : (
        <OutcomeCounts trial={trial} />
      )}
      {nextTrial ? (
        <Button
          label={t('judging.complete.nextTrial', { trial: formatTrialName(t, nextTrial) })}
          onPress={() => router.replace(`/trials/${nextTrial.id}/judge`)}
        />
      ) : (
        <Button label={t('judging.complete.allTrials')} onPress={() => openTab('/judging')} />
      )}
      <Button label={t('judging.complete.review')} icon="list" variant="text" onPress={onOpenList} />
    </Column>
  );
}
