import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ManagedEvent, type ManagedTrial, useCancelTrialMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { ReasonSheet } from '@/features/common/reason-sheet';
import { formatTrialName } from '@/features/common/trial-names';
import { showToast } from '@/lib/toast';
import { useDeleteTrials } from './use-delete-trials';

interface RemoveTrialButtonProps {
  event: ManagedEvent;
  trial: ManagedTrial;
  onRemoved: () => void;
}

/** Deletes a trial that nobody entered, and cancels any other. */
export function RemoveTrialButton({ event, trial, onRemoved }: RemoveTrialButtonProps): ReactNode {
  const { t } = useTranslation();
  const deleteTrials = useDeleteTrials(event, onRemoved);
  const [cancelTrial] = useCancelTrialMutation();
  const [isCancelling, setIsCancelling] = useState(false);

  async function confirmCancellation(reason: string): Promise<void> {
    await cancelTrial({ id: trial.id, cancellation: { reason } }).unwrap();
    onRemoved();
    showToast({ message: t('eventEditor.cancelTrial.done') });
  }

  if (trial.entryCount === 0) {
    return (
      <Button
        label={t('eventEditor.trials.delete')}
        icon="trash-outline"
        variant="danger"
        size="small"
        requiresConnection
        onPress={() => deleteTrials([trial.id])}
      />
    );
  }
  return (
    <>
      <Button
        label={t('eventEditor.cancelTrial.action')}
        icon="close-circle-outline"
        variant="danger"
        size="small"
        requiresConnection
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <ReasonSheet
          title={t('eventEditor.cancelTrial.title', { trialName: formatTrialName(t, trial) })}
          message={t('eventEditor.cancelTrial.message', { count: trial.submittedCount + trial.acceptedCount })}
          confirmLabel={t('eventEditor.cancelTrial.action')}
          onConfirm={confirmCancellation}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
