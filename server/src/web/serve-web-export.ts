import { resolve, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

/** Expo puts a content hash in the name of every file under these directories. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

/** Serves the web export in `webDirectory`. Any other path outside the API gets the app's page, for deep links. */
export async function serveWebExport(application: NestFastifyApplication, webDirectory: string): Promise<void> {
  const root = resolve(webDirectory);
  await application.register(fastifyStatic, {
    root,
    wildcard: false,
    // `npm run build:web` writes the .br and .gz files. A file without them is compressed per request.
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      const isHashed = HASHED_DIRECTORIES.some((directory) => filePath.startsWith(resolve(root, directory) + sep));
      reply.header('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  const missingResourcePrefixes = ['api', '.well-known', ...HASHED_DIRECTORIES].map((name) => `/${name}/`);
  application
    .getHttpAdapter()
    .getInstance()
    .get('/*', (request, reply) =>
      missingResourcePrefixes.some((prefix) => request.url.startsWith(prefix))
        ? reply.callNotFound()
        : reply.sendFile('index.html'),
    );
}
