import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useTheme } from '@/hooks/use-theme';

interface ActionRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'onPress'> {
  isRunning?: boolean;
  requiresConnection?: boolean;
}

/** A row that acts in place, so it has a progress indicator instead of a chevron. */
export function ActionRow({ isRunning = false, requiresConnection = false, ...rowProps }: ActionRowProps): ReactNode {
  const { colors } = useTheme();
  const isUnavailable = useIsOffline() && requiresConnection;
  return (
    <ListRow
      {...rowProps}
      color={isUnavailable ? 'textSecondary' : undefined}
      disabled={isUnavailable || isRunning}
      trailing={<View>{isRunning && <ActivityIndicator color={colors.primary} aria-hidden />}</View>}
    />
  );
}
