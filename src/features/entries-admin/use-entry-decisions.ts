import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  type EntryAcceptanceResult,
  type ReviewEntry,
  useAcceptEntriesMutation,
  useReinstateEntriesMutation,
} from '@/api/generated';
import { useAction } from '@/features/common/use-action';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

interface EntryDecisions {
  accept: (entries: ReviewEntry[]) => Promise<void>;
  reinstate: (entries: ReviewEntry[]) => Promise<void>;
  isRunning: boolean;
}

function showAcceptanceResult(t: TFunction, { acceptedCount, waitlistedCount }: EntryAcceptanceResult): void {
  if (waitlistedCount > 0) {
    showToast({ tone: 'info', message: t('entriesAdmin.accept.limitReached', { count: waitlistedCount }) });
  } else if (acceptedCount === 0) {
    showToast({ tone: 'info', message: t('entriesAdmin.accept.alreadyDecided') });
  } else {
    playSuccessHaptic();
    showToast({ message: t('entriesAdmin.accept.done', { count: acceptedCount }) });
  }
}

export function useEntryDecisions(eventId: string, onDecided?: () => void): EntryDecisions {
  const { t } = useTranslation();
  const [acceptEntries] = useAcceptEntriesMutation();
  const [reinstateEntries] = useReinstateEntriesMutation();
  const { run, isRunning } = useAction(async (sendDecision: typeof acceptEntries, entries: ReviewEntry[]) => {
    showAcceptanceResult(
      t,
      await sendDecision({ id: eventId, entrySelection: { entryIds: entries.map(({ id }) => id) } }).unwrap(),
    );
    onDecided?.();
  });
  return {
    accept: (entries) => run(acceptEntries, entries),
    reinstate: (entries) => run(reinstateEntries, entries),
    isRunning,
  };
}
