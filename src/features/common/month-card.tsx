import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { toCalendarDate } from '@/lib/dates';

/** Returns the dates of each Monday-first week that overlaps `month`. */
function listWeeks(month: string): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map((monday) =>
    Array.from({ length: 7 }, (_value, dayIndex) => toCalendarDate(addDays(monday, dayIndex))),
  );
}

interface MonthCardProps {
  /** `yyyy-MM` */
  month: string;
  onMonthChange: (month: string) => void;
  /** Renders the cell of one calendar date of `month`. */
  renderDay: (date: string) => ReactNode;
}

/** A month's grid of days, with buttons for the previous and the next month. */
export function MonthCard({ month, onMonthChange, renderDay }: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const weeks = listWeeks(month);

  function moveMonth(monthOffset: number): void {
    onMonthChange(toCalendarDate(addMonths(parseISO(month), monthOffset)).slice(0, 7));
  }

  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-back"
          variant="flat"
          label={t('events.calendar.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <Text variant="heading" align="center" aria-live="polite" style={styles.fill}>
          {format.dateHeading(month, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="flat"
          label={t('events.calendar.nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="label"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {format.dateHeading(date, 'shortWeekday')}
          </Text>
        ))}
      </Row>
      <Column gap="none">
        {weeks.map((dates) => (
          <Row key={dates[0]} gap="none" align="stretch">
            {dates.map((date) => (
              <View key={date} style={styles.fill}>
                {date.startsWith(month) && renderDay(date)}
              </View>
            ))}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: 6, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  fill: { flex: 1, minWidth: 0 },
});
