import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetManagedEventQuery } from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import { getQueryData, QueryView } from '@/features/common/query-view';
import { getRunnableTrials } from '@/features/event-editor/next-step';
import { RingSegment, toRingRows } from '@/features/event-editor/ring-rows';
import { openWorkspaceTab, useWorkspaceFrame } from '@/features/event-editor/use-workspace-frame';
import { useIsWide } from '@/hooks/use-is-wide';
import { PrintStartListsButton } from './print-start-lists-button';
import { StartListRow, StartListTableHeader } from './start-list-row';
import { StartListsSummary } from './start-lists-summary';

export function StartListsScreen({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const frame = useWorkspaceFrame(eventId, 'start-lists');
  const query = useGetManagedEventQuery({ id: eventId });
  const event = getQueryData(query);
  const trials = event ? getRunnableTrials(event) : [];
  const printableTrials = trials.filter((trial) => trial.startListVersion > 0);
  const summary = event && trials.length > 0 && <StartListsSummary event={event} />;

  return (
    <ListScreen
      {...frame}
      actions={event && printableTrials.length > 0 && <PrintStartListsButton event={event} trials={printableTrials} />}
      onRefresh={query.refetch}
      listHeader={!isWide && summary}
      aside={isWide && summary}
      items={toRingRows(trials)}
      getItemKey={(row) => row.trial.id}
      itemGap="none"
      renderItem={(row) => (
        <RingSegment row={row} tableHeader={isWide && <StartListTableHeader />}>
          <StartListRow trial={row.trial} />
        </RingSegment>
      )}
      placeholder={
        <QueryView query={query} skeleton="rows">
          {() => (
            <EmptyState
              icon="list"
              title={t('startLists.emptyTitle')}
              message={t('startLists.emptyMessage')}
              action={{
                label: t('startLists.openEntries'),
                variant: 'secondary',
                onPress: () => openWorkspaceTab(eventId, 'entries'),
              }}
            />
          )}
        </QueryView>
      }
    />
  );
}
