import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useObservableValue } from '@/lib/observable-value';
import { currentToast } from '@/lib/toast';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

const ICONS = { success: 'checkmark-circle', danger: 'alert-circle', info: 'notifications' } as const;

/** Sits at the top of the window, where neither the keyboard nor a screen's main action is. */
export function ToastView(): ReactNode {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useObservableValue(currentToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => currentToast.set(null), toast.action || toast.tone === 'danger' ? 7000 : 3000);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;
  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <View
        role="alert"
        style={[
          styles.toast,
          !action && styles.passive,
          { backgroundColor: colors.textPrimary, boxShadow: shadows.floating },
        ]}
      >
        <Icon name={ICONS[tone]} color={`${tone}Container`} />
        <Text color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="tonal"
            size="small"
            onPress={() => {
              currentToast.set(null);
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: 520,
    minHeight: 52,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingRight: SPACING.sm },
});
