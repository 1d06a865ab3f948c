import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { type DestinationName, DESTINATIONS } from './destinations';
import { useOpenPath } from './use-open-path';

interface DestinationTabProps {
  name: DestinationName;
  isActive: boolean;
  container: 'sidebar' | 'tabBar';
  badgeCount?: number;
}

export function DestinationTab({ name, isActive, container, badgeCount = 0 }: DestinationTabProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openPath = useOpenPath();
  const { href, icon } = DESTINATIONS[name];
  const isInSidebar = container === 'sidebar';
  const color = isActive ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={() => openPath(href)}
      // The tab bar draws its own sliding highlight.
      style={[styles[container], isInSidebar && isActive && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={isInSidebar ? undefined : 22} color={color} />
      <Text color={color} {...LABEL_PROPS[container]}>
        {t(`navigation.destinations.${name}`)}
      </Text>
      {badgeCount > 0 && <Badge tone="primary" label={String(badgeCount)} />}
    </Touchable>
  );
}

const LABEL_PROPS = {
  sidebar: { variant: 'bodyStrong' },
  tabBar: { variant: 'label', maxFontSizeMultiplier: 1, style: { letterSpacing: -0.3 } },
} as const;

const styles = StyleSheet.create({
  sidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
  },
  tabBar: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
