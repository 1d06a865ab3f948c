import { STATUS_CODES } from 'node:http';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { EntityNotFoundError } from 'typeorm';
import { isDataException, isDatabaseUnavailable, isWriteConflict } from '../database/database-errors.js';
import { LIMITS } from '../domain/limits.js';
import { PROBLEM_STATUSES } from './problem-codes.js';
import { ProblemException } from './problem.exception.js';
import type { Problem } from './problem.schemas.js';

/** Nest's errors have `getStatus()`; Fastify's have `statusCode`. */
function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) return error.getStatus();
  return 'statusCode' in error ? Number(error.statusCode) : 500;
}

function toProblemException(error: Error): ProblemException {
  if (error instanceof ProblemException) return error;
  if (error instanceof EntityNotFoundError) return new ProblemException('NOT_FOUND', 'The resource does not exist.');
  if (isWriteConflict(error)) return new ProblemException('CONFLICT', 'The request conflicts with a concurrent write.');
  if (isDataException(error)) {
    return new ProblemException('VALIDATION_FAILED', 'A value is out of range or contains a NUL character.');
  }
  if (isDatabaseUnavailable(error)) return new ProblemException('SERVICE_UNAVAILABLE', 'The database is unreachable.');

  const status = getHttpStatus(error);
  if (status === 404) return new ProblemException('NOT_FOUND', error.message);
  if (status === 413) {
    return new ProblemException('BODY_TOO_LARGE', `The JSON body exceeds ${LIMITS.jsonBodyBytes} bytes.`);
  }
  if (status === 503) return new ProblemException('SERVICE_UNAVAILABLE', error.message);
  if (status < 500) return new ProblemException('VALIDATION_FAILED', error.message);
  return new ProblemException('INTERNAL_ERROR', 'Unexpected server error.');
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: Error, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { code, message, params, errors } = toProblemException(error);
    const status = PROBLEM_STATUSES[code];
    // Only the stack is logged: a QueryFailedError object also holds the query's parameters.
    if (status >= 500) reply.log.error({ code, stack: error.stack }, 'Request failed');

    const problem: Problem = { title: STATUS_CODES[status] ?? code, status, detail: message, code, params, errors };
    reply.status(status).header('Cache-Control', 'no-store').type('application/problem+json').send(problem);
  }
}
