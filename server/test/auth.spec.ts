import { addDays, addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createEmailAddress, createFactories } from './support/factories.js';
import { requestCode } from './support/sign-in-code.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { createUser } = createFactories(server);

function verifyCode(email: string, code: string) {
  return server.createClient().post('/auth/code/verify').send({ email, code });
}

async function sendWrongCodes(email: string, code: string, attemptCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt++) await verifyCode(email, wrongCode).expect(400);
}

describe('sign-in codes', () => {
  it('creates an account for a new address', async () => {
    const email = createEmailAddress();
    const { body: session } = await verifyCode(email, await requestCode(server, email));

    const { body } = await server.createClient(session).get('/me');
    expect(body).toMatchObject({ email, name: null, memberships: [] });
  });

  it('accepts a padded, upper-case address', async () => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);

    expect((await verifyCode(` ${email.toUpperCase()} `, code)).status).toBe(200);
  });

  it('mails the code in the requested language', async () => {
    const email = createEmailAddress();
    await server.createClient().post('/auth/code/request').send({ email, language: 'pt' });

    expect(server.mailbox.listMail(email)[0]!.subject).toMatch(/^\d{6} é o seu código Salto$/);
  });

  it('accepts a code once among concurrent attempts', async () => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);

    const responses = await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, code)));
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('expires a code after ten minutes', async () => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);
    server.clock.setTime(addMinutes(server.clock.now(), 10));

    expect((await verifyCode(email, code)).body.code).toBe('SIGN_IN_CODE_EXPIRED');
  });

  it('voids a code after five wrong attempts', async () => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);
    await sendWrongCodes(email, code, 5);

    expect((await verifyCode(email, code)).body.code).toBe('SIGN_IN_ATTEMPTS_EXCEEDED');
  });

  it('limits an address to 15 wrong attempts a day', async () => {
    const email = createEmailAddress();
    for (let codeIndex = 0; codeIndex < 3; codeIndex++)
      await sendWrongCodes(email, await requestCode(server, email), 5);

    expect((await verifyCode(email, await requestCode(server, email))).body.code).toBe('RATE_LIMITED');
  });

  it('reports an unavailable mail host', async () => {
    server.mailbox.isAvailable = false;

    const { body } = await server.createClient().post('/auth/code/request').send({ email: createEmailAddress() });
    expect(body.code).toBe('MAIL_UNAVAILABLE');
  });

  it('reports a malformed address at its field', async () => {
    const { body } = await server.createClient().post('/auth/code/request').send({ email: 'ines@' });

    expect(body.errors).toEqual([{ field: 'email', code: 'EMAIL_INVALID', params: {} }]);
  });
});

describe('sessions', () => {
  it('refuses a token after sign-out', async () => {
    const client = server.createClient(await createUser());
    await client.delete('/auth/session').expect(204);

    expect((await client.get('/me')).status).toBe(401);
  });

  it('expires after 90 idle days', async () => {
    const client = server.createClient(await createUser());
    server.clock.setTime(addDays(server.clock.now(), 91));

    expect((await client.get('/me')).status).toBe(401);
  });

  it('restarts the idle timeout on use', async () => {
    const client = server.createClient(await createUser());
    server.clock.setTime(addDays(server.clock.now(), 60));
    await client.get('/me');
    server.clock.setTime(addDays(server.clock.now(), 60));

    expect((await client.get('/me')).status).toBe(200);
  });
});
