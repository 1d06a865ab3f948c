import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBarHeightContext } from '@/components/screen-frame';
import { TabBar, useTabBarHeight } from '@/features/navigation/tab-bar';
import { useIsWide } from '@/hooks/use-is-wide';

export default function TabsLayout(): ReactNode {
  const isWide = useIsWide();
  const tabBarHeight = useTabBarHeight();
  return (
    <TabBarHeightContext value={isWide ? 0 : tabBarHeight}>
      <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={() => !isWide && <TabBar />} />
    </TabBarHeightContext>
  );
}
