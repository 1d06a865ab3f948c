import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ManagedEvent } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { formatTrialName } from '@/features/common/trial-names';
import { useShareLink } from '@/features/common/use-share-link';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { useOrganisationRole } from '@/hooks/use-roles';
import { AddTrialsSheet } from './add-trials-sheet';
import { findTrialToScore, getNextStep, type NextStep } from './next-step';
import { useEventActions } from './use-event-actions';
import { openWorkspaceTab } from './use-workspace-frame';

const STAGES = ['draft', 'entries', 'startLists', 'competition', 'results'] as const;

function getStage(event: ManagedEvent): (typeof STAGES)[number] {
  if (event.status === 'draft') return 'draft';
  if (event.status === 'published') return 'entries';
  if (event.status === 'finished') return 'results';
  return event.status === 'running' || getNextStep(event).kind === 'followDay' ? 'competition' : 'startLists';
}

function StageProgress({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation();
  const currentStage = getStage(event);
  const stageIndex = STAGES.indexOf(currentStage);
  return (
    <Column gap="sm">
      <Text variant="eyebrow">
        {t('eventEditor.overview.stage', {
          position: stageIndex + 1,
          total: STAGES.length,
          stage: t(`eventEditor.stages.${currentStage}`),
        })}
      </Text>
      <Row gap="xs">
        {STAGES.map((stage, index) => (
          <Column key={stage} fill>
            <ProgressBar fraction={index <= stageIndex ? 1 : 0} trackColor="surface" />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

function useNextStepAction(event: ManagedEvent, step: NextStep, onAddTrials: () => void): ButtonProps | null {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const { publishEvent, isRunning } = useEventActions(event);
  const { id } = event;

  switch (step.kind) {
    case 'completeDraft':
      return event.trials.length > 0
        ? null
        : {
            label: t('eventEditor.trials.add'),
            icon: 'add',
            onPress: onAddTrials,
          };
    case 'publishEvent':
      return {
        label: t('eventEditor.publish.action'),
        requiresConnection: true,
        isLoading: isRunning,
        onPress: publishEvent,
      };
    case 'awaitEntries':
      return {
        label: t('eventEditor.overview.share'),
        icon: 'share-outline',
        onPress: () => shareLink(event.title, `/events/${id}`),
      };
    case 'reviewEntries':
      return { label: t('eventEditor.overview.reviewEntries'), onPress: () => openWorkspaceTab(id, 'entries') };
    case 'generateStartLists':
    case 'publishStartLists':
      return { label: t('eventEditor.overview.openStartLists'), onPress: () => openWorkspaceTab(id, 'start-lists') };
    case 'followDay':
    case 'scoreTrials':
      return { label: t('eventEditor.overview.followDay'), onPress: () => router.push(`/events/${id}/day`) };
    case 'publishResults':
    case 'finished':
      return { label: t('eventEditor.overview.openResults'), onPress: () => openWorkspaceTab(id, 'results') };
    default:
      return null;
  }
}

/** Says where the event stands and what its organiser should do next. */
export function NextStepCard({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const step = getNextStep(event);
  const [isAddingTrials, setIsAddingTrials] = useState(false);
  const action = useNextStepAction(event, step, () => setIsAddingTrials(true));

  const trialToScore = useOrganisationRole(event.clubId) === 'admin' ? findTrialToScore(event) : undefined;

  if (step.kind === 'cancelled') {
    return (
      <Callout tone="danger" title={t('eventEditor.overview.cancelled')} message={event.cancellationReason ?? ''} />
    );
  }
  return (
    <Card tone="primary">
      <StageProgress event={event} />
      <Column gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {'count' in step
            ? t(`eventEditor.stepTitles.${step.kind}`, { count: step.count })
            : t(`eventEditor.stepTitles.${step.kind}`)}
        </Text>
        <Text>
          {t(`eventEditor.stepMessages.${step.kind}`, {
            closingTime: format.date(event.entryCloseLocal, 'weekdayDateTime'),
          })}
        </Text>
      </Column>
      <Column gap="sm" style={isWide && styles.wideActions}>
        {action && <Button {...action} />}
        {trialToScore && (
          <Button
            label={t('eventEditor.overview.score', { trialName: formatTrialName(t, trialToScore) })}
            variant="secondary"
            onPress={() => router.push(`/trials/${trialToScore.id}/judge`)}
          />
        )}
      </Column>
      {isAddingTrials && <AddTrialsSheet event={event} onClose={() => setIsAddingTrials(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ wideActions: { flexDirection: 'row', flexWrap: 'wrap' } });
