import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { useTheme } from '@/hooks/use-theme';
import {
  type DestinationName,
  getDestinationColor,
  getDestinationIcon,
  useActiveDestination,
  useOpenDestination,
  useRoleTabs,
} from './destinations';
import { SidebarRoleSwitcher } from './role-switcher';

export function Sidebar(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabs = useRoleTabs();
  const activeDestination = useActiveDestination();
  const openDestination = useOpenDestination();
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
        {destinations.map((name) => {
          const isActive = name === activeDestination;
          const color = getDestinationColor(isActive);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => openDestination(name)}
              style={[styles.link, isActive && { backgroundColor: colors.primaryContainer }]}
            >
              <Icon name={getDestinationIcon(name, isActive)} color={color} />
              <Text variant="bodyStrong" color={color}>
                {t(`navigation.destinations.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 248, paddingHorizontal: SPACING.lg, borderRightWidth: 1 },
  logo: { paddingHorizontal: 14 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
  },
});
