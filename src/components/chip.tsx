import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
  'aria-label': accessibleLabel,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'background' : 'textSecondary';
  return (
    <Touchable
      onPress={() => onPress()}
      role={role}
      aria-label={accessibleLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.textPrimary : colors.surface,
            borderColor: isSelected ? colors.textPrimary : colors.border,
          },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={isSelected ? foreground : 'primary'} />}
        <Text variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls horizontally to the screen's edges. It wraps on a wide screen, where a mouse cannot swipe. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  if (useIsWide()) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', flexShrink: 0 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  label: { fontSize: 14, flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.xl },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});
