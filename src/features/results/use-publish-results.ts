import { useTranslation } from 'react-i18next';
import { type ResultsOverviewTrial, usePublishResultsMutation } from '@/api/generated';
import { useAction } from '@/features/common/use-action';
import { requestConfirmation } from '@/lib/confirmation';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

interface Publication {
  publishTrials: (trials: ResultsOverviewTrial[]) => Promise<void>;
  isPublishing: boolean;
}

/** Publishes trials once the organiser has confirmed the consequence, including how many dogs become DNS. */
export function usePublishResults(eventId: string, onPublished?: () => void): Publication {
  const { t } = useTranslation();
  const [publishResults, { isLoading }] = usePublishResultsMutation();
  const { run } = useAction(async (trials: ResultsOverviewTrial[]) => {
    const missingRunCount = trials.flatMap((trial) => trial.competitorsWithoutRun).length;
    const allowsMissingRuns = missingRunCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t('results.publish.title', { count: trials.length }),
      message: allowsMissingRuns
        ? t('results.publish.missingRuns', { count: missingRunCount })
        : t('results.publish.message'),
      confirmLabel: t('results.publish.confirm'),
    });
    if (!isConfirmed) return;
    const trialIds = trials.map((trial) => trial.id);
    await publishResults({ id: eventId, resultsPublication: { trialIds, allowsMissingRuns } }).unwrap();
    playSuccessHaptic();
    showToast({ message: t('results.publish.done') });
    onPublished?.();
  });
  return { publishTrials: run, isPublishing: isLoading };
}
