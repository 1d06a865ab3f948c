import { Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns';
import { DataSource, IsNull, LessThanOrEqual, MoreThan } from 'typeorm';
import { Clock } from '../common/clock.js';
import { PasskeyChallenge } from './passkey-challenge.entity.js';

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;

/** Stores single-use WebAuthn challenges. `userId` is null for a sign-in. */
@Injectable()
export class PasskeyChallengesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Also deletes the expired challenges, which cancelled prompts leave behind. */
  async storeChallenge(challenge: string, userId: string | null): Promise<void> {
    const now = this.clock.now();
    await this.dataSource.manager.delete(PasskeyChallenge, { expiresAt: LessThanOrEqual(now) });
    await this.dataSource.manager.insert(PasskeyChallenge, {
      challenge,
      userId,
      expiresAt: addMilliseconds(now, CHALLENGE_LIFETIME_MS),
    });
  }

  /** Deletes `challenge` atomically, and returns whether it was unexpired and issued to `userId`. */
  async consumeChallenge(challenge: string, userId: string | null): Promise<boolean> {
    const { affected } = await this.dataSource.manager.delete(PasskeyChallenge, {
      challenge,
      userId: userId ?? IsNull(),
      expiresAt: MoreThan(this.clock.now()),
    });
    return affected === 1;
  }
}
