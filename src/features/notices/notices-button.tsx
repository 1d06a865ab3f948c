import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/icon-button';
import { useUnreadNoticeCount } from './use-unread-notice-count';

export function NoticesButton(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadNoticeCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('notices.buttonLabel', { count }) : t('notices.title')}
      badgeCount={count}
      onPress={() => router.push('/notices')}
    />
  );
}
