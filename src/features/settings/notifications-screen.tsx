import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type NoticeCategory, useUpdateProfileMutation } from '@/api/generated';
import { Callout } from '@/components/callout';
import { RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SwitchRow } from '@/components/toggles';
import { showErrorToast } from '@/features/common/show-error-toast';
import { NOTICE_APPEARANCE } from '@/features/notices/notice-appearance';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useProfile } from '@/hooks/use-profile';
import { navigateBack } from '@/lib/navigate-back';

const CATEGORIES: NoticeCategory[] = ['entries', 'events', 'competition', 'licenses', 'reminders', 'organisation'];

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const isOffline = useIsOffline();
  const [updateProfile, { isLoading, originalArgs }] = useUpdateProfileMutation();
  // The switches show the pending request's values, and return to the saved ones if it fails.
  const mutedCategories = (isLoading ? originalArgs?.profileChanges : profile)?.mutedNoticeCategories ?? [];

  // Not `useAction`, which would ignore a second switch while the first is being saved.
  const saveMutedCategories = async (mutedNoticeCategories: NoticeCategory[]): Promise<void> => {
    const { error } = await updateProfile({ profileChanges: { mutedNoticeCategories } });
    if (error) showErrorToast(t, error, () => void saveMutedCategories(mutedNoticeCategories));
  };

  function setCategoryEnabled(category: NoticeCategory, isEnabled: boolean): Promise<void> {
    return saveMutedCategories(
      isEnabled ? mutedCategories.filter((muted) => muted !== category) : [...mutedCategories, category],
    );
  }

  return (
    <Screen
      eyebrow={t('settings.title')}
      title={t('settings.notifications.title')}
      onBack={() => navigateBack('/settings')}
    >
      <Text color="textSecondary">{t('settings.notifications.introduction', { email: profile?.email ?? '' })}</Text>
      <RowGroup>
        {CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            icon={NOTICE_APPEARANCE[category].icon}
            title={t(`settings.notifications.categories.${category}.title`)}
            subtitle={t(`settings.notifications.categories.${category}.subtitle`)}
            value={!mutedCategories.includes(category)}
            isDisabled={isOffline}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
      </RowGroup>
      <Callout message={t('settings.notifications.alwaysSent')} />
    </Screen>
  );
}
