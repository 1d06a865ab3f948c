import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { FederationCalendar } from '@/api/generated';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { SectionHeader } from '@/components/section';
import { VirtualList } from '@/components/virtual-list';
import type { VirtualListProps } from '@/components/virtual-list-props';
import { SPACING } from '@/constants/theme';
import { getQueryData, type QueryResult, QueryView } from '@/features/common/query-view';
import { useFormat } from '@/hooks/use-format';
import { AgendaCard } from './agenda-card';
import { includesDate } from './calendar-events';
import { SanctionSheet } from './sanction-sheet';

interface CalendarAgendaProps extends Pick<VirtualListProps<unknown>, 'refreshControl'> {
  query: QueryResult<FederationCalendar>;
  selectedDate: string | null;
  onClearDate: () => void;
  /** Scrolls above the agenda. */
  header?: ReactNode;
  columnStyle: StyleProp<ViewStyle>;
  bottomPadding: number;
}

/** A virtualized list of a month's events, narrowed to the selected day or to those that clash. */
export function CalendarAgenda({
  query,
  selectedDate,
  onClearDate,
  header,
  columnStyle,
  bottomPadding,
  refreshControl,
}: CalendarAgendaProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isClashFilterOn, setIsClashFilterOn] = useState(false);
  const [openEventId, setOpenEventId] = useState<string | null>(null);

  const events = getQueryData(query)?.items ?? [];
  const eventsInRange = events.filter((event) => selectedDate === null || includesDate(event, selectedDate));
  const clashingEvents = eventsInRange.filter((event) => event.clashes.length > 0);
  const showsOnlyClashes = isClashFilterOn && clashingEvents.length > 0;
  const openEvent = events.find(({ id }) => id === openEventId);

  const heading = (
    <>
      <SectionHeader
        title={
          selectedDate === null
            ? t('federations.calendar.eventCount', { count: events.length })
            : format.dateHeading(selectedDate, 'shortWeekdayDayMonth')
        }
        action={selectedDate === null ? undefined : { label: t('common.seeAll'), onPress: onClearDate }}
      />
      {clashingEvents.length > 0 && (
        <Row>
          <Chip
            role="checkbox"
            icon="warning"
            label={t('federations.calendar.clashFilter', { count: clashingEvents.length })}
            isSelected={showsOnlyClashes}
            onPress={() => setIsClashFilterOn(!showsOnlyClashes)}
          />
        </Row>
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="calendar"
      title={t('federations.calendar.emptyTitle')}
      message={t('federations.calendar.emptyMessage')}
    />
  );

  return (
    <>
      <VirtualList
        data={showsOnlyClashes ? clashingEvents : eventsInRange}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => (
          <View style={[columnStyle, styles.row]}>
            <AgendaCard event={item} onPress={() => setOpenEventId(item.id)} />
          </View>
        )}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <>
            {header}
            <Column style={[columnStyle, styles.heading]}>
              <QueryView query={query}>{({ items }) => (items.length > 0 ? heading : emptyState)}</QueryView>
            </Column>
          </>
        }
        ListFooterComponent={<View style={{ height: bottomPadding }} />}
      />
      {openEvent && <SanctionSheet event={openEvent} onClose={() => setOpenEventId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  row: { paddingBottom: SPACING.md },
});
