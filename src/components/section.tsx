import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Button, type ButtonProps } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the end of the header, such as a count. */
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'requiresConnection' | 'aria-label'>;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {!!detail && <Text variant="caption">{detail}</Text>}
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </Row>
  );
}

export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Column>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs },
  title: { flex: 1 },
  action: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm, maxWidth: '55%' },
});
