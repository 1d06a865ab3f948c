import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Language } from '../common/common.schemas.js';
import { describeError } from '../common/describe-error.js';
import { DogDeletionService } from '../dogs/dog-deletion.service.js';
import { Dog } from '../dogs/dog.entity.js';
import { lockEnteredEvents } from '../events/lock-entered-events.js';
import { getTranslator } from '../i18n/translator.js';
import { MailService } from '../mail/mail.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { User } from '../users/user.entity.js';
import type { BlockingClub } from './account.schemas.js';
import { eraseUser } from './erase-user.js';

/** Takes the lock of `lockOrganisation` on all of a user's clubs and federations, in id order. */
async function lockOwnOrganisations(manager: EntityManager, userId: string): Promise<void> {
  for (const table of ['clubs', 'federations']) {
    await manager.sql`
      SELECT FROM ${() => table} WHERE id IN (SELECT org_id FROM memberships WHERE user_id = ${userId})
      ORDER BY id FOR NO KEY UPDATE`;
  }
}

@Injectable()
export class AccountDeletionService {
  private readonly logger = new Logger(AccountDeletionService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly mailService: MailService,
    private readonly dogDeletionService: DogDeletionService,
  ) {}

  /** Lists the clubs whose only admin is `userId`. */
  listBlockingClubs(userId: string, manager = this.dataSource.manager): Promise<BlockingClub[]> {
    return manager.sql`
      SELECT club.id, club.name
      FROM memberships own
      JOIN clubs club ON club.id = own.org_id
      WHERE own.user_id = ${userId} AND own.role = 'admin' AND NOT EXISTS (
        SELECT FROM memberships other
        WHERE other.org_id = own.org_id AND other.role = 'admin' AND other.status = 'active' AND other.id <> own.id
      )
      ORDER BY club.name`;
  }

  async deleteAccount(userId: string): Promise<void> {
    const { email, language } = await this.dataSource.manager.findOneByOrFail(User, { id: userId });
    // A concurrent request has already deleted the account.
    if (email === null) return;

    await this.dataSource.transaction(async (manager) => {
      await lockOwnOrganisations(manager, userId);
      const events = await lockEnteredEvents(manager, userId);
      await this.assertNotOnlyAdmin(manager, userId);
      const dogs = await manager.find(Dog, { select: { id: true }, where: { ownerId: userId } });
      await this.dogDeletionService.deleteDogs(
        manager,
        dogs.map((dog) => dog.id),
        events,
      );
      await eraseUser(manager, userId, email, this.clock.now());
    });
    await this.mailConfirmation(email, language);
  }

  private async assertNotOnlyAdmin(manager: EntityManager, userId: string): Promise<void> {
    const clubs = await this.listBlockingClubs(userId, manager);
    if (clubs.length > 0) {
      throw new ProblemException('ACCOUNT_IS_ONLY_ADMIN', `The user is the only admin of ${clubs.length} club(s).`, {
        params: { clubNames: clubs.map((club) => club.name).join(', ') },
      });
    }
  }

  /** Sent directly and without a retry, because a queued job would have to keep the erased address. */
  private async mailConfirmation(email: string, language: Language): Promise<void> {
    const t = getTranslator(language);
    try {
      await this.mailService.sendMail(email, {
        subject: t('account.deletion.subject'),
        paragraphs: [
          t('account.deletion.summary', { withdrawnHandler: t('common.withdrawnHandler') }),
          t('account.deletion.farewell'),
        ],
      });
    } catch (error) {
      this.logger.error(`SMTP delivery of a deletion confirmation failed: ${describeError(error)}`);
    }
  }
}
