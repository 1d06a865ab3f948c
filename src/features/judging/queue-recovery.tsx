import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Column } from '@/components/layout';
import { useAction } from '@/features/common/use-action';
import { formatTrialName } from '@/features/common/trial-names';
import { requestConfirmation } from '@/lib/confirmation';
import { shareFile } from '@/lib/share-file';
import type { DamagedQueue } from './offline/damaged-queue-store';
import { useJudgingSession } from './run-sync-provider';
import { describeUpload } from './run-text';
import { useStorageAction } from './use-storage-action';

export function UnreadableQueue(): ReactNode {
  const { t } = useTranslation();
  const session = useJudgingSession();
  const recovery = useStorageAction(() => session.recoverQueue());
  return (
    <>
      <Callout tone="danger" title={t('judging.sync.unreadableTitle')} message={t('judging.sync.unreadableMessage')} />
      <Button
        label={t('judging.recovery.recover')}
        icon="medkit"
        isLoading={recovery.isRunning}
        onPress={recovery.run}
      />
    </>
  );
}

function formatReport(t: TFunction, { uploads, remainder }: DamagedQueue): string {
  const uploadLines = uploads.map((upload) => {
    const { title, values } = describeUpload(t, upload);
    return `${formatTrialName(t, upload.trial)} · ${title} · ${values}`;
  });
  return [
    t('judging.recovery.report.recovered', { total: uploads.length }),
    ...uploadLines,
    '',
    t('judging.recovery.report.remainder'),
    remainder,
  ].join('\n');
}

/** Reports the outcome of a recovery, and offers the part that could not be read. */
export function RecoveryOutcome({ damagedQueue }: { damagedQueue: DamagedQueue }): ReactNode {
  const { t } = useTranslation();
  const session = useJudgingSession();
  const count = damagedQueue.uploads.length;

  const share = useAction(() =>
    shareFile({ fileName: 'salto-damaged-runs.txt', mimeType: 'text/plain', content: formatReport(t, damagedQueue) }),
  );
  const discard = useStorageAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('judging.recovery.discardTitle'),
      message: t('judging.recovery.discardMessage'),
      confirmLabel: t('judging.sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await session.queue.damagedQueues.discard(damagedQueue.key);
  });

  return (
    <Column gap="sm">
      <Callout
        tone="warning"
        title={count > 0 ? t('judging.recovery.recovered', { count }) : t('judging.recovery.noneRecovered')}
        message={t('judging.recovery.explanation')}
      />
      <Button label={t('judging.recovery.share')} icon="share-outline" variant="tonal" onPress={share.run} />
      <Button label={t('judging.recovery.discard')} variant="quiet" onPress={discard.run} />
    </Column>
  );
}
