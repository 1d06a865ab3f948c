import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function BibTile({ bib, isProminent = false }: { bib: number | null; isProminent?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isProminent && styles.prominent,
        { backgroundColor: isProminent ? colors.textPrimary : colors.surfaceMuted },
      ]}
    >
      <Text
        variant={isProminent ? 'largeTitle' : 'headline'}
        color={isProminent ? 'background' : 'textPrimary'}
        maxFontSizeMultiplier={isProminent ? 1 : 1.2}
      >
        {bib ?? '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 40,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  prominent: { minWidth: 60, minHeight: 46 },
});
