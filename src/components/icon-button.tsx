import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useTheme } from '@/hooks/use-theme';
import type { ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled' | 'requiresConnection'> {
  icon: IconName;
  /** `raised` is the round header button; `flat` is for use inside a card or row. */
  variant?: 'raised' | 'flat';
  color?: ColorName;
  /** Draws the icon on a disc of this tone, in the tone's colour. */
  tone?: Tone;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  tone,
  badgeCount = 0,
  isDisabled = false,
  requiresConnection = false,
}: IconButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  const isOffline = useIsOffline();
  const isUnavailable = isDisabled || (requiresConnection && isOffline);
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isUnavailable}
      aria-label={label}
      style={[
        styles.button,
        variant === 'raised' && { backgroundColor: colors.surface, boxShadow: shadows.raised },
        isUnavailable && styles.disabled,
      ]}
    >
      {tone && <View style={[styles.disc, { backgroundColor: colors[TONES[tone].background] }]} />}
      <Icon name={icon} size={22} color={tone ? TONES[tone].foreground : color} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { position: 'absolute', inset: 3, borderRadius: RADII.full },
  disabled: { opacity: 0.45 },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    height: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
