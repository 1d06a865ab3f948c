import { fireEvent, screen } from '@testing-library/react-native';
import { STAND_IN_CODE } from './stand-in-routes';

export async function requestCode() {
  const sendButton = await screen.findByRole('button', { name: 'Send me a code' });
  fireEvent.changeText(screen.getByLabelText('Email'), 'ines@salto.example');
  fireEvent.press(sendButton);
}

export async function pasteCode(code: string) {
  fireEvent.changeText((await screen.findAllByLabelText('Code digit'))[0], code);
}

export async function signIn() {
  await requestCode();
  await pasteCode(STAND_IN_CODE);
}
