import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JudgingTrial } from '@/api/generated';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { formatTrialName } from '@/features/common/trial-names';

interface TrialCompleteProps {
  trial: JudgingTrial;
  nextTrial: JudgingTrial | undefined;
  onOpenList: () => void;
}

export function TrialComplete({ trial, nextTrial, onOpenList }: TrialCompleteProps): ReactNode {
  const { t } = useTranslation();
  const action = nextTrial
    ? {
        label: t('judging.complete.nextTrial', { trial: formatTrialName(t, nextTrial) }),
        onPress: () => router.replace(`/trials/${nextTrial.id}/judge`),
      }
    : { label: t('judging.complete.allTrials'), onPress: () => router.dismissTo('/judging') };
  return (
    <Column fill gap="none" justify="center">
      <EmptyState
        icon="checkmark"
        title={t('judging.complete.title')}
        message={t('judging.complete.message', { count: trial.starters.length })}
        action={action}
      />
      <Button label={t('judging.complete.review')} icon="list" variant="text" onPress={onOpenList} />
    </Column>
  );
}
