import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { RADII, type Tone, TONES } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';

interface DateTileProps {
  date: string;
  /** Shows the days as a range when it differs from `date`. */
  endDate?: string;
  tone?: Tone;
}

/** The month and day of a calendar `date` on a tinted square. */
export function DateTile({ date, endDate = date, tone = 'primary' }: DateTileProps): ReactNode {
  const format = useFormat();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const day = format.date(date, 'day');
  const isRange = endDate !== date;
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="eyebrow" color={foreground} maxFontSizeMultiplier={1.2}>
        {format.date(date, 'shortMonth')}
      </Text>
      <Text
        variant={isRange ? 'heading' : 'title'}
        color={foreground}
        maxFontSizeMultiplier={1.2}
        style={isRange && styles.range}
      >
        {isRange ? `${day}–${format.date(endDate, 'day')}` : day}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 60,
    minHeight: 58,
    paddingHorizontal: 2,
    borderRadius: RADII.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  range: { fontSize: 18, lineHeight: 29 },
});
