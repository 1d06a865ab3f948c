import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { SPACING } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';

/** Lays cards out in two columns on a wide screen, and in one on a phone. */
export function CardGrid({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  if (!isWide) return <Column gap="lg">{children}</Column>;
  return (
    <View style={styles.grid}>
      {Children.map(children, (card) => (
        <View style={styles.cell}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.sm },
  cell: { width: '50%', padding: SPACING.sm },
});
