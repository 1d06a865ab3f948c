import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/lib/toast';
import { useAppSelector } from '@/store/hooks';
import { useCurrentPath } from './return-path';

/** Returns to sign-in, from any screen, when the server answers 401. */
export function useSessionExpiry(): void {
  const { t } = useTranslation();
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const returnTo = useCurrentPath();

  const openSignIn = useEffectEvent(() => {
    showToast({ tone: 'info', message: t('problems.UNAUTHENTICATED') });
    if (!returnTo.startsWith('/sign-in')) router.replace({ pathname: '/sign-in', params: { returnTo } });
  });
  useEffect(() => {
    if (isExpired) openSignIn();
  }, [isExpired]);
}
