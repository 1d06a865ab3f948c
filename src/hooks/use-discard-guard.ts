import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/lib/confirmation';
import { useBrowserLeaveGuard } from './use-browser-leave-guard';
import { useProfile } from './use-profile';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen closes while `hasChanges` is true.
 * Returns a function that disables the guard; call it after a successful save, before navigating.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isSignedIn = useProfile() !== null;
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges && isSignedIn, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useBrowserLeaveGuard(
    () => hasChanges && isSignedIn && navigation.isFocused() && !isDisabledRef.current,
    confirmDiscard,
  );
  return () => {
    isDisabledRef.current = true;
  };
}
