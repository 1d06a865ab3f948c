import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { TestMailbox } from '../../dev/harness/test-mailbox.js';
import { createEmailAddress } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const USERNAME = 'salto@example.org';
const PASSWORD = 'p@ss/word:#1';

const server = useTestServer();

function generateCertificate() {
  const directory = mkdtempSync(join(tmpdir(), 'salto-smtp-'));
  const options = '-x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `req ${options} -keyout key.pem -out cert.pem`.split(' '), { cwd: directory, stdio: 'pipe' });
  const readPem = (name: string) => readFileSync(join(directory, name), 'utf8');
  const certificate = { key: readPem('key.pem'), cert: readPem('cert.pem') };
  rmSync(directory, { recursive: true });
  return certificate;
}

const certificate = generateCertificate();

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
