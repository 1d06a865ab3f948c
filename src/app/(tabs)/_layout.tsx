import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBarHeightContext } from '@/components/screen-frame';
import { TabBar, useTabBarHeight } from '@/features/navigation/tab-bar';
import { TabScene } from '@/features/navigation/tab-scene';
import { useIsWide } from '@/hooks/use-is-wide';

/** A browser's Back button revisits every page. Android's visits each tab once. */
const BACK_BEHAVIOR = process.env.EXPO_OS === 'web' ? 'fullHistory' : 'history';

export default function TabsLayout(): ReactNode {
  const isWide = useIsWide();
  const tabBarHeight = useTabBarHeight();
  return (
    <TabBarHeightContext value={isWide ? 0 : tabBarHeight}>
      <Tabs
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        backBehavior={BACK_BEHAVIOR}
        screenOptions={{ headerShown: false }}
        tabBar={() => !isWide && <TabBar />}
      />
    </TabBarHeightContext>
  );
}
