import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="captionStrong" color="textSecondary" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs } });
