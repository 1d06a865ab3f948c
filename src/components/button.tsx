import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', border: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  text: { foreground: 'primary' },
  quiet: { foreground: 'textSecondary' },
} satisfies Record<string, VariantColors>;

interface VariantColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. Set it on every write except judging. */
  requiresConnection?: boolean;
  /** Replaces `label` for screen readers, such as "Accept Faísca" for "Accept". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  requiresConnection = false,
  'aria-label': accessibleLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isUnavailable = isDisabled || (requiresConnection && isOffline);
  const { foreground, background, border }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      // A loading button stays enabled, because a disabled one would lose the keyboard focus.
      onPress={() => !isLoading && onPress()}
      disabled={isUnavailable}
      aria-label={accessibleLabel ?? label}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        !background && !border && styles.borderless,
        isUnavailable && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={size === 'small' ? 18 : 20} color={foreground} />
      )}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={[styles.label, size === 'regular' && styles.regularLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.full,
    paddingVertical: SPACING.xs,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.xxl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  borderless: { paddingHorizontal: SPACING.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 16 },
});
