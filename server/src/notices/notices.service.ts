import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Language } from '../common/common.schemas.js';
import { JobsService } from '../jobs/jobs.service.js';
import { type InvitationMailJob, MAIL_QUEUE, type NoticeMailJob } from './notice-mail.service.js';
import type { NewNotice, NoticeContent } from './notice-types.js';

/** Every method writes in the transaction of `manager`, so that nothing is sent unless the causing write commits. */
@Injectable()
export class NoticesService {
  constructor(
    private readonly clock: Clock,
    private readonly jobsService: JobsService,
  ) {}

  /**
   * Stores `notices` and their mail jobs. Deleted accounts and repeated deduplication keys are skipped.
   * The row lock waits for a deletion in progress, and then checks `deleted_at` again.
   */
  async sendNotices(manager: EntityManager, notices: NewNotice[]): Promise<void> {
    if (notices.length === 0) return;
    const jobs: NoticeMailJob[] = await manager.sql`
      INSERT INTO notices (user_id, type, params, deduplication_key, created_at)
      SELECT notice."userId", notice.type, notice.params, notice."deduplicationKey", ${this.clock.now()}::timestamptz
      FROM jsonb_to_recordset(${JSON.stringify(notices)}::jsonb)
        AS notice("userId" uuid, type text, params jsonb, "deduplicationKey" text)
      JOIN users recipient ON recipient.id = notice."userId" AND recipient.deleted_at IS NULL
      FOR KEY SHARE OF recipient
      ON CONFLICT (user_id, deduplication_key) DO NOTHING
      RETURNING id AS "noticeId"`;
    await this.jobsService.enqueueJobs(manager, MAIL_QUEUE, jobs);
  }

  /** Sends `content` once to each distinct id in `userIds`. */
  sendNoticeToUsers(manager: EntityManager, userIds: string[], content: NoticeContent): Promise<void> {
    return this.sendNotices(
      manager,
      [...new Set(userIds)].map((userId) => ({ ...content, userId })),
    );
  }

  /** Queues the mail of an invitation whose address has no account, and therefore no notice list. */
  async sendInvitationMail(manager: EntityManager, membershipId: string, language: Language): Promise<void> {
    const job: InvitationMailJob = { membershipId, language };
    await this.jobsService.enqueueJobs(manager, MAIL_QUEUE, [job]);
  }
}
