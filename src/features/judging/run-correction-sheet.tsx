import { isRunComplete, scoreRun } from '@scoring/score-run';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { JudgingStarter, JudgingTrial } from '@/api/generated';
import { refetchAllQueries } from '@/api/refetch-all-queries';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Sheet } from '@/components/sheet';
import { formatHandlerName } from '@/features/common/handler-name';
import { AccessRefusal, getQueryData, QueryView } from '@/features/common/query-view';
import { useProfile } from '@/hooks/use-profile';
import { useRetainedInput } from '@/hooks/use-retained-input';
import { showToast } from '@/lib/toast';
import { useAppDispatch } from '@/store/hooks';
import { usePadMetrics } from './assistant/pad-button';
import { createDraft, type DraftAction, reduceDraft, type RunDraft, toRawRun } from './assistant/run-draft';
import { RunPad } from './assistant/run-pad';
import { useRunRecorder } from './assistant/use-run-recorder';
import { useJudgingSession } from './run-sync-provider';
import { formatCompetitor } from './run-text';
import { useJudgingTrial } from './use-judging-trials';
import { useStorageAction } from './use-storage-action';

interface RunCorrectionSheetProps {
  trialId: string;
  entryId: string;
  onClose: () => void;
}

function CorrectionForm({
  trial,
  starter,
  onClose,
}: {
  trial: JudgingTrial;
  starter: JudgingStarter;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useJudgingSession();
  const recorder = useRunRecorder(trial);
  const { gap } = usePadMetrics();
  const [editedDraft, setEditedDraft] = useState<RunDraft | null>(null);
  useRetainedInput({
    name: starter.entryId,
    value: editedDraft,
    isDirty: editedDraft !== null,
    restoreValue: setEditedDraft,
  });
  const draft = editedDraft ?? createDraft(starter.run);
  const run = toRawRun(draft);

  const editDraft = (action: DraftAction): void =>
    setEditedDraft((currentDraft) => reduceDraft(currentDraft ?? draft, action));

  async function finishChange(isRecorded: boolean): Promise<void> {
    if (!isRecorded) return;
    await session.sync();
    dispatch(refetchAllQueries());
    const upload = session.queue.state
      .get()
      .uploads.find((queued) => queued.type === 'run' && queued.competitor.entryId === starter.entryId);
    if (!upload) showToast({ message: t('judging.correction.saved') });
    else if (upload.syncState === 'local') showToast({ tone: 'info', message: t('judging.correction.queued') });
    onClose();
  }
  const saving = useStorageAction(async () => finishChange(await recorder.recordRun(starter, run)));
  const voiding = useStorageAction(async () => finishChange(await recorder.voidRun(starter)));

  return (
    <Sheet
      title={formatCompetitor(starter)}
      subtitle={formatHandlerName(t, starter.handlerName)}
      hasChanges={editedDraft !== null}
      onClose={onClose}
      footer={
        <Button
          label={t('judging.correction.save')}
          isDisabled={editedDraft === null || !isRunComplete(scoreRun(run, trial, trial.model))}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      }
    >
      <View style={{ gap }}>
        <RunPad trial={trial} draft={draft} isKeyboardEnabled onAction={editDraft} onConfirm={saving.run} />
      </View>
      {trial.resultsPublished && <Callout tone="warning" message={t('judging.correction.published')} />}
      {starter.run && (
        <Button
          label={t('judging.void.action')}
          icon="trash-outline"
          variant="quiet"
          size="small"
          onPress={voiding.run}
        />
      )}
    </Sheet>
  );
}

function SignedInCorrectionSheet({ trialId, entryId, onClose }: RunCorrectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useJudgingTrial(trialId);
  const trial = getQueryData(query);
  const starter = trial?.starters.find((candidate) => candidate.entryId === entryId);
  if (trial && starter) return <CorrectionForm trial={trial} starter={starter} onClose={onClose} />;
  return (
    <Sheet title={t('judging.correction.title')} onClose={onClose}>
      <QueryView query={query} skeleton="rows">
        {() => <AccessRefusal reason="notFound" />}
      </QueryView>
    </Sheet>
  );
}

/** Lets an admin enter, correct or void one run. The change passes through the run queue, like a judge's. */
export function RunCorrectionSheet(props: RunCorrectionSheetProps): ReactNode {
  // The sheet opens over a public screen, which stays mounted when the session expires.
  const isSignedIn = useProfile() !== null;
  return isSignedIn && <SignedInCorrectionSheet {...props} />;
}
