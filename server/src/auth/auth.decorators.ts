import { createParamDecorator, type CustomDecorator, type ExecutionContext, SetMetadata } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export interface ActiveSession {
  sessionId: string;
  userId: string;
  signedInAt: Date;
}

export interface SessionRequest extends FastifyRequest {
  activeSession?: ActiveSession;
}

export const IS_PUBLIC = Symbol('IS_PUBLIC');

/** Lets a visitor call the route. Every other route requires a session. */
export function Public(): CustomDecorator<symbol> {
  return SetMetadata(IS_PUBLIC, true);
}

function getActiveSession(context: ExecutionContext): ActiveSession | undefined {
  return context.switchToHttp().getRequest<SessionRequest>().activeSession;
}

export const CurrentSession = createParamDecorator((_data: unknown, context) => getActiveSession(context));

/** The signed-in user's id. On a public route it is null for a visitor. */
export const CurrentUserId = createParamDecorator(
  (_data: unknown, context) => getActiveSession(context)?.userId ?? null,
);
