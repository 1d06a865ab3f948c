import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import { THEMES } from '@/constants/theme';
import { preferencesChanged } from '@/store/preferences-slice';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';
import { pasteCode, requestCode, signIn } from '../../../dev/testing/sign-in';

afterEach(() => jest.restoreAllMocks());

it('opens Home after a pasted code', async () => {
  const app = await renderApp('/');
  await signIn();

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

it('explains a wrong code', async () => {
  await renderApp('/sign-in');
  await requestCode();
  await pasteCode('000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

it('shows the server’s field error beside the email', async () => {
  standIn.setProblem('POST /auth/code/request', 400, 'EMAIL_INVALID', { field: 'email' });
  await renderApp('/sign-in');
  await requestCode();

  expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
});

it('repeats the code request from the retry toast', async () => {
  standIn.setProblem('POST /auth/code/request', 503, 'MAIL_UNAVAILABLE');
  await renderApp('/sign-in');
  await requestCode();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  standIn.setRoute('POST /auth/code/request', null);
  fireEvent.press(retryButton);

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

it('sends a new user through profile setup', async () => {
  await renderApp('/', { user: { name: null } });
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Rui Matos');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await waitFor(() => expect(standInData.profile).toMatchObject({ name: 'Rui Matos', country: 'PT', language: 'en' }));
});

it('sets up the profile of a new user before returning to a public screen', async () => {
  const app = await renderApp('/sign-in?returnTo=/events', { user: { name: null } });
  await screen.findByLabelText('Your name');

  expect(app.getSearchParams()).toEqual({ returnTo: '/events' });
});

it('returns to sign-in after a 401', async () => {
  const app = await renderApp('/', { user: {} });
  app.unmount();
  standIn.setProblem('GET /me', 401, 'UNAUTHENTICATED');
  await renderApp('/');

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

it('lets a visitor switch the language', async () => {
  await renderApp('/sign-in');
  fireEvent.press(await screen.findByRole('button', { name: 'English' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Português' }));

  expect(await screen.findByRole('button', { name: 'Enviar-me um código' })).toBeOnTheScreen();
});

it('follows the phone’s dark mode, whatever the stored theme (acceptance 12)', async () => {
  jest.spyOn(ReactNative, 'useColorScheme').mockReturnValue('dark');
  const { store } = await renderApp('/sign-in');
  act(() => void store.dispatch(preferencesChanged({ theme: 'light' })));

  expect(await screen.findByTestId('auth-frame')).toHaveStyle({ backgroundColor: THEMES.dark.colors.background });
});
