import { expect, it } from 'vitest';
import { createEmailAddress, createFactories } from './support/factories.js';
import { createNewDog } from './support/new-dog.js';
import { requestCode } from './support/sign-in-code.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser, createDog } = createFactories(server);

async function postDog(values: object) {
  return (
    await server
      .createClient(await createUser())
      .post('/dogs')
      .send(createNewDog(values))
  ).body;
}

it('signs in to the existing account with a pasted address', async () => {
  const { id, email } = await createUser();
  const pastedEmail = `\u200bInês <${email.toUpperCase()}>; `;
  await server.createClient().post('/auth/code/request').send({ email: pastedEmail });
  const code = server.mailbox.getSignInCode(email);

  const { body: session } = await server.createClient().post('/auth/code/verify').send({ email: pastedEmail, code });

  expect((await server.createClient(session).get('/me')).body.id).toBe(id);
});

it('accepts a code that is pasted with a space and a direction mark', async () => {
  const email = createEmailAddress();
  const mailedCode = await requestCode(server, email);
  const code = `${mailedCode.slice(0, 3)}\u00a0${mailedCode.slice(3)}\u200e`;

  expect((await server.createClient().post('/auth/code/verify').send({ email, code })).status).toBe(200);
});

it('refuses a list of addresses', async () => {
  const email = `Ana <${createEmailAddress()}>, Rui <${createEmailAddress()}>`;

  const { body } = await server.createClient().post('/auth/code/request').send({ email });

  expect(body.errors).toMatchObject([{ field: 'email', code: 'EMAIL_INVALID' }]);
});

it('stores a pasted name like a typed one', async () => {
  expect((await postDog({ name: '\u200bFai\u0301sca\u00a0 II ' })).name).toBe('Faísca II');
});

it('refuses a name of invisible characters', async () => {
  expect((await postDog({ name: '\u200b\u2060' })).errors).toMatchObject([{ field: 'name', code: 'FIELD_REQUIRED' }]);
});

it('recognizes a registered microchip that is pasted with dashes and direction marks', async () => {
  await createDog(await createUser(), { microchip: '941000012345678' });

  expect((await postDog({ microchip: '\u202a941\u20130000\u201312345678\u202c' })).code).toBe(
    'MICROCHIP_ALREADY_REGISTERED',
  );
});
