import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { requestConfirmation } from '@/lib/confirmation';
import { listEntriesWithoutWarnings, type ReviewRow } from './review-rows';
import { useEntryDecisions } from './use-entry-decisions';

/** Accepts the entries of `rows` that need no attention. It sends their ids, so a later arrival is never accepted unseen. */
export function AcceptAllButton({ eventId, rows }: { eventId: string; rows: ReviewRow[] }): ReactNode {
  const { t } = useTranslation();
  const { accept, isRunning } = useEntryDecisions(eventId);
  const entries = listEntriesWithoutWarnings(rows);
  const count = entries.length;
  if (count === 0) return null;

  async function confirmAcceptance(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('entriesAdmin.accept.allTitle'),
      message: t('entriesAdmin.accept.allMessage'),
      confirmLabel: t('entriesAdmin.accept.confirm', { count }),
    });
    if (isConfirmed) await accept(entries);
  }
  return (
    <Button
      label={t('entriesAdmin.accept.all', { entryCount: count })}
      icon="checkmark-done"
      variant="tonal"
      size="small"
      requiresConnection
      isLoading={isRunning}
      onPress={confirmAcceptance}
    />
  );
}
