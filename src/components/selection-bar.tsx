import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { Row } from './layout';
import { Text } from './text';

/** The dark capsule that holds the actions for selected rows. Pass small `primary` or `tonal` buttons. */
export function SelectionBar({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <Row wrap justify="flex-end" style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
      <Text variant="bodyStrong" color="onInverseSurface" aria-live="polite" style={styles.label}>
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.lg + SPACING.xs, padding: 6 },
  label: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: SPACING.xs },
});
