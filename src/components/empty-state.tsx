import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { Column } from './layout';
import { SittingMascot } from './mascot';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** A picture, a sentence and the next action: for an empty list, a failure or a refusal. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <SittingMascot icon={icon} />
      <Column gap="xs">
        <Text variant="heading" role="heading" aria-level={2} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: 380, paddingVertical: SPACING.xxl },
});
