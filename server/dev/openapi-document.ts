import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { problemSchema } from '../src/problems/problem.schemas.js';

export function createOpenApiDocument(application: INestApplication): OpenAPIObject {
  const baseDocument = new DocumentBuilder()
    .setTitle('Salto API')
    .setVersion('1.1.0')
    .addServer('/api')
    .addBearerAuth()
    .addGlobalResponse({ status: '4XX', description: 'Problem document', standardSchema: problemSchema })
    .build();
  return SwaggerModule.createDocument(application, baseDocument, {
    ignoreGlobalPrefix: true,
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
}
