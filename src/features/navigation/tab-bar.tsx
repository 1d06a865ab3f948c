import { BlurView } from 'expo-blur';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { animateValue } from '@/lib/animation';
import { DestinationTab } from './destination-tab';
import { type DestinationName, useActiveDestination, useRoleTabs } from './destinations';

const BAR_HEIGHT = 64;

/** Returns the distance from the bottom of the window to the top of the tab bar. */
export function useTabBarHeight(): number {
  return BAR_HEIGHT + Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

function TabHighlight({ x, width }: LayoutRectangle): ReactNode {
  const { colors } = useTheme();
  const [translateX] = useState(() => new Animated.Value(x));
  useEffect(() => animateValue(translateX, x), [translateX, x]);
  return (
    <Animated.View
      style={[styles.highlight, { width, backgroundColor: colors.primaryContainer, transform: [{ translateX }] }]}
    />
  );
}

export function TabBar(): ReactNode {
  const { colors, scheme, shadows } = useTheme();
  const tabs = useRoleTabs();
  const activeDestination = useActiveDestination();
  const bottom = useTabBarHeight() - BAR_HEIGHT;
  const [tabLayouts, setTabLayouts] = useState<Partial<Record<DestinationName, LayoutRectangle>>>({});
  const activeTab = tabs.find((name) => name === activeDestination);
  const activeLayout = activeTab && tabLayouts[activeTab];

  function storeTabLayout(name: DestinationName, layout: LayoutRectangle): void {
    // A hidden tab bar measures 0 in the browser.
    if (layout.width > 0) setTabLayouts((layouts) => ({ ...layouts, [name]: layout }));
  }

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
          {activeLayout && <TabHighlight {...activeLayout} />}
          {tabs.map((name) => (
            <View
              key={name}
              onLayout={({ nativeEvent }) => storeTabLayout(name, nativeEvent.layout)}
              style={styles.tab}
            >
              <DestinationTab name={name} isActive={name === activeDestination} container="tabBar" />
            </View>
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
  // Tabs share the width left over by their labels: "Inscripciones" exceeds a fifth of a small phone's bar.
  tab: { flexGrow: 1 },
  highlight: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADII.full },
});
