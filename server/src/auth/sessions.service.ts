import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { differenceInHours } from 'date-fns';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { ProblemException } from '../problems/problem.exception.js';
import type { ActiveSession } from './auth.decorators.js';
import { Session } from './session.entity.js';

const IDLE_TIMEOUT_HOURS = 90 * 24;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Returns the new session's bearer token. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const now = this.clock.now();
    await this.dataSource.manager.insert(Session, {
      userId,
      tokenHash: hashToken(token),
      createdAt: now,
      lastUsedAt: now,
    });
    return token;
  }

  async authenticateToken(token: string): Promise<ActiveSession> {
    const now = this.clock.now();
    const session = await this.dataSource.manager.findOneBy(Session, { tokenHash: hashToken(token) });
    if (!session || differenceInHours(now, session.lastUsedAt) >= IDLE_TIMEOUT_HOURS) {
      throw new ProblemException('UNAUTHENTICATED', 'The session token is unknown, revoked or expired.');
    }
    // Activity is written at most hourly, so that polling causes no writes.
    if (differenceInHours(now, session.lastUsedAt) >= 1) {
      await this.dataSource.manager.update(Session, session.id, { lastUsedAt: now });
    }
    return { sessionId: session.id, userId: session.userId, signedInAt: session.createdAt };
  }

  async revokeSession(sessionId: string): Promise<void> {
    await this.dataSource.manager.delete(Session, sessionId);
  }
}
