import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManagedEvent, ManagedTrial } from '@/api/generated';
import type { ButtonProps } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { getRunnableTrials } from '@/features/event-editor/next-step';

interface AdjacentTrialLinksProps {
  event: ManagedEvent;
  trialId: string;
  isDisabled: boolean;
}

/** Replaces the open start list with the event's previous or next one, so that Back still returns to the workspace. */
export function AdjacentTrialLinks({ event, trialId, isDisabled }: AdjacentTrialLinksProps): ReactNode {
  const { t } = useTranslation();
  const trials = getRunnableTrials(event);
  const index = trials.findIndex(({ id }) => id === trialId);
  if (index === -1 || trials.length === 1) return null;

  function getLinkProps(trial: ManagedTrial | undefined): Pick<ButtonProps, 'isDisabled' | 'onPress'> {
    return {
      isDisabled: isDisabled || !trial,
      onPress: () => trial && router.replace(`/trials/${trial.id}/start-list`),
    };
  }

  return (
    <Row justify="space-between">
      <IconButton
        {...getLinkProps(trials[index - 1])}
        icon="arrow-back"
        label={t('startLists.previous')}
        variant="flat"
        color="primary"
      />
      <Text variant="captionStrong" color="textSecondary">
        {t('startLists.position', { position: index + 1, total: trials.length })}
      </Text>
      <IconButton
        {...getLinkProps(trials[index + 1])}
        icon="arrow-forward"
        label={t('startLists.next')}
        variant="flat"
        color="primary"
      />
    </Row>
  );
}
