import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { useTestServer } from './support/test-server.js';

const webDirectory = mkdtempSync(join(tmpdir(), 'salto-web-'));
mkdirSync(join(webDirectory, '_expo'));
writeFileSync(join(webDirectory, 'index.html'), '<title>Salto</title>');
writeFileSync(join(webDirectory, '_expo', 'index-1a2b.js'), 'console.log(1);'.repeat(1000));
writeFileSync(join(webDirectory, '_expo', 'precompressed-3c4d.js'), 'original');
writeFileSync(join(webDirectory, '_expo', 'precompressed-3c4d.js.gz'), gzipSync('precompressed'));
afterAll(() => rmSync(webDirectory, { recursive: true }));

const server = useTestServer({ WEB_DIRECTORY: webDirectory });

function getResource(path: string) {
  return supertest(new URL(server.apiUrl).origin).get(path);
}

it('answers a deep link with the app’s page', async () => {
  expect((await getResource('/events/42')).text).toBe('<title>Salto</title>');
});

it('makes browsers revalidate the page', async () => {
  expect((await getResource('/')).headers['cache-control']).toBe('no-cache');
});

it('serves a hashed asset as immutable', async () => {
  expect((await getResource('/_expo/index-1a2b.js')).headers['cache-control']).toContain('immutable');
});

it('compresses the bundle', async () => {
  const { headers } = await getResource('/_expo/index-1a2b.js').set('Accept-Encoding', 'gzip');

  expect(headers['content-encoding']).toBe('gzip');
});

it('serves the precompressed copy of a file that has one', async () => {
  const { text } = await getResource('/_expo/precompressed-3c4d.js').set('Accept-Encoding', 'gzip').buffer();

  expect(text).toBe('precompressed');
});

it('allows only same-origin resources by default', async () => {
  expect((await getResource('/')).headers['content-security-policy']).toContain("default-src 'self'");
});

it.each(['/api/missing', '/_expo/index-old.js'])('answers %s with 404 instead of the page', async (path) => {
  expect((await getResource(path)).status).toBe(404);
});
