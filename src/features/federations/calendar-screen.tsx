import { addMonths } from 'date-fns/addMonths';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type OwnMembership, useGetFederationCalendarQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Row, SplitLayout } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { QueryView } from '@/features/common/query-view';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { toCalendarDate } from '@/lib/dates';
import { CalendarAgenda } from './calendar-agenda';
import { toMonthKey } from './calendar-days';
import { MonthGrid } from './month-grid';
import { OfficerTab } from './officer-tab';

function FederationCalendar({ membership: { orgId, orgName } }: { membership: OwnMembership }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [month, setMonth] = useState(now);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  // `data` would keep the previous month's events while the new month loads.
  const { currentData, error, refetch } = useGetFederationCalendarQuery({ id: orgId, month: toMonthKey(month) });

  function showMonth(newMonth: Date): void {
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
        toMonthKey(month) !== toMonthKey(now) && (
          <Button label={t('federations.calendar.today')} variant="tonal" size="small" onPress={() => showMonth(now)} />
        )
      }
      onRefresh={refetch}
    >
      <SplitLayout aside={agenda}>
        <Card style={styles.calendar}>
          <Row justify="space-between">
            <IconButton
              icon="chevron-back"
              variant="flat"
              label={t('federations.calendar.previousMonth')}
              onPress={() => showMonth(addMonths(month, -1))}
            />
            <Text variant="heading" role="heading" aria-level={2} aria-live="polite">
              {format.dateHeading(month, 'monthYear')}
            </Text>
            <IconButton
              icon="chevron-forward"
              variant="flat"
              label={t('federations.calendar.nextMonth')}
              onPress={() => showMonth(addMonths(month, 1))}
            />
          </Row>
          <MonthGrid
            month={month}
            today={toCalendarDate(now)}
            events={currentData?.items ?? []}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
        </Card>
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

const styles = StyleSheet.create({ calendar: { gap: SPACING.xs, padding: SPACING.sm } });
