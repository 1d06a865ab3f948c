import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider, usePathname } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetProfileQuery } from '@/api/generated';
import { OverlayHost } from '@/components/overlay-host';
import { FONT_SOURCES } from '@/constants/font-sources';
import { THEMES } from '@/constants/theme';
import { useSessionExpiry } from '@/features/auth/use-session-expiry';
import { useConnectionMonitor } from '@/hooks/use-connection-monitor';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePreferenceUpload } from '@/hooks/use-preferences';
import { ThemeContext, useSystemTheme } from '@/hooks/use-theme';
import { watchReducedMotion } from '@/lib/animation';
import { useAppSelector } from '@/store/hooks';
import { Sidebar } from './sidebar';

/** Runs the app-wide effects, and surrounds the navigator with the theme, the sidebar and the overlays. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { isRestored, token } = useAppSelector((state) => state.session);
  const themePreference = useAppSelector((state) => state.preferences.theme);
  const systemTheme = useSystemTheme();
  const pathname = usePathname();
  const isWide = useIsWide();
  useGetProfileQuery(undefined, { skip: token === null });
  useConnectionMonitor();
  usePreferenceUpload();
  useSessionExpiry();
  useEffect(() => watchReducedMotion(), []);

  const isSignIn = pathname === '/sign-in';
  const theme = themePreference === 'system' || isSignIn ? systemTheme : THEMES[themePreference];
  const { background } = theme.colors;
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isReady) return;
    void SystemUI.setBackgroundColorAsync(background);
    SplashScreen.hide();
  }, [background, isReady]);

  if (!isReady) return null;
  const navigationTheme = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}>
        <View style={styles.shell}>
          <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
          {isWide && !isSignIn && pathname !== '/profile-setup' && <Sidebar />}
          <View role="main" style={styles.main}>
            {children}
          </View>
          <OverlayHost />
        </View>
      </ThemeProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, flexDirection: 'row' }, main: { flex: 1 } });
