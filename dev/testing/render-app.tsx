import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { api, type Profile } from '@/api/generated';
import { AppProviders } from '@/app-providers';
import type { AppDependencies } from '@/lib/dependencies';
import { writeSecret } from '@/lib/secret-storage';
import { type AppStore, createAppStore } from '@/store/create-store';
import { SESSION_STORAGE_KEY } from '@/store/session-thunks';
import { ApiStandIn } from './api-stand-in';
import { addDefaultRoutes, createProfile, createStandInData, STAND_IN_TOKEN } from './stand-in-routes';

export const standIn = new ApiStandIn();
export const standInData = createStandInData();

const stores: AppStore[] = [];

beforeAll(() => standIn.start());
beforeEach(() => {
  // HTTP responses update the app at any time, so React must not expect every update inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  Object.assign(standInData, createStandInData());
  standIn.reset();
  addDefaultRoutes(standIn, standInData);
});
afterEach(() => {
  cleanup();
  // Cancels the cache's timers, which would keep the Jest worker alive.
  stores.splice(0).forEach((store) => store.dispatch(api.util.resetApiState()));
});
afterAll(() => standIn.stop());

/** Creates the app's store and waits until it has restored what is stored on the device. */
export async function launchStore() {
  const store = createAppStore(standIn.url);
  stores.push(store);
  await new Promise<void>((resolve) => store.subscribe(() => store.getState().session.isRestored && resolve()));
  return store;
}

interface RenderOptions {
  /** Signs in with this profile. Without it, the app starts from what is stored on the device. */
  user?: Partial<Profile>;
  dependencies?: Partial<AppDependencies>;
}

/**
 * Launches the whole app at `path`, or at the system's launch URL when `path` is null.
 * Unmounting and calling it again without `user` simulates a restart.
 */
export async function renderApp(path: string | null, { user, dependencies }: RenderOptions = {}) {
  if (user) {
    standInData.profile = createProfile(user);
    await writeSecret(SESSION_STORAGE_KEY, JSON.stringify({ token: STAND_IN_TOKEN, userId: standInData.profile.id }));
  }
  const store = await launchStore();
  const appDependencies = { appUrl: 'https://salto.example', apiUrl: standIn.url, ...dependencies };
  const result = renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders dependencies={appDependencies} store={store}>
        {children}
      </AppProviders>
    ),
  });
  // renderRouter enables fake timers, which would make findBy queries skip ahead of HTTP responses.
  jest.useRealTimers();
  await act(async () => {});
  return Object.assign(result, { store });
}
