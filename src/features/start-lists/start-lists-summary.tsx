import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManagedEvent } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { CloseEntriesButton } from '@/features/event-editor/close-entries-button';
import { countReviewableEntries, getRunnableTrials } from '@/features/event-editor/next-step';
import { openWorkspaceTab } from '@/features/event-editor/use-workspace-frame';
import { useStartListActions } from './use-start-list-actions';

/** The progress of an event's start lists, with the actions for all of them. */
export function StartListsSummary({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation();
  const { generateLists, publishLists, isGenerating, isPublishing } = useStartListActions(event);
  const trials = getRunnableTrials(event);
  const missingTrials = trials.filter((trial) => trial.startListVersion === 0);
  const draftTrials = trials.filter((trial) => trial.startListVersion > 0 && !trial.startListPublished);
  const publishedCount = trials.length - missingTrials.length - draftTrials.length;
  const reviewableCount = countReviewableEntries(event);
  const isEditable = event.allowedActions.includes('order_starts');
  const areEntriesOpen = event.status === 'published';

  return (
    <>
      <Card>
        <Text variant="headline">{t('startLists.progress', { publishedCount, total: trials.length })}</Text>
        <ProgressBar
          fraction={publishedCount / trials.length}
          color={publishedCount === trials.length ? 'success' : 'primary'}
        />
        {isEditable && missingTrials.length > 0 && (
          <>
            <Text variant="caption">{t('startLists.drawRules')}</Text>
            <Button
              label={t('startLists.generateCount', { count: missingTrials.length })}
              icon="shuffle"
              requiresConnection
              isLoading={isGenerating}
              onPress={() => generateLists(missingTrials)}
            />
          </>
        )}
        {isEditable && draftTrials.length > 0 && (
          <>
            {areEntriesOpen && (
              <>
                <Text variant="caption">{t('problems.START_LIST_ENTRIES_STILL_OPEN')}</Text>
                <CloseEntriesButton event={event} variant="tonal" />
              </>
            )}
            <Button
              label={t('startLists.publishCount', { count: draftTrials.length })}
              variant={missingTrials.length > 0 ? 'secondary' : 'primary'}
              requiresConnection
              isDisabled={areEntriesOpen}
              isLoading={isPublishing}
              onPress={() => publishLists(draftTrials)}
            />
            {missingTrials.length === 0 && (
              <Button
                label={t('startLists.regenerate.drafts')}
                icon="shuffle"
                variant="text"
                size="small"
                requiresConnection
                isLoading={isGenerating}
                onPress={() => generateLists(draftTrials)}
              />
            )}
          </>
        )}
      </Card>
      {isEditable && reviewableCount > 0 && (
        <Callout
          tone="warning"
          message={t('startLists.unreviewed', { count: reviewableCount })}
          action={{
            label: t('eventEditor.overview.reviewEntries'),
            onPress: () => openWorkspaceTab(event.id, 'entries'),
          }}
        />
      )}
    </>
  );
}
