import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from '@/app-providers';
import type { AppDependencies } from '@/lib/dependencies';
import { preloadFonts } from '@/lib/preload-fonts';
import { createAppStore } from '@/store/create-store';

void SplashScreen.preventAutoHideAsync();

export function registerApp(dependencies: AppDependencies): void {
  preloadFonts();
  const store = createAppStore(dependencies.apiUrl);

  function AppRoot(): ReactNode {
    return (
      <AppProviders dependencies={dependencies} store={store}>
        <Head.Provider>
          <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />
        </Head.Provider>
      </AppProviders>
    );
  }
  registerRootComponent(AppRoot);
}
