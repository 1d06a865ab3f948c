import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '@/components/badge';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useObservableValue } from '@/lib/observable-value';
import { useJudgingSession } from './run-sync-provider';

function useSyncBadge(): BadgeProps {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { queue } = useJudgingSession();
  const { status, uploads } = useObservableValue(queue.state);
  const damagedQueues = useObservableValue(queue.damagedQueues.salvagedQueues);
  const count = uploads.length;
  if (status === 'unreadable') return { tone: 'danger', icon: 'warning', label: t('judging.sync.unreadable') };
  if (uploads.some((upload) => upload.syncState === 'refused')) {
    return { tone: 'danger', icon: 'warning', label: t('judging.sync.unsaved', { count }) };
  }
  if (count > 0) {
    return {
      tone: 'warning',
      icon: isOffline ? 'cloud-offline' : 'cloud-upload',
      label: t('judging.sync.pending', { count }),
    };
  }
  if (damagedQueues.length > 0) return { tone: 'warning', icon: 'warning', label: t('judging.recovery.badge') };
  if (isOffline) return { tone: 'neutral', icon: 'cloud-offline', label: t('judging.sync.offline') };
  return { tone: 'success', icon: 'cloud-done', label: t('judging.sync.synced') };
}

/** Shows how many confirmations exist only on this device. */
export function SyncStatus({ onPress }: { onPress: () => void }): ReactNode {
  const badge = useSyncBadge();
  return (
    <Touchable aria-label={badge.label} onPress={onPress} style={styles.button}>
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
