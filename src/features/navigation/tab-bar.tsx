import { BlurView } from 'expo-blur';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { animateValue } from '@/lib/animation';
import { DestinationTab } from './destination-tab';
import { useActiveDestination, useRoleTabs } from './destinations';

const BAR_HEIGHT = 64;

/** Returns the distance from the bottom of the window to the top of the tab bar. */
export function useTabBarHeight(): number {
  return BAR_HEIGHT + Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

function TabHighlight({ index, tabCount }: { index: number; tabCount: number }): ReactNode {
  const { colors } = useTheme();
  const [animatedIndex] = useState(() => new Animated.Value(index));
  const [width, setWidth] = useState(0);
  useEffect(() => animateValue(animatedIndex, index), [animatedIndex, index]);
  return (
    <Animated.View
      // A hidden tab bar measures 0 in the browser.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      style={[
        styles.highlight,
        {
          width: `${100 / tabCount}%`,
          backgroundColor: width > 0 ? colors.primaryContainer : 'transparent',
          transform: [{ translateX: Animated.multiply(animatedIndex, width) }],
        },
      ]}
    />
  );
}

export function TabBar(): ReactNode {
  const { colors, scheme, shadows } = useTheme();
  const tabs = useRoleTabs();
  const activeDestination = useActiveDestination();
  const bottom = useTabBarHeight() - BAR_HEIGHT;

  const activeIndex = tabs.findIndex((name) => name === activeDestination);

  return (
    <View style={[styles.container, { bottom }]}>
      <View style={[styles.bar, { boxShadow: shadows.floating }]}>
        <BlurView intensity={40} tint={scheme} style={styles.background} />
        <View
          style={[
            styles.background,
            styles.border,
            { backgroundColor: colors.translucentSurface, borderColor: colors.border },
          ]}
        />
        <View role="tablist" style={styles.tabs}>
          {activeIndex >= 0 && <TabHighlight index={activeIndex} tabCount={tabs.length} />}
          {tabs.map((name) => (
            <DestinationTab key={name} name={name} isActive={name === activeDestination} container="tabBar" />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { width: '100%', maxWidth: 480, height: BAR_HEIGHT, padding: 5, borderRadius: RADII.full },
  background: { position: 'absolute', inset: 0, borderRadius: RADII.full, overflow: 'hidden' },
  border: { borderWidth: 1 },
  tabs: { flex: 1, flexDirection: 'row' },
  highlight: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADII.full },
});
