import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Notice, useMarkAllNoticesReadMutation, useMarkNoticeReadMutation } from '@/api/generated';
import { CardSegment } from '@/components/card-segment';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ListScreen } from '@/components/list-screen';
import { SectionHeader } from '@/components/section';
import { SPACING } from '@/constants/theme';
import { QueryView } from '@/features/common/query-view';
import { useAction } from '@/features/common/use-action';
import { useEndlessList } from '@/features/common/use-endless-list';
import { useOpenPath } from '@/features/navigation/use-open-path';
import { useFormat } from '@/hooks/use-format';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { showToast } from '@/lib/toast';
import { NoticeRow } from './notice-row';
import { useUnreadNoticeCount } from './use-unread-notice-count';

function isOnSameDay(notice: Notice, otherNotice: Notice | undefined): boolean {
  return !!otherNotice && isSameDay(notice.createdAt, otherNotice.createdAt);
}

function DayHeading({ instant }: { instant: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ageInDays = differenceInCalendarDays(useNow(), instant);
  const title = [t('notices.today'), t('notices.yesterday')][ageInDays] ?? format.dateHeading(instant, 'long');
  return (
    <View style={styles.heading}>
      <SectionHeader title={title} />
    </View>
  );
}

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const unreadCount = useUnreadNoticeCount();
  const notices = useEndlessList('listNotices', { language });
  const [markNoticeRead] = useMarkNoticeReadMutation();
  const [markAllNoticesRead] = useMarkAllNoticesReadMutation();
  const markAllRead = useAction(async () => {
    await markAllNoticesRead().unwrap();
    showToast({ message: t('notices.allMarkedRead') });
  });

  function openNotice({ id, isRead, path }: Notice): void {
    // Not awaited: after a failure the notice only stays unread.
    if (!isRead && !isOffline) void markNoticeRead({ id });
    openPath(path);
  }

  function renderNotice(notice: Notice, index: number): ReactNode {
    const isFirstOfDay = !isOnSameDay(notice, notices.items[index - 1]);
    const isLastOfDay = !isOnSameDay(notice, notices.items[index + 1]);
    return (
      <>
        {isFirstOfDay && <DayHeading instant={notice.createdAt} />}
        <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay} style={isLastOfDay && styles.lastOfDay}>
          <NoticeRow notice={notice} onPress={() => openNotice(notice)} />
        </CardSegment>
      </>
    );
  }

  return (
    <ListScreen
      title={t('notices.title')}
      subtitle={unreadCount > 0 ? t('notices.unreadCount', { count: unreadCount }) : undefined}
      actions={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon="checkmark-done"
              label={t('notices.markAllRead')}
              requiresConnection
              onPress={markAllRead.run}
            />
          )}
          <IconButton
            icon="options-outline"
            label={t('notices.openSettings')}
            onPress={() => router.push('/settings/notifications')}
          />
        </>
      }
      items={notices.items}
      getItemKey={(notice) => notice.id}
      renderItem={renderNotice}
      itemGap="none"
      onEndReached={notices.loadMore}
      onRefresh={notices.refetch}
      placeholder={
        <QueryView query={notices} skeleton="rows">
          {() => (
            <EmptyState
              icon="notifications"
              title={t('notices.empty.title')}
              message={t('notices.empty.message')}
              action={{ label: t('notices.empty.action'), onPress: () => openPath('/events') }}
            />
          )}
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.md },
  lastOfDay: { marginBottom: SPACING.lg },
});
