import { useTranslation } from 'react-i18next';
import { api } from '@/api/generated';
import { type SensitiveAction, useSensitiveAction } from '@/features/auth/use-sensitive-action';
import { useAction } from '@/features/common/use-action';
import { requestConfirmation } from '@/lib/confirmation';
import { useAppDispatch } from '@/store/hooks';
import { sessionEnded } from '@/store/session-slice';

export function useDeleteAccount(onDeleted: () => void): SensitiveAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const deletion = useSensitiveAction(async () => {
    // Untracked, because a refetch with the revoked token would report an expired session.
    await dispatch(api.endpoints.deleteAccount.initiate(undefined, { track: false })).unwrap();
    onDeleted();
    dispatch(sessionEnded({ isExpired: false }));
  });

  const confirmation = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmation.title'),
      message: t('settings.deletion.confirmation.message'),
      confirmLabel: t('settings.deletion.confirmation.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run();
  });

  return { ...deletion, run: confirmation.run, isRunning: confirmation.isRunning || deletion.isRunning };
}
