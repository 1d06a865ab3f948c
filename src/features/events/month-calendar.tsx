import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListEventDaysQuery } from '@/api/generated';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { MonthCard } from '@/features/common/month-card';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { toCalendarDate } from '@/lib/dates';
import type { EventFilters } from './catalogue-params';

const MAX_DOT_COUNT = 3;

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
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${format.date(date, 'weekdayDayMonth')}, ${t('events.eventCount', { count: eventCount })}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          hasEvents && { backgroundColor: colors.primaryContainer },
          isSelected && { backgroundColor: colors.primary },
          isToday && { borderColor: colors.textPrimary },
        ]}
      >
        <Text
          variant={hasEvents || isSelected ? 'bodyStrong' : 'body'}
          color={hasEvents || isSelected ? markColor : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {format.date(date, 'day')}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(eventCount, MAX_DOT_COUNT) }, (_value, index) => (
            <View key={index} style={[styles.dot, { backgroundColor: colors[markColor] }]} />
          ))}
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
  const today = toCalendarDate(useNow());
  const eventDays = useListEventDaysQuery({ ...filters, month }).data?.items ?? [];

  function renderDay(date: string): ReactNode {
    const eventCount = eventDays.find((eventDay) => eventDay.date === date)?.eventCount ?? 0;
    const isSelected = date === selectedDay;
    return (
      <DayCell
        date={date}
        eventCount={eventCount}
        isToday={date === today}
        isSelected={isSelected}
        onPress={() => onChange({ month, day: isSelected ? undefined : date })}
      />
    );
  }

  return (
    <MonthCard
      month={month}
      onMonthChange={(nextMonth) => onChange({ month: nextMonth, day: undefined })}
      renderDay={renderDay}
    />
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: '94%',
    maxWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  dots: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: RADII.full },
});
