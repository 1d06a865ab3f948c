import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetEntryReviewQuery } from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { QueryScreen } from '@/features/common/query-view';
import { openWorkspaceTab, useWorkspaceFrame } from '@/features/event-editor/use-workspace-frame';
import { ReviewList } from './review-list';

export function EntriesAdminScreen({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetEntryReviewQuery({ id: eventId });
  const frameProps = { ...useWorkspaceFrame(eventId, 'entries'), onRefresh: query.refetch };
  return (
    <QueryScreen {...frameProps} query={query} skeleton="rows">
      {(review) =>
        review.participants.length > 0 ? (
          <ReviewList {...frameProps} eventId={eventId} review={review} />
        ) : (
          <Screen {...frameProps}>
            <EmptyState
              icon="ticket"
              title={t('entriesAdmin.empty.none.title')}
              message={t('entriesAdmin.empty.none.message')}
              action={{
                label: t('entriesAdmin.empty.none.action'),
                variant: 'secondary',
                onPress: () => openWorkspaceTab(eventId, 'overview'),
              }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
