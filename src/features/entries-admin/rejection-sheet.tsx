import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ReviewEntry, useRejectEntriesMutation } from '@/api/generated';
import { ReasonSheet } from '@/features/common/reason-sheet';
import { showToast } from '@/lib/toast';

export interface Rejection {
  entries: ReviewEntry[];
  /** Omitted for a selection of dogs. */
  dogName?: string;
}

interface RejectionSheetProps extends Rejection {
  eventId: string;
  onRejected?: () => void;
  onClose: () => void;
}

export function RejectionSheet({ eventId, entries, dogName, onRejected, onClose }: RejectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [rejectEntries] = useRejectEntriesMutation();
  const count = entries.length;

  async function rejectWithReason(reason: string): Promise<void> {
    await rejectEntries({ id: eventId, entryRejection: { entryIds: entries.map(({ id }) => id), reason } }).unwrap();
    showToast({ message: t('entriesAdmin.reject.done', { count }) });
    onRejected?.();
  }
  return (
    <ReasonSheet
      title={
        dogName === undefined ? t('entriesAdmin.reject.selection') : t('entriesAdmin.reject.dog', { name: dogName })
      }
      message={t('entriesAdmin.reject.consequence')}
      confirmLabel={t('entriesAdmin.reject.confirm', { count })}
      onConfirm={rejectWithReason}
      onClose={onClose}
    />
  );
}
