import { constants as zlibConstants } from 'node:zlib';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyRequest } from 'fastify';
import { AppModule } from './app.module.js';
import { Clock } from './common/clock.js';
import type { Configuration } from './configuration/configuration.js';
import { LIMITS } from './domain/limits.js';
import { CONNECTION_BACKLOG, prioritizeConnections } from './web/prioritize-connections.js';
import { SECURITY_HEADERS } from './web/security-headers.js';
import { serveWebExport } from './web/serve-web-export.js';

/** The default levels take 3 to 10 times as long for an event's entries, and save at most a tenth of the size. */
const COMPRESSION_OPTIONS = {
  zlibOptions: { level: 1 },
  brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

export async function createApplication(
  configuration: Configuration,
  clock: Clock = new Clock(),
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: configuration.TRUSTED_PROXIES,
    logger: {
      level: configuration.LOG_LEVEL,
      // The query string is omitted because a search can contain a name or a microchip.
      serializers: { req: ({ method, url }: FastifyRequest) => ({ method, url: url.split('?')[0] }) },
    },
  });
  const application = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(configuration, clock),
    adapter,
    {
      abortOnError: false,
      logger:
        configuration.LOG_LEVEL !== 'silent' &&
        new ConsoleLogger({ json: true, logLevels: ['warn', 'error', 'fatal'] }),
    },
  );

  prioritizeConnections(adapter.getInstance(), CONNECTION_BACKLOG);
  application.setGlobalPrefix('api', {
    exclude: ['.well-known/apple-app-site-association', '.well-known/assetlinks.json'],
  });
  application.useSecurityHeaders(SECURITY_HEADERS);
  application.enableCors({
    origin: new URL(configuration.APP_URL).origin,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  await application.register(compress, COMPRESSION_OPTIONS);
  await application.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1 } });
  adapter.getInstance().addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });
  if (configuration.WEB_DIRECTORY) await serveWebExport(application, configuration.WEB_DIRECTORY);
  return application;
}
