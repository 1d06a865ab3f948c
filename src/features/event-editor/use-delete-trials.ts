import { useTranslation } from 'react-i18next';
import { type ManagedEvent, useDeleteTrialsMutation } from '@/api/generated';
import { useAction } from '@/features/common/use-action';
import { requestConfirmation } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';

/** Returns an action that deletes trials after a confirmation, then calls `onDeleted`. */
export function useDeleteTrials(event: ManagedEvent, onDeleted: () => void): (trialIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const [deleteTrials] = useDeleteTrialsMutation();

  async function confirmAndDelete(trialIds: string[]): Promise<void> {
    const count = trialIds.length;
    const isConfirmed = await requestConfirmation({
      title: t('eventEditor.trials.deleteTitle', { count }),
      message: t('eventEditor.trials.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTrials({ id: event.id, trialsDeletion: { trialIds, version: event.version } }).unwrap();
    onDeleted();
    showToast({ message: t('eventEditor.trials.deleted', { count }) });
  }

  return useAction(confirmAndDelete).run;
}
