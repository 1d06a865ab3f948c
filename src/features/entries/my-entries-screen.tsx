import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EnteredEvent, OwnEventEntries, OwnParticipant } from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import { SegmentedControl } from '@/components/segmented-control';
import { QueryView } from '@/features/common/query-view';
import { useEndlessList } from '@/features/common/use-endless-list';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { EventEntriesCard } from './event-entries-card';
import { OWN_ENTRIES_PAGE_SIZE } from './own-entries-page-size';
import type { ParticipantAction } from './participant-entries';
import { ParticipantSheet } from './participant-sheet';
import { WithdrawalSheet } from './withdrawal-sheet';

const PERIODS = ['upcoming', 'past'] as const;

interface OpenSheet {
  action: ParticipantAction;
  event: EnteredEvent;
  participant: OwnParticipant;
}

export function MyEntriesScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const list = useEndlessList('listOwnEntries', { period, limit: OWN_ENTRIES_PAGE_SIZE });
  useRefetchOnReturn(list.refetch);

  return (
    <>
      <ListScreen<OwnEventEntries>
        eyebrow={t('entries.list.eyebrow')}
        title={t('entries.list.title')}
        toolbar={
          <SegmentedControl
            options={PERIODS.map((value) => ({ value, label: t(`entries.list.${value}.tab`) }))}
            value={period}
            onChange={setPeriod}
          />
        }
        items={list.isStale ? [] : list.items}
        itemGap="lg"
        getItemKey={(item) => item.event.id}
        renderItem={(item) => (
          <EventEntriesCard
            item={item}
            onAction={(action, participant) => setOpenSheet({ action, event: item.event, participant })}
          />
        )}
        onEndReached={list.loadMore}
        onRefresh={list.refetch}
        placeholder={
          <QueryView query={list.isStale ? { ...list, data: undefined } : list}>
            {() => (
              <EmptyState
                icon="ticket"
                title={t(`entries.list.${period}.emptyTitle`)}
                message={t(`entries.list.${period}.emptyMessage`)}
                action={{
                  label: t('entries.list.findEvent'),
                  icon: 'search',
                  onPress: () => router.navigate('/events'),
                }}
              />
            )}
          </QueryView>
        }
      />
      {openSheet?.action === 'edit' && (
        <ParticipantSheet
          event={openSheet.event}
          participant={openSheet.participant}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet?.action === 'withdraw' && (
        <WithdrawalSheet
          event={openSheet.event}
          participant={openSheet.participant}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
