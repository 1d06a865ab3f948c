import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { i18n } from '@/i18n/i18n';
import { type AppDependencies, DependenciesContext } from '@/lib/dependencies';
import type { AppStore } from '@/store/create-store';

interface AppProvidersProps {
  dependencies: AppDependencies;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ dependencies, store, children }: AppProvidersProps): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </Provider>
    </DependenciesContext>
  );
}
