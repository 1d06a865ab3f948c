import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListEventsApiArg } from '@/api/generated';
import { CardGrid } from '@/components/card-grid';
import { ListScreen } from '@/components/list-screen';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { SectionHeader } from '@/components/section';
import { QueryView } from '@/features/common/query-view';
import { useEndlessList } from '@/features/common/use-endless-list';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { EventCard } from './event-card';
import { createEventRows, type EventRow, groupEventsByMonth } from './event-rows';

interface EventListScreenProps extends ScreenFrameProps {
  queryArguments: ListEventsApiArg;
  isGroupedByMonth?: boolean;
  listHeader: ReactNode;
  emptyState: ReactNode;
  /** Shown below the list once every page has loaded. */
  listEnd?: ReactNode;
  /** Takes the position of the second column of events. Pass it only on a wide screen. */
  aside?: ReactNode;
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
  const isWide = useIsWide();
  const columnCount = isWide && !screenProps.aside ? 2 : 1;

  function renderRow(row: EventRow): ReactNode {
    if (row.type === 'events') {
      const cards = row.events.map((event, index) => <EventCard key={index} event={event} />);
      return columnCount === 1 ? cards : <CardGrid>{cards}</CardGrid>;
    }
    const detail = row.eventCount === undefined ? undefined : t('events.eventCount', { count: row.eventCount });
    return <SectionHeader title={format.dateHeading(row.month, 'monthYear')} detail={detail} />;
  }

  return (
    <ListScreen
      {...screenProps}
      width="wide"
      itemGap={isWide ? 'lg' : 'md'}
      items={
        isGroupedByMonth
          ? groupEventsByMonth(list.items, monthCounts, columnCount)
          : createEventRows(list.items, columnCount)
      }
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
