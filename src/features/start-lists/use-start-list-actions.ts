import { useTranslation } from 'react-i18next';
import {
  type ManagedEvent,
  type ManagedTrial,
  useGenerateStartListsMutation,
  usePublishStartListsMutation,
} from '@/api/generated';
import { useAction } from '@/features/common/use-action';
import { requestConfirmation } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';

interface StartListActions {
  generateLists: (trials: ManagedTrial[]) => Promise<void>;
  publishLists: (trials: ManagedTrial[]) => Promise<void>;
  isGenerating: boolean;
  isPublishing: boolean;
}

/** Returns the actions for one start list or many. Replacing an order and publishing ask first. */
export function useStartListActions(event: ManagedEvent): StartListActions {
  const { t } = useTranslation();
  const [generateStartLists, generation] = useGenerateStartListsMutation();
  const [publishStartLists, publication] = usePublishStartListsMutation();

  function confirmReplacement(trials: ManagedTrial[]): Promise<boolean> {
    return requestConfirmation({
      title: t('startLists.regenerate.title'),
      message: t(
        trials.some((trial) => trial.startListPublished)
          ? 'startLists.regenerate.publishedMessage'
          : 'startLists.regenerate.message',
      ),
      confirmLabel: t('startLists.regenerate.action'),
      isDestructive: true,
    });
  }

  async function generateLists(trials: ManagedTrial[]): Promise<void> {
    if (trials.some((trial) => trial.startListVersion > 0) && !(await confirmReplacement(trials))) return;
    const startLists = trials.map((trial) => ({ trialId: trial.id, version: trial.startListVersion }));
    await generateStartLists({ id: event.id, startListGeneration: { startLists } }).unwrap();
    showToast({ message: t('startLists.generated', { count: trials.length }) });
  }

  async function publishLists(trials: ManagedTrial[]): Promise<void> {
    const count = trials.length;
    const isConfirmed = await requestConfirmation({
      title: t('startLists.publish.title', { count }),
      message: t('startLists.publish.message'),
      confirmLabel: t('startLists.publish.confirm'),
    });
    if (!isConfirmed) return;
    await publishStartLists({
      id: event.id,
      startListPublication: { trialIds: trials.map((trial) => trial.id) },
    }).unwrap();
    showToast({ message: t('startLists.publish.done', { count }) });
  }

  return {
    generateLists: useAction(generateLists).run,
    publishLists: useAction(publishLists).run,
    isGenerating: generation.isLoading,
    isPublishing: publication.isLoading,
  };
}
