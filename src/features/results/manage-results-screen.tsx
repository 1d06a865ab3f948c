import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type ResultsOverviewTrial,
  type TrialState,
  useGetManagedEventQuery,
  useGetResultsOverviewQuery,
  useLazyExportEventResultsQuery,
} from '@/api/generated';
import { Button } from '@/components/button';
import { CardSegment } from '@/components/card-segment';
import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import { SectionHeader } from '@/components/section';
import { SPACING } from '@/constants/theme';
import { HeaderAction } from '@/features/common/header-action';
import { getQueryData, QueryView } from '@/features/common/query-view';
import { useCsvExport } from '@/features/common/use-csv-export';
import { selectResponse, usePollingOptions } from '@/features/common/use-polling-options';
import { useWorkspaceFrame } from '@/features/event-editor/use-workspace-frame';
import { useIsWide } from '@/hooks/use-is-wide';
import { useOrganisationRole } from '@/hooks/use-roles';
import { omitEmptyTrials } from './omit-empty-trials';
import { ResultsOverviewRow } from './results-overview-row';
import { TrialReviewSheet } from './trial-review-sheet';
import { usePublishResults } from './use-publish-results';

/** The trials that need the organiser come first. */
const STATE_ORDER: TrialState[] = ['complete', 'live', 'ready', 'scheduled', 'published', 'cancelled'];

function isReadyToPublish(trial: ResultsOverviewTrial): boolean {
  return trial.state === 'complete' && trial.hasCourseTimes && trial.heldRunCount === 0;
}

function ExportButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const [exportEventResults] = useLazyExportEventResultsQuery();
  const { run, isRunning } = useCsvExport((language) => exportEventResults({ id: eventId, language }));
  return (
    <HeaderAction
      icon="download-outline"
      label={t('common.exportCsv')}
      requiresConnection
      isDisabled={isRunning}
      onPress={run}
    />
  );
}

export function ManageResultsScreen({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const frameProps = useWorkspaceFrame(eventId, 'results');
  const isAdmin = useOrganisationRole(useGetManagedEventQuery({ id: eventId }).data?.clubId) === 'admin';
  const query = useGetResultsOverviewQuery(
    { id: eventId },
    { ...usePollingOptions(), selectFromResult: selectResponse },
  );
  const { publishTrials, isPublishing } = usePublishResults(eventId);
  const [selectedTrialId, setSelectedTrialId] = useState<string | null>(null);

  const allTrials = omitEmptyTrials(getQueryData(query)?.trials ?? []);
  const trials = STATE_ORDER.flatMap((state) => allTrials.filter((trial) => trial.state === state));
  const readyTrials = trials.filter(isReadyToPublish);
  const selectedTrial = trials.find((trial) => trial.id === selectedTrialId);
  const publishButton = readyTrials.length > 0 && (
    <Button
      label={t('results.publish.all', { count: readyTrials.length })}
      size={isWide ? 'small' : 'regular'}
      requiresConnection
      isLoading={isPublishing}
      onPress={() => publishTrials(readyTrials)}
    />
  );

  function renderTrial(trial: ResultsOverviewTrial): ReactNode {
    const group = trials.filter(({ state }) => state === trial.state);
    const isFirst = trial === group[0];
    const isLast = trial === group.at(-1);
    return (
      <View style={[styles.item, isLast && styles.lastItem]}>
        {isFirst && (
          <SectionHeader
            title={t(`results.review.group.${trial.state}`)}
            detail={t('sport.trialCount', { count: group.length })}
          />
        )}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <ResultsOverviewRow trial={trial} onPress={() => setSelectedTrialId(trial.id)} />
        </CardSegment>
      </View>
    );
  }
  return (
    <>
      <ListScreen
        {...frameProps}
        actions={
          <>
            {trials.some((trial) => trial.runCount > 0) && <ExportButton eventId={eventId} />}
            {isWide && publishButton}
          </>
        }
        onRefresh={query.refetch}
        items={trials}
        getItemKey={(trial) => trial.id}
        itemGap="none"
        renderItem={renderTrial}
        placeholder={
          <QueryView query={query} skeleton="rows">
            {() => (
              <EmptyState
                icon="trophy"
                title={t('results.review.emptyTitle')}
                message={t('results.review.emptyMessage')}
                action={{
                  label: t('results.review.addTrials'),
                  onPress: () => router.push(`/events/${eventId}/manage/trials`),
                }}
              />
            )}
          </QueryView>
        }
        footer={!isWide && publishButton}
      />
      {selectedTrial && (
        <TrialReviewSheet
          eventId={eventId}
          trial={selectedTrial}
          canCorrectRuns={isAdmin}
          onClose={() => setSelectedTrialId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ item: { gap: SPACING.md }, lastItem: { paddingBottom: SPACING.lg } });
