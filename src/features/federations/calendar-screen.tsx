import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type OwnMembership, useGetFederationCalendarQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { SplitLayout } from '@/components/layout';
import { Screen } from '@/components/screen';
import { MonthCard } from '@/features/common/month-card';
import { QueryView } from '@/features/common/query-view';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { useNow } from '@/hooks/use-now';
import { toCalendarDate } from '@/lib/dates';
import { CalendarAgenda } from './calendar-agenda';
import { includesDate } from './calendar-events';
import { DayCell } from './day-cell';
import { OfficerTab } from './officer-tab';

function FederationCalendar({ membership: { orgId, orgName } }: { membership: OwnMembership }): ReactNode {
  const { t } = useTranslation();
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

  const agenda = (
    <QueryView query={{ data: currentData, error, refetch }}>
      {({ items }) => (
        <CalendarAgenda events={items} selectedDate={selectedDate} onClearDate={() => setSelectedDate(null)} />
      )}
    </QueryView>
  );
  return (
    <Screen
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
      <SplitLayout aside={agenda}>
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
      </SplitLayout>
    </Screen>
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
