import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent, and may shrink so that its text wraps. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, wrap, style, ...props }: FlexProps): ReactNode {
  const flexStyle = { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[flexStyle, fill && styles.fill, wrap && styles.wrap, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

/** Puts `aside` beside `children` on a wide screen, and below them on a phone. */
export function SplitLayout({ aside, children }: { aside: ReactNode; children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <Column gap={isWide ? 'xl' : 'lg'} style={isWide && styles.split}>
      <Column gap="lg" style={isWide && styles.main}>
        {children}
      </Column>
      <Column gap="lg" style={isWide && styles.aside}>
        {aside}
      </Column>
    </Column>
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  split: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 3, minWidth: 0 },
  aside: { flex: 2, minWidth: 0 },
  divider: { height: 1 },
});
