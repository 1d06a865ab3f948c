import {
  applyDecorators,
  HttpCode,
  HttpStatus,
  Param,
  SerializeOptions,
  StandardSchemaSerializerInterceptor,
  UseInterceptors,
} from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { idSchema } from './common.schemas.js';

/** Declares a route's response once, for serialization and for OpenAPI. Fields outside `schema` are dropped. */
export function RespondsWith(schema: z.ZodType, status: HttpStatus = HttpStatus.OK): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    UseInterceptors(StandardSchemaSerializerInterceptor),
    SerializeOptions({ schema: z.compile(schema) }),
    ApiResponse({ status, standardSchema: schema }),
  );
}

/** For a route that sends its own reply through `sendPolledResponse`: `schema` only documents it. */
export function RespondsWithPolled(schema: z.ZodType): MethodDecorator {
  return ApiResponse({ status: HttpStatus.OK, standardSchema: schema });
}

export function RespondsWithNoContent(): MethodDecorator {
  return applyDecorators(HttpCode(HttpStatus.NO_CONTENT), ApiResponse({ status: HttpStatus.NO_CONTENT }));
}

/** A path parameter validated as a UUID. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
