import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  type EntryAcceptanceResult,
  type ReviewEntry,
  useAcceptEntriesMutation,
  useReinstateEntriesMutation,
} from '@/api/generated';
import { useAction } from '@/features/common/use-action';
import { requestConfirmation } from '@/lib/confirmation';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { useAppDispatch } from '@/store/hooks';
import { raiseEntryLimits } from './raise-entry-limits';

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

function confirmLimitIncrease(t: TFunction, count: number): Promise<boolean> {
  return requestConfirmation({
    title: t('entriesAdmin.raiseLimit.title'),
    message: t('entriesAdmin.raiseLimit.message', { count }),
    confirmLabel: t('entriesAdmin.raiseLimit.confirm'),
    cancelLabel: t('entriesAdmin.raiseLimit.cancel'),
  });
}

/** Accepts or reinstates entries, and offers to raise the limit of a trial that is too full for them. */
export function useEntryDecisions(eventId: string, onDecided?: () => void): EntryDecisions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [acceptEntries] = useAcceptEntriesMutation();
  const [reinstateEntries] = useReinstateEntriesMutation();
  const { run, isRunning } = useAction(async (sendDecision: typeof acceptEntries, entries: ReviewEntry[]) => {
    const entryIds = entries.map(({ id }) => id);
    const request = { id: eventId, entrySelection: { entryIds } };
    const result = await sendDecision(request).unwrap();
    if (result.waitlistedCount > 0 && (await confirmLimitIncrease(t, result.waitlistedCount))) {
      await dispatch(raiseEntryLimits(eventId, entryIds));
      const { acceptedCount, waitlistedCount } = await acceptEntries(request).unwrap();
      showAcceptanceResult(t, { acceptedCount: result.acceptedCount + acceptedCount, waitlistedCount });
    } else {
      showAcceptanceResult(t, result);
    }
    onDecided?.();
  });
  return {
    accept: (entries) => run(acceptEntries, entries),
    reinstate: (entries) => run(reinstateEntries, entries),
    isRunning,
  };
}
