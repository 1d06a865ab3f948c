import { KeyObject } from 'node:crypto';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { describe, expect, it, onTestFinished } from 'vitest';
import { TestMailbox } from '../../dev/harness/test-mailbox.js';
import { createEmailAddress } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const USERNAME = 'salto@example.org';
const PASSWORD = 'p@ss/word:#1';

const server = useTestServer();

/** Returns a self-signed certificate for 127.0.0.1 and its private key, both as PEM. */
async function generateCertificate() {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=smtp',
    keys,
    signingAlgorithm: algorithm,
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
  });
  return {
    key: KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }),
    cert: certificate.toString('pem'),
  };
}

const certificate = await generateCertificate();

/** Requests a sign-in code through an instance whose SMTP_URL is `smtpUrl` with the credentials and `query`. */
async function requestCode(smtpUrl: string, query: Record<string, string>) {
  const url = new URL(`?${new URLSearchParams(query).toString()}`, smtpUrl);
  url.username = encodeURIComponent(USERNAME);
  url.password = encodeURIComponent(PASSWORD);
  const instance = await server.startOtherInstance({ SMTP_URL: url.href });
  const email = createEmailAddress();
  const { status } = await instance.createClient().post('/auth/code/request').send({ email });
  return { status, email };
}

describe.each<{ name: string; scheme: string; query: Record<string, string> }>([
  { name: 'implicit TLS', scheme: 'smtps', query: {} },
  { name: 'STARTTLS', scheme: 'smtp', query: { requireTLS: 'true' } },
])('$name', ({ scheme, query }) => {
  /** The mailbox accepts mail only after authentication, and authentication only over TLS. */
  async function startMailbox() {
    const mailbox = new TestMailbox({
      ...certificate,
      secure: scheme === 'smtps',
      disabledCommands: [],
      onAuth: ({ username, password }, _session, callback) =>
        callback(null, { user: username === USERNAME && password === PASSWORD ? username : undefined }),
    });
    onTestFinished(() => mailbox.stop());
    return { mailbox, smtpUrl: (await mailbox.start()).replace('smtp', scheme) };
  }

  it('delivers a code to a host with a trusted certificate', async () => {
    const { mailbox, smtpUrl } = await startMailbox();

    const { email } = await requestCode(smtpUrl, { ...query, 'tls.ca': certificate.cert });

    expect(mailbox.listMail(email)).toHaveLength(1);
  });

  it('reports a failure for a host with an untrusted certificate', async () => {
    const { smtpUrl } = await startMailbox();

    expect((await requestCode(smtpUrl, query)).status).toBe(503);
  });
});

it('reports a failure with requireTLS for a host without STARTTLS', async () => {
  expect((await requestCode(server.configuration.SMTP_URL, { requireTLS: 'true' })).status).toBe(503);
});
