import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ManagedEvent,
  type ManagedStarter,
  type ManagedStartList,
  type ManagedTrial,
  useGetManagedEventQuery,
  useGetManagedStartListQuery,
  useSaveStartListMutation,
} from '@/api/generated';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { QueryScreen } from '@/features/common/query-view';
import { formatTrialName } from '@/features/common/trial-names';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { CloseEntriesButton } from '@/features/event-editor/close-entries-button';
import { formatRingName } from '@/features/event-editor/ring-rows';
import { LazyOrderScreen } from '@/features/ordering/lazy-order-screen';
import { useOrderDraft } from '@/features/ordering/use-order-draft';
import { useOrganisationRole } from '@/hooks/use-roles';
import { requestConfirmation } from '@/lib/confirmation';
import { navigateBack } from '@/lib/navigate-back';
import { AdjacentTrialLinks } from './adjacent-trial-links';
import { PrintStartListsButton } from './print-start-lists-button';
import { StartListBadge } from './start-list-badge';
import { findQuickChangeoverIds, StarterSummary } from './starter-summary';
import { useStartListActions } from './use-start-list-actions';

interface StartListBuilderProps {
  event: ManagedEvent;
  trial: ManagedTrial;
  startList: ManagedStartList;
  refetch: () => unknown;
}

function getStarterKey(starter: ManagedStarter): string {
  return starter.entryId;
}

function countMovedHandlers(savedStarters: ManagedStarter[], starters: ManagedStarter[]): number {
  const movedStarters = starters.filter((starter, index) => starter.entryId !== savedStarters[index]?.entryId);
  return new Set(movedStarters.map((starter) => starter.handlerId)).size;
}

function StartListBuilder({ event, trial, startList, refetch }: StartListBuilderProps): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useOrganisationRole(event.clubId) === 'admin';
  const [saveStartList] = useSaveStartListMutation();
  const { generateLists, publishLists, isGenerating, isPublishing } = useStartListActions(event);

  async function saveOrder(starters: ManagedStarter[], version: number): Promise<boolean> {
    const count = trial.startListPublished ? countMovedHandlers(startList.starters, starters) : 0;
    const confirmation = {
      title: t('startLists.saveTitle'),
      message: t('startLists.saveMessage', { count }),
      confirmLabel: t('eventEditor.saveAndNotify'),
    };
    if (count > 0 && !(await requestConfirmation(confirmation))) return false;
    await saveStartList({ id: trial.id, startListOrder: { version, entryIds: starters.map(getStarterKey) } }).unwrap();
    return true;
  }

  const draft = useOrderDraft({
    savedItems: startList.starters,
    version: startList.version,
    getItemKey: getStarterKey,
    saveOrder,
    refetch,
  });
  const quickChangeoverIds = findQuickChangeoverIds(draft.items);
  const hasStarters = draft.items.length > 0;
  const isEditable =
    event.allowedActions.includes('order_starts') && trial.cancellationReason === null && !trial.resultsPublished;

  const generateAction = {
    requiresConnection: true,
    icon: 'shuffle',
    isLoading: isGenerating,
    onPress: () => generateLists([trial]),
  } as const;

  function renderFooterAction(): ReactNode {
    if (!isEditable || !hasStarters) return null;
    if (trial.startListPublished) {
      return (
        isAdmin && (
          <Button
            label={t('startLists.score')}
            icon="stopwatch-outline"
            onPress={() => router.push(`/trials/${trial.id}/judge`)}
          />
        )
      );
    }
    if (event.status === 'published') {
      return (
        <>
          <Text variant="caption" align="center">
            {t('problems.START_LIST_ENTRIES_STILL_OPEN')}
          </Text>
          <CloseEntriesButton event={event} variant="tonal" />
        </>
      );
    }
    return (
      <Button
        label={t('startLists.publish.action')}
        requiresConnection
        isLoading={isPublishing}
        onPress={() => publishLists([trial])}
      />
    );
  }

  return (
    <LazyOrderScreen
      eyebrow={formatRingName(t, trial)}
      title={formatTrialName(t, trial)}
      onBack={() => navigateBack(`/events/${event.id}/manage/start-lists`)}
      actions={hasStarters && <PrintStartListsButton event={event} trials={[trial]} isDisabled={draft.hasChanges} />}
      toolbar={<AdjacentTrialLinks event={event} trialId={trial.id} isDisabled={draft.hasChanges} />}
      draft={draft}
      isEditable={isEditable}
      getItemKey={getStarterKey}
      getItemName={(starter) => starter.dogName}
      renderItem={(starter) => (
        <StarterSummary starter={starter} hasQuickChangeover={quickChangeoverIds.has(starter.entryId)} />
      )}
      listHeader={
        hasStarters && (
          <Column gap="xs">
            <Row wrap justify="space-between">
              <Row>
                <StartListBadge trial={trial} />
                <Text variant="captionStrong" color="textSecondary">
                  {t('sport.dogCount', { count: draft.items.length })}
                </Text>
              </Row>
              {isEditable && trial.runCount === 0 && (
                <Button
                  {...generateAction}
                  label={t('startLists.regenerate.action')}
                  variant="text"
                  size="small"
                  isDisabled={draft.hasChanges}
                />
              )}
            </Row>
            <Text variant="caption">{t(isEditable ? 'startLists.dragHint' : 'startLists.locked')}</Text>
          </Column>
        )
      }
      placeholder={
        isEditable && trial.acceptedCount > 0 ? (
          <EmptyState
            icon="shuffle"
            title={t('startLists.notGeneratedTitle', { count: trial.acceptedCount })}
            message={t('startLists.drawRules')}
            action={{ ...generateAction, label: t('startLists.generate') }}
          />
        ) : (
          <EmptyState icon="list" title={t('startLists.emptyTitle')} message={t('startLists.emptyMessage')} />
        )
      }
      footer={renderFooterAction()}
    />
  );
}

export function StartListBuilderScreen({ trialId }: { trialId: string }): ReactNode {
  const { t } = useTranslation();
  const startListQuery = useGetManagedStartListQuery({ id: trialId });
  const startList = startListQuery.data;
  const eventQuery = useGetManagedEventQuery(startList ? { id: startList.eventId } : skipToken);
  const event = eventQuery.data;
  const trial = event?.trials.find(({ id }) => id === trialId);

  const query = {
    data: startList && event && trial && { startList, event, trial },
    error: startListQuery.error ?? eventQuery.error,
    refetch: () => Promise.all([startListQuery.refetch(), startList && eventQuery.refetch()]),
  };

  useRefetchOnReturn(query.refetch);

  return (
    <QueryScreen query={query} title={t('startLists.title')} skeleton="rows">
      {(data) => <StartListBuilder {...data} refetch={query.refetch} />}
    </QueryScreen>
  );
}
