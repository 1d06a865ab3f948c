import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text, type TextProps } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { type ColorName, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const COMPACT_WINDOW_HEIGHT = 760;

/** Ringside controls are taller than the app's other touch targets. */
export const PAD_TOUCH_SIZE = 56;

/** On a short phone the pad has less spacing and smaller figures, so that it fits without scrolling. */
export function usePadMetrics(): { isCompact: boolean; gap: number } {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return { isCompact, gap: isCompact ? SPACING.xs : SPACING.sm };
}

/** The pad's height is fixed, so its text follows the system font scale only up to 1.2, and not at all when compact. */
export function PadText(props: TextProps): ReactNode {
  const { isCompact } = usePadMetrics();
  return <Text maxFontSizeMultiplier={isCompact ? 1 : 1.2} {...props} />;
}

interface PadButtonProps extends TouchableProps {
  background?: ColorName;
  border?: ColorName;
}

export function PadButton({ background = 'surface', border = 'border', style, ...props }: PadButtonProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  return <Touchable {...props} style={[styles.button, colorStyle, props.disabled && styles.disabled, style]} />;
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.md,
    borderWidth: 1.5,
  },
  disabled: { opacity: 0.45 },
});
