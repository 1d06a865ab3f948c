import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JudgingTrial } from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { QueryScreen } from '@/features/common/query-view';
import { formatTrialName } from '@/features/common/trial-names';
import { navigateBack } from '@/lib/navigate-back';
import { useObservableValue } from '@/lib/observable-value';
import { useJudgingSession } from '../run-sync-provider';
import { useJudgingTrial, useJudgingTrials } from '../use-judging-trials';
import { JudgeAssistant } from './judge-assistant';

function getEmptyReason(trial: JudgingTrial): 'cancelled' | 'noDogs' | 'noStartList' {
  if (trial.isCancelled) return 'cancelled';
  return trial.startListPublished ? 'noDogs' : 'noStartList';
}

export function JudgeAssistantScreen({ trialId }: { trialId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useJudgingTrial(trialId);
  const trials = useJudgingTrials().data ?? [];
  const { isLoaded, rings } = useObservableValue(useJudgingSession().drafts.state);
  const hasDraft = rings.some((ring) => ring.trialId === trialId && Object.values(ring.draftsByEntryId).some(Boolean));
  const goBack = (): void => navigateBack('/judging');

  return (
    <QueryScreen
      query={{ ...query, data: isLoaded ? query.data : undefined }}
      title={t('judging.title')}
      skeleton="rows"
      onBack={goBack}
    >
      {(trial) => {
        // A run in progress can be confirmed even after the office has emptied the list.
        if (trial.starters.length > 0 || hasDraft)
          return <JudgeAssistant key={trial.id} trial={trial} trials={trials} />;
        const reason = getEmptyReason(trial);
        return (
          <Screen
            eyebrow={trial.eventTitle}
            title={formatTrialName(t, trial)}
            onBack={goBack}
            onRefresh={query.refetch}
          >
            <EmptyState
              icon="list"
              title={t(`judging.${reason}.title`)}
              message={t(`judging.${reason}.message`)}
              action={{ label: t('common.goBack'), variant: 'secondary', onPress: goBack }}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
