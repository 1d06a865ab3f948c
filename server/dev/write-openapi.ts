import { writeFileSync } from 'node:fs';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { AppModule } from '../src/app.module.js';
import { Clock } from '../src/common/clock.js';
import { parseConfiguration } from '../src/configuration/configuration.js';
import { readDevEnvironment } from './environment.js';
import { createOpenApiDocument } from './openapi-document.js';

const rootModule = AppModule.register(parseConfiguration(readDevEnvironment()), new Clock());
const application = await NestFactory.create(rootModule, new FastifyAdapter(), { preview: true, logger: ['error'] });
writeFileSync('openapi.json', `${JSON.stringify(createOpenApiDocument(application), null, 2)}\n`);
