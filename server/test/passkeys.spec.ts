import { addMinutes } from 'date-fns';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { TestAuthenticator } from '../dev/harness/test-authenticator.js';
import { createFactories } from './support/factories.js';
import { waitForJobs } from './support/jobs.js';
import { useTestServer } from './support/test-server.js';

const APP_URL = 'https://salto.example';
const CERTIFICATE_HASH = Buffer.alloc(32, 0xab);
const CERTIFICATE_FINGERPRINT = Array(32).fill('AB').join(':');

const server = useTestServer({
  APP_URL,
  IOS_APP_IDS: 'TEAM123456.example.salto',
  ANDROID_PACKAGE_NAME: 'example.salto',
  ANDROID_CERTIFICATE_FINGERPRINTS: CERTIFICATE_FINGERPRINT,
});
const { createUser } = createFactories(server);

async function createCredential(user: { token: string }, authenticator: TestAuthenticator) {
  const { body: options } = await server.createClient(user).post('/me/passkeys/options').expect(200);
  return authenticator.createCredential(options);
}

function registerPasskey(user: { token: string }, credential: object) {
  return server.createClient(user).post('/me/passkeys').send({ name: 'iPhone', credential });
}

async function createUserWithPasskey(origin = APP_URL) {
  const user = await createUser();
  const authenticator = new TestAuthenticator(origin);
  await registerPasskey(user, await createCredential(user, authenticator)).expect(204);
  return { user, authenticator };
}

async function createAssertion(authenticator: TestAuthenticator) {
  const { body: options } = await server.createClient().post('/auth/passkey/options').expect(200);
  return authenticator.createAssertion(options);
}

function verifyPasskey(assertion: object) {
  return server.createClient().post('/auth/passkey/verify').send(assertion);
}

describe('passkey registration', () => {
  it('lists the new passkey without its key', async () => {
    const { user } = await createUserWithPasskey();

    const { body } = await server.createClient(user).get('/me/passkeys');
    expect(body.items).toEqual([
      { id: expect.any(String), name: 'iPhone', createdAt: server.clock.now().toISOString(), lastUsedAt: null },
    ]);
  });

  it('is confirmed by mail', async () => {
    const { user } = await createUserWithPasskey();
    await waitForJobs(server);

    expect(server.mailbox.listMail(user.email!)).toMatchObject([{ subject: 'A passkey was added to your account' }]);
  });

  it('requires a sign-in within the last ten minutes', async () => {
    const user = await createUser();
    server.clock.setTime(addMinutes(server.clock.now(), 10));

    const { body } = await server.createClient(user).post('/me/passkeys/options');
    expect(body.code).toBe('RECENT_SIGN_IN_REQUIRED');
  });

  it('refuses a challenge that was issued to another user', async () => {
    const credential = await createCredential(await createUser(), new TestAuthenticator(APP_URL));

    expect((await registerPasskey(await createUser(), credential)).body.code).toBe('PASSKEY_REJECTED');
  });

  it('refuses a credential that is already registered', async () => {
    const { user, authenticator } = await createUserWithPasskey();

    const { body } = await registerPasskey(user, await createCredential(user, authenticator));
    expect(body.code).toBe('PASSKEY_ALREADY_REGISTERED');
  });
});

describe('passkey sign-in', () => {
  it("creates a session for the passkey's owner", async () => {
    const { user, authenticator } = await createUserWithPasskey();
    const { body: session } = await verifyPasskey(await createAssertion(authenticator));

    expect((await server.createClient(session).get('/me')).body.id).toBe(user.id);
  });

  it("accepts the Android app's origin", async () => {
    const { authenticator } = await createUserWithPasskey(
      `android:apk-key-hash:${CERTIFICATE_HASH.toString('base64url')}`,
    );

    expect((await verifyPasskey(await createAssertion(authenticator))).status).toBe(200);
  });

  it('refuses a replayed challenge', async () => {
    const assertion = await createAssertion((await createUserWithPasskey()).authenticator);
    await verifyPasskey(assertion).expect(200);

    expect((await verifyPasskey(assertion)).body.code).toBe('PASSKEY_REJECTED');
  });

  it('refuses an expired challenge', async () => {
    const assertion = await createAssertion((await createUserWithPasskey()).authenticator);
    server.clock.setTime(addMinutes(server.clock.now(), 5));

    expect((await verifyPasskey(assertion)).body.code).toBe('PASSKEY_REJECTED');
  });

  it('refuses a wrong origin', async () => {
    const { authenticator } = await createUserWithPasskey();
    authenticator.origin = 'https://other.example';

    expect((await verifyPasskey(await createAssertion(authenticator))).body.code).toBe('PASSKEY_REJECTED');
  });

  it("refuses another key's signature", async () => {
    const { id } = await createAssertion((await createUserWithPasskey()).authenticator);
    const assertion = await createAssertion(new TestAuthenticator(APP_URL));

    expect((await verifyPasskey({ ...assertion, id, rawId: id })).body.code).toBe('PASSKEY_REJECTED');
  });

  it('refuses a removed passkey', async () => {
    const { user, authenticator } = await createUserWithPasskey();
    const { body: passkeys } = await server.createClient(user).get('/me/passkeys');
    await server.createClient(user).delete(`/me/passkeys/${passkeys.items[0].id}`).expect(204);

    expect((await verifyPasskey(await createAssertion(authenticator))).body.code).toBe('PASSKEY_UNKNOWN');
  });
});

describe('association files', () => {
  function getAssociationFile(fileName: string) {
    return supertest(new URL(server.apiUrl).origin).get(`/.well-known/${fileName}`);
  }

  it('associates the iOS app for passkeys and universal links', async () => {
    expect((await getAssociationFile('apple-app-site-association')).body).toMatchObject({
      webcredentials: { apps: ['TEAM123456.example.salto'] },
      applinks: { details: [{ appIDs: ['TEAM123456.example.salto'] }] },
    });
  });

  it("associates the Android app by its certificate's fingerprint", async () => {
    expect((await getAssociationFile('assetlinks.json')).body).toMatchObject([
      { target: { package_name: 'example.salto', sha256_cert_fingerprints: [CERTIFICATE_FINGERPRINT] } },
    ]);
  });
});
