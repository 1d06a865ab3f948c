import { useTranslation } from 'react-i18next';
import { type ManagedEvent, useDeleteTrialsMutation } from '@/api/generated';
import { refetchAllQueries } from '@/api/refetch-all-queries';
import { useRefetchingAction } from '@/features/common/use-refetching-action';
import { requestConfirmation } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';
import { useAppDispatch } from '@/store/hooks';

/** Returns an action that deletes trials after a confirmation, then calls `onDeleted`. */
export function useDeleteTrials(event: ManagedEvent, onDeleted: () => void): (trialIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const [deleteTrials] = useDeleteTrialsMutation();
  const dispatch = useAppDispatch();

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

  return useRefetchingAction(confirmAndDelete, () => dispatch(refetchAllQueries())).run;
}
