import { useTranslation } from 'react-i18next';
import type { ApiError } from '@/api/api-error';
import {
  type ManagedEvent,
  useCloseEntriesMutation,
  useDeleteEventMutation,
  usePublishEventMutation,
} from '@/api/generated';
import { refetchAllQueries } from '@/api/refetch-all-queries';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';
import { requestConfirmation } from '@/lib/confirmation';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { useAppDispatch } from '@/store/hooks';

interface EventActions {
  publishEvent: () => void;
  closeEntries: () => void;
  deleteDraft: () => void;
  isRunning: boolean;
}

/** Returns the actions that need only a confirmation. Each states its consequence first. */
export function useEventActions(event: ManagedEvent, onCompleted?: () => void): EventActions {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [publishEvent, publication] = usePublishEventMutation();
  const [closeEntries, closing] = useCloseEntriesMutation();
  const [deleteEvent, deletion] = useDeleteEventMutation();

  const { id } = event;

  // A publication blocker answers 422, after which the store does not refetch, and the checklist must show it.
  function refetchBlockers({ status }: ApiError): boolean {
    if (status === 422) dispatch(refetchAllQueries());
    return false;
  }

  const { run } = useAction(async (action: 'publish' | 'closeEntries' | 'delete', write: () => Promise<unknown>) => {
    const isConfirmed = await requestConfirmation({
      title: t(`eventEditor.${action}.title`),
      message: t(`eventEditor.${action}.message`, {
        federationName: event.federationName,
        closingTime: format.date(event.entryCloseLocal, 'weekdayDateTime'),
      }),
      confirmLabel: t(`eventEditor.${action}.action`),
      isDestructive: action === 'delete',
    });
    if (!isConfirmed) return;
    await write();
    onCompleted?.();
    showToast({ message: t(`eventEditor.${action}.done`) });
  }, refetchBlockers);

  return {
    publishEvent: () => run('publish', () => publishEvent({ id }).unwrap()),
    closeEntries: () => run('closeEntries', () => closeEntries({ id }).unwrap()),
    deleteDraft: () =>
      run('delete', async () => {
        await deleteEvent({ id }).unwrap();
        navigateBack('/club');
      }),
    isRunning: publication.isLoading || closing.isLoading || deletion.isLoading,
  };
}
