import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListEventDaysQuery } from '@/api/generated';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { toCalendarDate } from '@/lib/dates';
import type { EventFilters } from './catalogue-params';

const MAX_DOT_COUNT = 3;

/** Returns the dates of each Monday-first week that overlaps `month`. */
function listWeeks(month: string): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map((monday) =>
    Array.from({ length: 7 }, (_value, dayIndex) => toCalendarDate(addDays(monday, dayIndex))),
  );
}

interface DayCellProps {
  date: string;
  eventCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, eventCount, isToday, isSelected, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const hasEvents = eventCount > 0;
  const markColor = isSelected ? 'onPrimary' : 'primary';
  return (
    <Touchable role="checkbox" aria-checked={isSelected} aria-label={`${format.date(date, 'weekdayDayMonth')}, ${t('events.eventCount', { count: eventCount })}`} onPress={onPress} style={styles.cell}>
      <View style={[styles.day, hasEvents && { backgroundColor: colors.primaryContainer }, isSelected && { backgroundColor: colors.primary }, isToday && { borderColor: colors.textPrimary }]}>
        <Text variant={hasEvents || isSelected ? 'bodyStrong' : 'body'} color={hasEvents || isSelected ? markColor : 'textSecondary'} maxFontSizeMultiplier={1.3}>
          {format.date(date, 'day')}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(eventCount, MAX_DOT_COUNT) }, (_value, index) => <View key={index} style={[styles.dot, { backgroundColor: colors[markColor] }]} />)}
        </View>
      </View>
    </Touchable>
  );
}

interface MonthCalendarProps {
  /** `yyyy-MM` */
  month: string;
  selectedDay: string | undefined;
  filters: EventFilters;
  onChange: (selection: { month: string; day: string | undefined }) => void;
}

export function MonthCalendar({ month, selectedDay, filters, onChange }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = toCalendarDate(useNow());
  const eventDays = useListEventDaysQuery({ ...filters, month }).data?.items ?? [];
  const weeks = listWeeks(month);

  function moveMonth(monthOffset: number): void {
    onChange({ month: toCalendarDate(addMonths(parseISO(month), monthOffset)).slice(0, 7), day: undefined });
  }

  function renderDay(date: string): ReactNode {
    if (!date.startsWith(month)) return <View key={date} style={styles.cell} />;
    const eventCount = eventDays.find((eventDay) => eventDay.date === date)?.eventCount ?? 0;
    const isSelected = date === selectedDay;
    return <DayCell key={date} date={date} eventCount={eventCount} isToday={date === today} isSelected={isSelected} onPress={() => onChange({ month, day: isSelected ? undefined : date })} />;
  }

  return (
    <Card style={styles.card}>
      <Row>
        <IconButton icon="chevron-back" variant="flat" label={t('events.calendar.previousMonth')} onPress={() => moveMonth(-1)} />
        <Text variant="heading" align="center" aria-live="polite" style={styles.title}>{format.dateHeading(month, 'monthYear')}</Text>
        <IconButton icon="chevron-forward" variant="flat" label={t('events.calendar.nextMonth')} onPress={() => moveMonth(1)} />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="label" color="textSecondary" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
            {format.dateHeading(date, 'shortWeekday')}
          </Text>
        ))}
      </Row>
      <Column gap="none">{weeks.map((dates) => <Row key={dates[0]} gap="none">{dates.map(renderDay)}</Row>)}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: 6, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  title: { flex: 1 },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: { width: 40, minHeight: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm, borderWidth: 1.5, borderColor: 'transparent' },
  dots: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: RADII.full },
});
