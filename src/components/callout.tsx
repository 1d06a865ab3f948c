import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

interface CalloutProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'requiresConnection'>;
}

export function Callout({ tone = 'info', icon, title, message, action }: CalloutProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <Row
      align="flex-start"
      role={isAlert ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} color={foreground} />
      <Column fill gap="none" align="flex-start">
        {!!title && (
          <Text variant="bodyStrong" color={foreground} style={styles.text}>
            {title}
          </Text>
        )}
        <Text color={foreground} style={styles.text}>
          {message}
        </Text>
        {action && (
          <Button
            {...action}
            variant="text"
            size="small"
            style={[styles.action, { backgroundColor: colors.surface }]}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: RADII.md, padding: SPACING.md },
  text: { fontSize: 14, lineHeight: 20 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg, maxWidth: '100%' },
});
