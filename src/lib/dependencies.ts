import { type ComponentType, createContext, use } from 'react';
import type { PushGateway } from './push-gateway';

/** What an entry point passes to the app. */
export interface AppDependencies {
  /** Origin of the web app, used in shared links. */
  appUrl: string;
  apiUrl: string;
  pushGateway?: PushGateway;
  /** Rendered at the end of the sign-in screen. */
  SignInAccessory?: ComponentType;
  /** Rendered at the end of the settings screen. */
  SettingsAccessory?: ComponentType;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside AppProviders.');
  return dependencies;
}
