import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { translateProblem } from '@/api/problem-message';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { useFormat } from '@/hooks/use-format';
import { requestConfirmation } from '@/lib/confirmation';
import { useObservableValue } from '@/lib/observable-value';
import type { QueuedUpload } from './offline/queued-upload';
import { RecoveryOutcome, UnreadableQueue } from './queue-recovery';
import { useJudgingSession } from './run-sync-provider';
import { describeUpload } from './run-text';
import { useStorageAction } from './use-storage-action';

function UploadCard({ upload }: { upload: QueuedUpload }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useJudgingSession();
  const { title, values } = describeUpload(t, upload);

  const retry = useStorageAction(() => session.retry([upload.id]));
  const discard = useStorageAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('judging.sync.discardTitle', { title }),
      message: t('judging.sync.discardMessage', { values }),
      confirmLabel: t('judging.sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await session.queue.discard(upload.id);
  });

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column fill gap="none">
          <Text variant="headline">{title}</Text>
          <Text variant="caption">{`${formatTrialName(t, upload.trial)} · ${format.date(upload.confirmedAt, 'time')}`}</Text>
        </Column>
        <Badge
          tone={upload.syncState === 'refused' ? 'danger' : 'warning'}
          label={t(`judging.sync.state.${upload.syncState}`)}
        />
      </Row>
      <Text>{values}</Text>
      {upload.refusalCode && (
        <>
          <Text color="danger">{translateProblem(t, { code: upload.refusalCode, params: {} })}</Text>
          <Row justify="flex-end" wrap>
            <Button label={t('judging.sync.discard')} variant="quiet" size="small" onPress={discard.run} />
            <Button
              label={t('common.retry')}
              variant="tonal"
              size="small"
              isLoading={retry.isRunning}
              onPress={retry.run}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

/** Lists the confirmations that exist only on this device, refused ones first. */
export function SyncSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useJudgingSession();
  const { status, uploads } = useObservableValue(session.queue.state);
  const { isSyncing } = useObservableValue(session.state);
  const damagedQueues = useObservableValue(session.queue.damagedQueues.salvagedQueues);
  const refusedUploads = uploads.filter((upload) => upload.syncState === 'refused');
  const retryAll = useStorageAction(() => session.retry(refusedUploads.map((upload) => upload.id)));
  const recoveryOutcomes = damagedQueues.map((queue) => <RecoveryOutcome key={queue.key} damagedQueue={queue} />);

  if (status === 'unreadable' || uploads.length === 0) {
    return (
      <Sheet title={t('judging.sync.title')} onClose={onClose}>
        {status === 'unreadable' && <UnreadableQueue />}
        {recoveryOutcomes}
        {status !== 'unreadable' && damagedQueues.length === 0 && (
          <EmptyState icon="cloud-done" title={t('judging.sync.emptyTitle')} message={t('judging.sync.emptyMessage')} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('judging.sync.title')}
      subtitle={t('judging.sync.subtitle')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button label={t('judging.sync.syncNow')} icon="cloud-upload" isLoading={isSyncing} onPress={retryAll.run} />
      }
    >
      <FlatList
        data={[...refusedUploads, ...uploads.filter((upload) => upload.syncState === 'local')]}
        keyExtractor={(upload) => upload.id}
        renderItem={({ item }) => <UploadCard upload={item} />}
        ListHeaderComponent={damagedQueues.length > 0 ? <Column>{recoveryOutcomes}</Column> : null}
        tabIndex={0}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm }, list: { gap: SPACING.md, paddingBottom: SPACING.lg } });
