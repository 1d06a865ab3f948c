import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type OwnDog, useDeleteDogMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { useAction } from '@/features/common/use-action';
import { requestConfirmation } from '@/lib/confirmation';
import { openTab } from '@/lib/open-tab';
import { showToast } from '@/lib/toast';

/** `onDeleted` is called before the button navigates to My Dogs. */
export function DeleteDogButton({ dog, onDeleted }: { dog: OwnDog; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const [deleteDog] = useDeleteDogMutation();

  async function explainRefusal(): Promise<void> {
    const shouldOpenEntries = await requestConfirmation({
      title: t('dogs.deletion.blockedTitle', { name: dog.name }),
      message: t('problems.DOG_HAS_FUTURE_ENTRIES'),
      confirmLabel: t('dogs.deletion.openEntries'),
    });
    if (shouldOpenEntries) openTab('/entries');
  }

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('dogs.deletion.title', { name: dog.name }),
      message: t('dogs.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDog({ id: dog.id }).unwrap();
    showToast({ tone: 'success', message: t('dogs.deletion.deleted', { name: dog.name }) });
    onDeleted();
    router.dismissTo('/dogs');
  });

  return (
    <Button
      label={t('dogs.deletion.action')}
      icon="trash-outline"
      variant="danger"
      requiresConnection
      isLoading={deletion.isRunning}
      onPress={dog.hasFutureEntries ? explainRefusal : deletion.run}
    />
  );
}
