import {
  applyDecorators,
  type CallHandler,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  UseInterceptors,
} from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { Observable } from 'rxjs';
import { LIMITS } from '../domain/limits.js';
import { ProblemException } from '../problems/problem.exception.js';

interface PhotoRequest extends FastifyRequest {
  photo?: Buffer;
}

function toUploadProblem(request: FastifyRequest, error: unknown): ProblemException {
  if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
    return new ProblemException('PHOTO_TOO_LARGE', `photo exceeds ${LIMITS.photoBytes} bytes.`, {
      field: 'photo',
      params: { limit: LIMITS.photoBytes / 1024 / 1024 },
    });
  }
  return new ProblemException('VALIDATION_FAILED', 'The multipart body must have a JSON part dog and a file photo.');
}

/** Moves the `dog` part of a multipart request to its body, where it is validated like a JSON request. */
@Injectable()
class PhotoUploadInterceptor implements NestInterceptor {
  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<PhotoRequest>();
    if (!request.isMultipart()) return next.handle();

    try {
      for await (const part of request.parts({ limits: { fields: 1 } })) {
        if (part.type === 'file') request.photo = await part.toBuffer();
        else if (part.fieldname === 'dog') request.body = JSON.parse(String(part.value));
      }
    } catch (error) {
      throw toUploadProblem(request, error);
    }
    return next.handle();
  }
}

/** Lets a route receive a photo with its JSON body, so that both are stored in one transaction or not at all. */
export function AcceptsPhotoUpload(): MethodDecorator {
  return applyDecorators(
    UseInterceptors(PhotoUploadInterceptor),
    ApiOperation({
      description: 'To include a photo, send multipart/form-data: this body as the text part dog, and a file photo.',
    }),
  );
}

/** The uploaded file's content, or undefined for a JSON request. */
export const UploadedPhoto = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<PhotoRequest>().photo,
);
