import { createHmac, randomInt } from 'node:crypto';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Language } from '../common/common.schemas.js';
import { describeError } from '../common/describe-error.js';
import { CONFIGURATION, type Configuration } from '../configuration/configuration.js';
import { getTranslator } from '../i18n/translator.js';
import { MailService } from '../mail/mail.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { type RateLimitPolicy, RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { SignInCode } from './sign-in-code.entity.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS_PER_CODE = 5;

const REQUESTS_PER_EMAIL: RateLimitPolicy = { name: 'code-requests-per-email', maxCount: 10, windowSeconds: 900 };
/** High because a whole venue shares one IP address. */
const REQUESTS_PER_IP: RateLimitPolicy = { name: 'code-requests-per-ip', maxCount: 1000, windowSeconds: 3600 };
const FAILURES_PER_EMAIL: RateLimitPolicy = { name: 'code-failures-per-email', maxCount: 15, windowSeconds: 86_400 };

@Injectable()
export class SignInCodesService {
  private readonly logger = new Logger(SignInCodesService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly mailService: MailService,
    private readonly rateLimitsService: RateLimitsService,
    @Inject(CONFIGURATION) private readonly configuration: Configuration,
  ) {}

  /** Mails a new code. It replaces the previous code only after the mail host has accepted the message. */
  async sendCode(email: string, language: Language, ipAddress: string): Promise<void> {
    await this.rateLimitsService.consumeQuota(REQUESTS_PER_IP, ipAddress);
    await this.rateLimitsService.consumeQuota(REQUESTS_PER_EMAIL, email);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await this.mailCode(email, language, code);
    const expiresAt = addMinutes(this.clock.now(), CODE_LIFETIME_MINUTES);
    await this.dataSource.manager.upsert(
      SignInCode,
      { email, codeHash: this.hashCode(email, code), expiresAt, failedAttemptCount: 0 },
      ['email'],
    );
  }

  async consumeCode(email: string, code: string): Promise<void> {
    // The quota is consumed first and refunded on success, so that concurrent guesses cannot exceed it.
    await this.rateLimitsService.consumeQuota(FAILURES_PER_EMAIL, email);
    const problem = await this.dataSource.transaction((manager) => this.recordAttempt(manager, email, code));
    if (problem) throw problem;
    await this.rateLimitsService.refundQuota(FAILURES_PER_EMAIL, email);
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.dataSource.manager.delete(SignInCode, { expiresAt: LessThanOrEqual(this.clock.now()) });
  }

  /** Returns the problem instead of throwing it, so that the transaction commits the failed attempt. */
  private async recordAttempt(manager: EntityManager, email: string, code: string): Promise<ProblemException | null> {
    const storedCode = await manager.findOne(SignInCode, { where: { email }, lock: { mode: 'pessimistic_write' } });
    if (!storedCode || storedCode.expiresAt <= this.clock.now()) {
      return new ProblemException('SIGN_IN_CODE_EXPIRED', 'email has no unexpired, unused code.');
    }
    if (storedCode.failedAttemptCount >= MAX_FAILED_ATTEMPTS_PER_CODE) {
      return new ProblemException(
        'SIGN_IN_ATTEMPTS_EXCEEDED',
        `The code had ${MAX_FAILED_ATTEMPTS_PER_CODE} failed attempts.`,
      );
    }
    if (storedCode.codeHash !== this.hashCode(email, code)) {
      await manager.increment(SignInCode, { email }, 'failedAttemptCount', 1);
      return new ProblemException('SIGN_IN_CODE_INVALID', 'code does not match the latest code sent to email.');
    }
    await manager.delete(SignInCode, { email });
    return null;
  }

  private async mailCode(email: string, language: Language, code: string): Promise<void> {
    const t = getTranslator(language);
    try {
      await this.mailService.sendMail(email, {
        subject: t('auth.subject', { code }),
        paragraphs: [t('auth.instruction', { code }), t('auth.disclaimer')],
      });
    } catch (error) {
      this.logger.error(`SMTP delivery of a sign-in code failed: ${describeError(error)}`);
      await this.rateLimitsService.refundQuota(REQUESTS_PER_EMAIL, email);
      throw new ProblemException('MAIL_UNAVAILABLE', 'The SMTP host did not accept the message.');
    }
  }

  private hashCode(email: string, code: string): string {
    return createHmac('sha256', this.configuration.SIGN_IN_CODE_SECRET).update(`${email}:${code}`).digest('base64url');
  }
}
