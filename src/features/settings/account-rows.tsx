import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchOnce } from '@/api/fetch-once';
import { useLazyExportAccountDataQuery, useRevokeOtherSessionsMutation } from '@/api/generated';
import { useAction } from '@/features/common/use-action';
import { useUnsyncedRunCount } from '@/features/judging/use-unsynced-runs';
import { useLanguage } from '@/hooks/use-language';
import { requestConfirmation } from '@/lib/confirmation';
import { shareFile } from '@/lib/share-file';
import { showToast } from '@/lib/toast';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session-thunks';
import { ActionRow } from './action-row';

export function DownloadDataRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [exportAccountData] = useLazyExportAccountDataQuery();
  const download = useAction(async () => shareFile(await fetchOnce(exportAccountData({ language }))));
  return (
    <ActionRow
      icon="download-outline"
      title={t('settings.download.title')}
      subtitle={t('settings.download.subtitle')}
      requiresConnection
      isRunning={download.isRunning}
      onPress={download.run}
    />
  );
}

export function OtherDevicesRow(): ReactNode {
  const { t } = useTranslation();
  const [revokeOtherSessions] = useRevokeOtherSessionsMutation();
  const revocation = useAction(async () => {
    await revokeOtherSessions().unwrap();
    showToast({ message: t('settings.otherDevices.done') });
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.otherDevices.question'),
      message: t('settings.otherDevices.consequence'),
      confirmLabel: t('settings.otherDevices.confirm'),
    });
    if (isConfirmed) await revocation.run();
  }

  return (
    <ActionRow
      icon="laptop-outline"
      title={t('settings.otherDevices.title')}
      requiresConnection
      isRunning={revocation.isRunning}
      onPress={confirmRevocation}
    />
  );
}

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsyncedRunCount = useUnsyncedRunCount();

  async function confirmSignOut(): Promise<void> {
    const hasUnsyncedRuns = unsyncedRunCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.question'),
      message: hasUnsyncedRuns
        ? t('settings.signOut.unsyncedRuns', { count: unsyncedRunCount })
        : t('settings.signOut.consequence'),
      confirmLabel: t('settings.signOut.title'),
      isDestructive: hasUnsyncedRuns,
    });
    if (!isConfirmed) return;
    dispatch(signOut());
    router.replace('/sign-in');
  }

  return <ActionRow icon="log-out-outline" title={t('settings.signOut.title')} onPress={confirmSignOut} />;
}
