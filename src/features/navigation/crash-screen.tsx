import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { SPACING } from '@/constants/theme';
import { ThemeContext, useSystemTheme } from '@/hooks/use-theme';

/** Replaces the whole app after a render error, so it depends on neither the navigator nor the shell. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const theme = useSystemTheme();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeContext value={theme}>
      <Column fill justify="center" style={{ backgroundColor: theme.colors.background, padding: SPACING.xl }}>
        <EmptyState
          icon="bandage"
          title={t('navigation.crash.title')}
          message={t('navigation.crash.message')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
        />
      </Column>
    </ThemeContext>
  );
}
