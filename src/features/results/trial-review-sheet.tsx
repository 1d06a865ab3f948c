import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ResultsOverviewTrial, useGetManagedEventQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { formatHandlerName } from '@/features/common/handler-name';
import { formatTrialName } from '@/features/common/trial-names';
import { EditTrialsSheet } from '@/features/event-editor/edit-trials-sheet';
import { RunCorrectionSheet } from '@/features/judging/run-correction-sheet';
import { RunReview } from '@/features/judging/run-review';
import { useFormat } from '@/hooks/use-format';
import { PositionMarker } from './position-marker';
import { TrialStateBadge } from './trial-state-badge';
import { usePublishResults } from './use-publish-results';

interface TrialReviewSheetProps {
  eventId: string;
  trial: ResultsOverviewTrial;
  canCorrectRuns: boolean;
  onClose: () => void;
}

/** What the organiser checks before publishing one trial: its blockers, disputed runs, and who has no run. */
export function TrialReviewSheet({ eventId, trial, canCorrectRuns, onClose }: TrialReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [correctedEntryId, setCorrectedEntryId] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const { data: event } = useGetManagedEventQuery({ id: eventId });
  const { publishTrials, isPublishing } = usePublishResults(eventId, onClose);
  const { state, runCount, entryCount, competitorsWithoutRun } = trial;
  const isScorable = state !== 'scheduled' && state !== 'cancelled' && entryCount > 0;
  const isAwaitingPublication = isScorable && state !== 'published';

  function openRoute(href: Href): void {
    onClose();
    router.push(href);
  }
  return (
    <Sheet
      title={formatTrialName(t, trial)}
      subtitle={`${format.dateHeading(trial.date, 'weekdayDayMonth')} · ${t('sport.ringNumber', { ring: trial.ring })}`}
      onClose={onClose}
      footer={
        <>
          {isAwaitingPublication && (
            <Button
              label={t('results.publish.one')}
              requiresConnection
              isDisabled={!trial.hasCourseTimes}
              isLoading={isPublishing}
              onPress={() => publishTrials([trial])}
            />
          )}
          <Button
            label={t('results.review.openResults')}
            variant="secondary"
            onPress={() => openRoute(`/trials/${trial.id}?tab=results`)}
          />
        </>
      }
    >
      <Card>
        <Row justify="space-between" wrap>
          <Text variant="bodyStrong">{t('results.review.scoredCount', { runCount, count: entryCount })}</Text>
          <TrialStateBadge state={state} />
        </Row>
        <ProgressBar fraction={runCount / entryCount} />
        {canCorrectRuns && (state === 'ready' || state === 'live') && (
          <Button
            label={t('results.review.scoreRuns')}
            icon="stopwatch-outline"
            variant="tonal"
            size="small"
            onPress={() => openRoute(`/trials/${trial.id}/judge`)}
          />
        )}
      </Card>
      {state === 'scheduled' && (
        <Callout
          message={t('results.review.needsStartList')}
          action={{
            label: t('results.review.openStartLists'),
            onPress: () => openRoute(`/events/${eventId}/manage/start-lists`),
          }}
        />
      )}
      {isAwaitingPublication && !trial.hasCourseTimes && (
        <Callout
          tone="warning"
          message={t('problems.RESULTS_COURSE_TIMES_MISSING')}
          action={{
            label: t('results.review.setCourseTimes'),
            onPress: () => setIsEditing(true),
          }}
        />
      )}
      {runCount + trial.heldRunCount + trial.overwrittenRunCount > 0 && <RunReview trialId={trial.id} />}
      {isScorable && competitorsWithoutRun.length > 0 && (
        <Section
          title={t('results.review.withoutRun')}
          detail={t('sport.dogCount', { count: competitorsWithoutRun.length })}
        >
          <RowGroup>
            {competitorsWithoutRun.map(({ entryId, bib, dogName, handlerName }) => (
              <ListRow
                key={entryId}
                leading={<PositionMarker position={bib} isRanked={false} />}
                title={dogName}
                subtitle={formatHandlerName(t, handlerName)}
                onPress={canCorrectRuns ? () => setCorrectedEntryId(entryId) : undefined}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {isEditing && event && (
        <EditTrialsSheet event={event} trialIds={[trial.id]} onClose={() => setIsEditing(false)} />
      )}
      {correctedEntryId && (
        <RunCorrectionSheet trialId={trial.id} entryId={correctedEntryId} onClose={() => setCorrectedEntryId(null)} />
      )}
    </Sheet>
  );
}
