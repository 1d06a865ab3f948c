import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ProblemException } from '../problems/problem.exception.js';
import { IS_PUBLIC, type SessionRequest } from './auth.decorators.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    if (token) {
      // An invalid token is refused on public routes too, so that the app learns its session has ended.
      request.activeSession = await this.sessionsService.authenticateToken(token);
      return true;
    }
    if (this.reflector.get<boolean | undefined>(IS_PUBLIC, context.getHandler())) return true;
    throw new ProblemException('UNAUTHENTICATED', 'The Authorization header is missing.');
  }
}
