import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { inputRetention } from '@/lib/input-retention';
import { showToast } from '@/lib/toast';
import { sessionEnded, sessionStarted } from '@/store/session-slice';
import { useActionListener } from '@/store/use-action-listener';
import { useCurrentPath } from './return-path';

/** Returns to sign-in, from any screen, when the server answers 401, and retains the user's unsaved input. */
export function useSessionExpiry(): void {
  const { t } = useTranslation();
  const returnTo = useCurrentPath();

  // The listener runs before React unmounts the private screens, so their inputs are still tracked.
  useActionListener(sessionEnded, ({ isExpired }, { account: { profile } }) => {
    if (!isExpired || !profile) return inputRetention.clear();
    const hasInput = inputRetention.suspend(profile.id).length > 0;
    showToast({ tone: 'info', message: t(hasInput ? 'auth.expiry.inputRetained' : 'problems.UNAUTHENTICATED') });
    if (!returnTo.startsWith('/sign-in')) router.replace({ pathname: '/sign-in', params: { returnTo } });
  });

  useActionListener(sessionStarted, ({ profile }) => {
    const title = inputRetention.resume(profile.id).find((input) => input.sheetTitle !== null)?.sheetTitle;
    if (title) showToast({ tone: 'info', message: t('auth.expiry.reopenSheet', { title }) });
  });
}
