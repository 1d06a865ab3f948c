import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** The browser has no native animation driver, and warns when one is requested. */
const useNativeDriver = Platform.OS !== 'web';

const SPRING = { damping: 32, stiffness: 500, mass: 0.5, useNativeDriver };

let isMotionReduced = false;

function setMotionReduced(isReduced: boolean): void {
  isMotionReduced = isReduced;
}

/** Makes the animations of this module follow the system's reduced motion setting. Returns a function that unsubscribes. */
export function watchReducedMotion(): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);
  return () => subscription.remove();
}

/** Springs `value` to `toValue`, or sets it at once when motion is reduced. */
export function animateValue(value: Animated.Value, toValue: number): void {
  if (isMotionReduced) value.setValue(toValue);
  else Animated.spring(value, { ...SPRING, toValue }).start();
}

/** Repeatedly animates `value` from 0 to 1, unless motion is reduced. Returns a function that stops the loop. */
export function loopValue(value: Animated.Value, durationMs: number): () => void {
  const loop = Animated.loop(
    Animated.timing(value, { toValue: 1, duration: durationMs, isInteraction: false, useNativeDriver }),
  );
  if (!isMotionReduced) loop.start();
  return () => loop.stop();
}
