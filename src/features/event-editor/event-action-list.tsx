import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ManagedEvent, useCancelEventMutation } from '@/api/generated';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { ReasonSheet } from '@/features/common/reason-sheet';
import { useIsOffline } from '@/hooks/use-is-offline';
import { showToast } from '@/lib/toast';
import { DuplicateEventSheet } from './duplicate-event-sheet';
import { ReopenEntriesSheet } from './reopen-entries-sheet';
import { useEventActions } from './use-event-actions';

/** The actions that the event's status allows. */
export function EventActionList({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { closeEntries, deleteDraft } = useEventActions(event);
  const [cancelEvent] = useCancelEventMutation();
  const [openSheet, setOpenSheet] = useState<'reopen' | 'duplicate' | 'cancel' | null>(null);
  const { id, allowedActions } = event;
  const canEdit = allowedActions.includes('edit');
  const canCloseEntries = allowedActions.includes('close_entries');
  const canCancel = allowedActions.includes('cancel');
  const canDelete = allowedActions.includes('delete');
  const canReopen =
    allowedActions.includes('reopen_entries') && !event.trials.some((trial) => trial.startListPublished);

  async function confirmCancellation(reason: string): Promise<void> {
    await cancelEvent({ id, cancellation: { reason } }).unwrap();
    showToast({ message: t('eventEditor.cancel.done') });
  }

  return (
    <Section title={t('eventEditor.overview.manage')}>
      <RowGroup>
        {canEdit && (
          <ListRow
            icon="create-outline"
            title={t('eventEditor.editEvent')}
            onPress={() => router.push(`/events/${id}/edit`)}
          />
        )}
        <ListRow
          icon="flag-outline"
          title={t('eventEditor.trials.title')}
          onPress={() => router.push(`/events/${id}/manage/trials`)}
        />
        <ListRow
          icon="eye-outline"
          title={t(event.status === 'draft' ? 'eventEditor.overview.preview' : 'eventEditor.overview.publicPage')}
          onPress={() => router.push(`/events/${id}`)}
        />
        <ListRow
          icon="copy-outline"
          title={t('eventEditor.duplicate.title')}
          onPress={() => setOpenSheet('duplicate')}
        />
        {canCloseEntries && (
          <ListRow
            icon="lock-closed-outline"
            title={t('eventEditor.closeEntries.action')}
            disabled={isOffline}
            onPress={closeEntries}
          />
        )}
        {canReopen && (
          <ListRow
            icon="lock-open-outline"
            title={t('eventEditor.reopen.action')}
            onPress={() => setOpenSheet('reopen')}
          />
        )}
        {canCancel && (
          <ListRow
            icon="close-circle-outline"
            color="danger"
            title={t('eventEditor.cancel.action')}
            onPress={() => setOpenSheet('cancel')}
          />
        )}
        {canDelete && (
          <ListRow
            icon="trash-outline"
            color="danger"
            title={t('eventEditor.delete.action')}
            disabled={isOffline}
            onPress={deleteDraft}
          />
        )}
      </RowGroup>
      {openSheet === 'duplicate' && <DuplicateEventSheet event={event} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'reopen' && <ReopenEntriesSheet event={event} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'cancel' && (
        <ReasonSheet
          title={t('eventEditor.cancel.title')}
          message={
            event.handlerCount > 0
              ? t('eventEditor.cancel.message', { count: event.handlerCount })
              : t('eventEditor.cancel.noEntriesMessage')
          }
          confirmLabel={t('eventEditor.cancel.action')}
          onConfirm={confirmCancellation}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Section>
  );
}
