import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type OwnMembership, useGetFederationCalendarQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { ScreenFrame } from '@/components/screen-frame';
import { SPACING } from '@/constants/theme';
import { MonthCard } from '@/features/common/month-card';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { useIsWide } from '@/hooks/use-is-wide';
import { useNow } from '@/hooks/use-now';
import { toCalendarDate } from '@/lib/dates';
import { CalendarAgenda } from './calendar-agenda';
import { includesDate } from './calendar-events';
import { DayCell } from './day-cell';
import { OfficerTab } from './officer-tab';

function FederationCalendar({ membership: { orgId, orgName } }: { membership: OwnMembership }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const today = toCalendarDate(useNow());
  const currentMonth = today.slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  // `data` would keep the previous month's events while the new month loads.
  const { currentData, error, refetch } = useGetFederationCalendarQuery({ id: orgId, month });

  useRefetchOnReturn(refetch);

  function showMonth(newMonth: string): void {
    setMonth(newMonth);
    setSelectedDate(null);
  }

  const monthCard = (
    <MonthCard
      month={month}
      onMonthChange={showMonth}
      renderDay={(date) => (
        <DayCell
          date={date}
          events={currentData?.items.filter((event) => includesDate(event, date)) ?? []}
          isToday={date === today}
          isSelected={date === selectedDate}
          onPress={() => setSelectedDate(date === selectedDate ? null : date)}
        />
      )}
    />
  );
  const agendaProps = {
    query: { data: currentData, error, refetch },
    selectedDate,
    onClearDate: () => setSelectedDate(null),
  };
  return (
    <ScreenFrame
      width="wide"
      eyebrow={orgName}
      title={t('navigation.destinations.calendar')}
      actions={
        month !== currentMonth && (
          <Button
            label={t('federations.calendar.today')}
            variant="tonal"
            size="small"
            onPress={() => showMonth(currentMonth)}
          />
        )
      }
      onRefresh={refetch}
    >
      {({ columnStyle, scrollingHeader, bottomPadding, refreshControl }) =>
        isWide ? (
          <>
            {scrollingHeader}
            <View style={[styles.panes, { maxWidth: columnStyle.maxWidth }]}>
              <View style={styles.monthPane}>
                <ScrollView
                  refreshControl={refreshControl}
                  contentContainerStyle={[styles.month, styles.monthColumn, { paddingBottom: bottomPadding }]}
                >
                  {monthCard}
                </ScrollView>
              </View>
              <View style={styles.agendaPane}>
                <CalendarAgenda {...agendaProps} columnStyle={styles.agendaColumn} bottomPadding={bottomPadding} />
              </View>
            </View>
          </>
        ) : (
          <CalendarAgenda
            {...agendaProps}
            columnStyle={columnStyle}
            bottomPadding={bottomPadding}
            refreshControl={refreshControl}
            header={
              <>
                {scrollingHeader}
                <View style={[columnStyle, styles.month]}>{monthCard}</View>
              </>
            }
          />
        )
      }
    </ScreenFrame>
  );
}

/** The Calendar tab. */
export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <OfficerTab title={t('navigation.destinations.calendar')}>
      {(membership) => <FederationCalendar membership={membership} />}
    </OfficerTab>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', width: '100%', alignSelf: 'center' },
  monthPane: { flex: 3, minWidth: 0 },
  agendaPane: { flex: 2, minWidth: 0 },
  month: { paddingVertical: SPACING.sm },
  // The margins are inside the panes, which would otherwise clip the cards' shadows.
  monthColumn: { paddingLeft: SPACING.xxxl, paddingRight: SPACING.md },
  agendaColumn: { paddingLeft: SPACING.md, paddingRight: SPACING.xxxl },
});
