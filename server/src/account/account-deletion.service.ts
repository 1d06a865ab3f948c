import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Language } from '../common/common.schemas.js';
import { describeError } from '../common/describe-error.js';
import { Entry } from '../entries/entry.entity.js';
import { finishEventIfComplete } from '../events/finish-event.js';
import { lockEvent } from '../events/lock-event.js';
import { getTranslator } from '../i18n/translator.js';
import { MailService } from '../mail/mail.service.js';
import { lockOrganisation } from '../memberships/lock-organisation.js';
import { Membership } from '../memberships/membership.entity.js';
import { ProblemException } from '../problems/problem.exception.js';
import { StartListsService } from '../start-lists/start-lists.service.js';
import { UsersService } from '../users/users.service.js';
import type { BlockingClub } from './account.schemas.js';
import { eraseUser } from './erase-user.js';

interface OpenEntry {
  id: string;
  trialId: string;
  eventId: string;
}

/** Lists active entries without a run. One in published results is a "did not start" result, and is excluded. */
function listOpenEntries(manager: EntityManager, userId: string): Promise<OpenEntry[]> {
  return manager.sql`
    SELECT entry.id, entry.trial_id AS "trialId", trial.event_id AS "eventId"
    FROM entries entry
    JOIN trials trial ON trial.id = entry.trial_id
    WHERE entry.handler_id = ${userId} AND NOT EXISTS (SELECT FROM runs run WHERE run.entry_id = entry.id)
      AND (entry.status = 'submitted' OR (entry.status = 'accepted' AND NOT trial.results_published))
    ORDER BY trial.event_id`;
}

@Injectable()
export class AccountDeletionService {
  private readonly logger = new Logger(AccountDeletionService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly mailService: MailService,
    private readonly startListsService: StartListsService,
    private readonly usersService: UsersService,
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
    const { email, language } = await this.usersService.getProfile(userId);
    await this.dataSource.transaction(async (manager) => {
      await this.assertNotOnlyAdmin(manager, userId);
      await this.withdrawOpenEntries(manager, userId);
      await eraseUser(manager, userId, email, this.clock.now());
    });
    await this.mailConfirmation(email, language);
  }

  private async assertNotOnlyAdmin(manager: EntityManager, userId: string): Promise<void> {
    for (const membership of await manager.find(Membership, { where: { userId }, order: { orgId: 'ASC' } })) {
      await lockOrganisation(manager, membership);
    }
    const clubs = await this.listBlockingClubs(userId, manager);
    if (clubs.length > 0) {
      throw new ProblemException('ACCOUNT_IS_ONLY_ADMIN', `The user is the only admin of ${clubs.length} club(s).`, {
        params: { clubNames: clubs.map((club) => club.name).join(', ') },
      });
    }
  }

  private async withdrawOpenEntries(manager: EntityManager, userId: string): Promise<void> {
    const eventIds = new Set((await listOpenEntries(manager, userId)).map((entry) => entry.eventId));
    for (const eventId of eventIds) {
      const event = await lockEvent(manager, eventId);
      // Read again under the lock, because a run may have been recorded meanwhile.
      const entries = (await listOpenEntries(manager, userId)).filter((entry) => entry.eventId === eventId);
      await manager.update(Entry, { id: In(entries.map((entry) => entry.id)) }, { status: 'withdrawn' });
      await this.startListsService.syncWithEntries(
        manager,
        entries.map((entry) => entry.trialId),
      );
      await finishEventIfComplete(manager, event, this.clock.now());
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
