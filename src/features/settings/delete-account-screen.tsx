import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { RequireSession } from '@/features/auth/require-session';
import { DeletionReview } from './deletion-review';

function openCatalogue(): void {
  router.dismissTo('/events');
}

/** The session guard is inside this screen, because the confirmation is shown after the session has ended. */
export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const [isDeleted, setIsDeleted] = useState(false);
  if (!isDeleted) {
    return (
      <RequireSession>
        <DeletionReview onDeleted={() => setIsDeleted(true)} />
      </RequireSession>
    );
  }
  return (
    <Screen backIcon="close" onBack={openCatalogue}>
      <EmptyState
        icon="heart"
        title={t('settings.deletion.done.title')}
        message={t('settings.deletion.done.message')}
        action={{ label: t('settings.deletion.done.action'), onPress: openCatalogue }}
      />
    </Screen>
  );
}
