import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { useUnreadNoticeCount } from '@/features/notices/use-unread-notice-count';
import { useProfile } from '@/hooks/use-profile';
import { useTheme } from '@/hooks/use-theme';
import { DestinationTab } from './destination-tab';
import { type DestinationName, useActiveDestination, useRoleTabs } from './destinations';
import { SidebarRoleSwitcher } from './role-switcher';

export function Sidebar(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabs = useRoleTabs();
  const activeDestination = useActiveDestination();
  const unreadNoticeCount = useUnreadNoticeCount();
  const destinations: DestinationName[] = useProfile()
    ? [...tabs.filter((name) => name !== 'settings'), 'rankings', 'notices', 'settings']
    : tabs;

  return (
    <Column
      role="navigation"
      style={[
        styles.sidebar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingTop: insets.top + SPACING.xxl },
      ]}
    >
      <Text variant="largeTitle" color="primary" style={styles.logo}>
        Salto
      </Text>
      <SidebarRoleSwitcher />
      <Column gap="xs" role="tablist">
        {destinations.map((name) => (
          <DestinationTab
            key={name}
            name={name}
            isActive={name === activeDestination}
            container="sidebar"
            badgeCount={name === 'notices' ? unreadNoticeCount : 0}
          />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 248, paddingHorizontal: SPACING.lg, borderRightWidth: 1 },
  logo: { paddingHorizontal: 14 },
});
