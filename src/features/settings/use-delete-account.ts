import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '@/api/generated';
import { type SensitiveAction, useSensitiveAction } from '@/features/auth/use-sensitive-action';
import { useAction } from '@/features/common/use-action';
import { useRunQueueActions } from '@/features/judging/use-unsynced-runs';
import { requestConfirmation } from '@/lib/confirmation';
import { useAppDispatch } from '@/store/hooks';
import { sessionEnded } from '@/store/session-slice';

/** `unsyncedRunCount` is null when the run queue is unreadable. */
function getConfirmationMessage(t: TFunction, unsyncedRunCount: number | null): string {
  if (unsyncedRunCount === null) return t('settings.deletion.unsyncedRuns.unreadable');
  if (unsyncedRunCount > 0) return t('settings.deletion.unsyncedRuns.message', { count: unsyncedRunCount });
  return t('settings.deletion.confirmation.message');
}

/** Syncs the run queue, asks for confirmation, deletes the account and ends the session. */
export function useDeleteAccount(onDeleted: () => void): SensitiveAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { syncRuns, eraseJudgingData } = useRunQueueActions();
  const [deleteAccount] = useDeleteAccountMutation();

  const deletion = useSensitiveAction(async () => {
    await deleteAccount().unwrap();
    onDeleted();
    // Ended before the next `await`, so that no 401 of the revoked token is reported as an expired session.
    dispatch(sessionEnded({ isExpired: false }));
    await eraseJudgingData();
  });

  const confirmation = useAction(async () => {
    const unsyncedRunCount = await syncRuns().catch(() => null);
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmation.title'),
      message: getConfirmationMessage(t, unsyncedRunCount),
      confirmLabel:
        unsyncedRunCount === 0
          ? t('settings.deletion.confirmation.confirm')
          : t('settings.deletion.unsyncedRuns.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run();
  });

  return { ...deletion, run: confirmation.run, isRunning: confirmation.isRunning || deletion.isRunning };
}
