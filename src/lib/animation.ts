import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** The browser has no native animation driver, and warns when one is requested. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

const SPRING = { damping: 32, stiffness: 500, mass: 0.5, useNativeDriver: HAS_NATIVE_DRIVER };

/** Springs `value` to `toValue`, or sets it at once when the system asks for reduced motion. */
export async function animateValue(value: Animated.Value, toValue: number): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) value.setValue(toValue);
  else Animated.spring(value, { ...SPRING, toValue }).start();
}
