import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { standIn } from './render-app';

/** Presses the last button called `name`: a sheet's button follows the screen's button of the same name. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons[buttons.length - 1]);
}

/** Waits until the stand-in has received exactly one request to `route`, and returns it. */
export async function waitForRequest(route: string) {
  await waitFor(() => expect(standIn.listRequests(route)).toHaveLength(1));
  return standIn.listRequests(route)[0];
}
