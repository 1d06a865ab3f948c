import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { RADII, type Tone, TONES } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';

/** The month and day of a calendar `date` on a tinted square. */
export function DateTile({ date, tone = 'primary' }: { date: string; tone?: Tone }): ReactNode {
  const format = useFormat();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="eyebrow" color={foreground} maxFontSizeMultiplier={1.2}>{format.date(date, 'shortMonth')}</Text>
      <Text variant="title" color={foreground} maxFontSizeMultiplier={1.2}>{format.date(date, 'day')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 58, minHeight: 58, borderRadius: RADII.md, alignItems: 'center', justifyContent: 'center' },
});
