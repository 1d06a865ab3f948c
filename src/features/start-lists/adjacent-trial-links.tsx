import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManagedEvent } from '@/api/generated';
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

  function renderLink(direction: 'previous' | 'next'): ReactNode {
    const trial = trials[direction === 'next' ? index + 1 : index - 1];
    return (
      <IconButton
        icon={direction === 'next' ? 'arrow-forward' : 'arrow-back'}
        label={t(`startLists.${direction}`)}
        variant="flat"
        color="primary"
        isDisabled={isDisabled || !trial}
        onPress={() => trial && router.replace(`/trials/${trial.id}/start-list`)}
      />
    );
  }

  return (
    <Row justify="space-between">
      {renderLink('previous')}
      <Text variant="captionStrong" color="textSecondary">
        {t('startLists.position', { position: index + 1, total: trials.length })}
      </Text>
      {renderLink('next')}
    </Row>
  );
}
