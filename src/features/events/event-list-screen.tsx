import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListEventsApiArg } from '@/api/generated';
import { ListScreen } from '@/components/list-screen';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { SectionHeader } from '@/components/section';
import { QueryView } from '@/features/common/query-view';
import { useEndlessList } from '@/features/common/use-endless-list';
import { useFormat } from '@/hooks/use-format';
import { EventCard } from './event-card';
import { createEventRow, type EventRow, groupEventsByMonth } from './event-rows';

interface EventListScreenProps extends ScreenFrameProps {
  queryArguments: ListEventsApiArg;
  isGroupedByMonth?: boolean;
  listHeader: ReactNode;
  emptyState: ReactNode;
  /** Shown below the list once every page has loaded. */
  listEnd?: ReactNode;
}

/** An endless list of the events that match `queryArguments`. */
export function EventListScreen({
  queryArguments,
  isGroupedByMonth = true,
  emptyState,
  listEnd,
  ...screenProps
}: EventListScreenProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useEndlessList('listEvents', queryArguments);
  const monthCounts = list.pages.flatMap((page) => page.monthCounts);

  function renderRow(row: EventRow): ReactNode {
    if (row.type === 'event') return <EventCard event={row.event} />;
    const detail = row.eventCount === undefined ? undefined : t('events.eventCount', { count: row.eventCount });
    return <SectionHeader title={format.dateHeading(row.month, 'monthYear')} detail={detail} />;
  }

  return (
    <ListScreen
      {...screenProps}
      items={isGroupedByMonth ? groupEventsByMonth(list.items, monthCounts) : list.items.map(createEventRow)}
      getItemKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onEndReached={list.loadMore}
      onRefresh={list.refetch}
      placeholder={<QueryView query={list}>{() => emptyState}</QueryView>}
      listFooter={list.pages.at(-1)?.nextCursor === null && listEnd}
    />
  );
}
