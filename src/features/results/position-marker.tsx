import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { RADII, THEMES } from '@/constants/theme';

/** Gold, silver and bronze. They are the same in both themes, so their text is always dark. */
const MEDAL_COLORS = ['#F5C54B', '#D3D7DE', '#E3A274'];

export const POSITION_MARKER_SIZE = 32;

/** A position in a list. With `isRanked`, the first three are medals. */
export function PositionMarker({ position, isRanked }: { position: number | null; isRanked: boolean }): ReactNode {
  const medalColor = isRanked && position !== null ? MEDAL_COLORS[position - 1] : undefined;
  return (
    <View style={[styles.marker, { backgroundColor: medalColor }]}>
      <Text
        variant="bodyStrong"
        color={isRanked ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
        style={!!medalColor && styles.medalText}
      >
        {position ?? '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: POSITION_MARKER_SIZE,
    height: POSITION_MARKER_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  medalText: { color: THEMES.light.colors.textPrimary },
});
