import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { differenceInHours, differenceInMinutes, subHours } from 'date-fns';
import { DataSource, LessThanOrEqual, Not } from 'typeorm';
import { Clock } from '../common/clock.js';
import { ReadBatcher } from '../common/read-batcher.js';
import { ProblemException } from '../problems/problem.exception.js';
import type { ActiveSession } from './auth.decorators.js';
import { Session } from './session.entity.js';

const IDLE_TIMEOUT_HOURS = 90 * 24;
const RECENT_SIGN_IN_MINUTES = 10;

type StoredSession = ActiveSession & Pick<Session, 'tokenHash' | 'lastUsedAt'>;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

@Injectable()
export class SessionsService {
  /** Every poll of live results authenticates, so concurrent requests share one query. */
  private readonly sessionReader = new ReadBatcher((tokenHashes) => this.readSessions(tokenHashes));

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
    const session = await this.sessionReader.readValue(hashToken(token));
    if (!session || differenceInHours(now, session.lastUsedAt) >= IDLE_TIMEOUT_HOURS) {
      throw new ProblemException('UNAUTHENTICATED', 'The session token is unknown, revoked or expired.');
    }
    // Activity is written at most hourly, so that polling causes no writes.
    if (differenceInHours(now, session.lastUsedAt) >= 1) {
      await this.dataSource.manager.update(Session, session.sessionId, { lastUsedAt: now });
    }
    return session;
  }

  assertRecentSignIn({ signedInAt }: ActiveSession): void {
    if (differenceInMinutes(this.clock.now(), signedInAt) >= RECENT_SIGN_IN_MINUTES) {
      throw new ProblemException(
        'RECENT_SIGN_IN_REQUIRED',
        `The session's last sign-in is more than ${RECENT_SIGN_IN_MINUTES} minutes old.`,
      );
    }
  }

  async recordReauthentication(sessionId: string): Promise<void> {
    await this.dataSource.manager.update(Session, sessionId, { reauthenticatedAt: this.clock.now() });
  }

  async revokeSession(sessionId: string): Promise<void> {
    await this.dataSource.manager.delete(Session, sessionId);
  }

  async revokeOtherSessions({ userId, sessionId }: ActiveSession): Promise<void> {
    await this.dataSource.manager.delete(Session, { userId, id: Not(sessionId) });
  }

  async deleteExpiredSessions(): Promise<void> {
    const idleSince = subHours(this.clock.now(), IDLE_TIMEOUT_HOURS);
    await this.dataSource.manager.delete(Session, { lastUsedAt: LessThanOrEqual(idleSince) });
  }

  private async readSessions(tokenHashes: string[]): Promise<Map<string, StoredSession>> {
    const sessions: StoredSession[] = await this.dataSource.sql`
      SELECT id AS "sessionId", user_id AS "userId", token_hash AS "tokenHash", last_used_at AS "lastUsedAt",
             coalesce(reauthenticated_at, created_at) AS "signedInAt"
      FROM sessions WHERE token_hash = ANY(${tokenHashes})`;
    return new Map(sessions.map((session) => [session.tokenHash, session]));
  }
}
