import { screen, userEvent } from '@testing-library/react-native';
import { pressButton, waitForRequest } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/render-app';

it.each(['123 456', ' 123456\n', 'Your code is 123-456. It expires in 10 minutes.'])(
  'reads the code from the pasted text %j',
  async (text) => {
    await renderApp('/sign-in');
    await userEvent.paste(await screen.findByLabelText('Email'), 'ana@salto.example');
    await pressButton('Send me a code');

    await userEvent.paste((await screen.findAllByLabelText('Code digit'))[0], text);

    expect((await waitForRequest('POST /auth/code/verify')).body).toMatchObject({ code: '123456' });
  },
);
