import { isSanctioned } from '@domain/sanction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SanctionedEvent } from '@/api/generated';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING, TONES } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';
import { hasClashOn } from './calendar-events';

const MAX_DOT_COUNT = 3;
const MAX_TITLE_COUNT = 2;

interface DayCellProps {
  date: string;
  events: SanctionedEvent[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** One day of the federation's calendar. Only a day with `events` can be pressed. */
export function DayCell({ date, events, isToday, isSelected, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const isWide = useIsWide();
  const hasClash = events.some((event) => hasClashOn(event, date));
  const tone = TONES[hasClash ? 'warning' : events.some(isSanctioned) ? 'primary' : 'neutral'];
  const cellStyle = [styles.cell, isWide && styles.wideCell];

  const dayNumber = (
    <View style={[styles.dayNumber, isToday && { backgroundColor: colors.textPrimary }]}>
      <Text
        variant={events.length > 0 ? 'bodyStrong' : 'body'}
        color={isToday ? 'background' : 'textPrimary'}
        maxFontSizeMultiplier={1.2}
      >
        {format.date(date, 'day')}
      </Text>
    </View>
  );
  if (events.length === 0) {
    return (
      <View style={[cellStyle, isWide && { backgroundColor: colors.background }]}>
        <Row>{dayNumber}</Row>
      </View>
    );
  }

  const clashIcon = hasClash && <Icon name="warning" size={13} color="warning" />;
  const labelParts = [
    format.dateHeading(date, 'weekdayDayMonth'),
    t('federations.calendar.eventCount', { count: events.length }),
    hasClash && t('federations.calendar.clash'),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        cellStyle,
        { backgroundColor: colors[tone.background] },
        isSelected && { borderColor: colors.textPrimary },
      ]}
    >
      {isWide ? (
        <>
          <Row justify="space-between">
            {dayNumber}
            {clashIcon}
          </Row>
          {events.slice(0, MAX_TITLE_COUNT).map((event) => (
            <Text
              key={event.id}
              variant="label"
              color={tone.foreground}
              numberOfLines={events.length === 1 ? 4 : 2}
              style={!isSanctioned(event) && styles.struck}
            >
              {event.title}
            </Text>
          ))}
          {events.length > MAX_TITLE_COUNT && (
            <Text variant="label" color={tone.foreground}>
              +{events.length - MAX_TITLE_COUNT}
            </Text>
          )}
        </>
      ) : (
        <>
          {dayNumber}
          <Row style={styles.markers}>
            {clashIcon ||
              events
                .slice(0, MAX_DOT_COUNT)
                .map((event) => (
                  <View key={event.id} style={[styles.dot, { backgroundColor: colors[tone.foreground] }]} />
                ))}
          </Row>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    margin: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: RADII.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  wideCell: { minHeight: 104, margin: 2, alignItems: 'stretch', padding: SPACING.xs },
  dayNumber: {
    minWidth: 26,
    height: 26,
    marginTop: 1,

    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  markers: { height: 13, gap: 3 },
  dot: { width: 6, height: 6, borderRadius: RADII.full },
  struck: { textDecorationLine: 'line-through' },
});
