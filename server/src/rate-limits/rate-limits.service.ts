import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DataSource } from 'typeorm';
import { ProblemException } from '../problems/problem.exception.js';

export interface RateLimitPolicy {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Keys are hashed so that the table holds no email or IP address. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

/** Counts actions in PostgreSQL, so that all instances share the limits. Call it outside a transaction. */
@Injectable()
export class RateLimitsService {
  private readonly limiters = new Map<RateLimitPolicy, RateLimiterPostgres>();

  constructor(private readonly dataSource: DataSource) {}

  async consumeQuota(policy: RateLimitPolicy, key: string): Promise<void> {
    try {
      await this.getLimiter(policy).consume(hashKey(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ProblemException(
        'RATE_LIMITED',
        `${policy.name} allows ${policy.maxCount} in ${policy.windowSeconds} s.`,
        {
          params: { minutes: Math.ceil(rejection.msBeforeNext / 60_000) },
        },
      );
    }
  }

  async refundQuota(policy: RateLimitPolicy, key: string): Promise<void> {
    await this.getLimiter(policy).reward(hashKey(key));
  }

  private getLimiter(policy: RateLimitPolicy): RateLimiterPostgres {
    const limiter =
      this.limiters.get(policy) ??
      new RateLimiterPostgres({
        storeClient: this.dataSource,
        storeType: 'typeorm',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: policy.name,
        points: policy.maxCount,
        duration: policy.windowSeconds,
      });
    this.limiters.set(policy, limiter);
    return limiter;
  }
}
