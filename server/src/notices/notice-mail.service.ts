import { Inject, Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Language } from '../common/common.schemas.js';
import { CONFIGURATION, type Configuration } from '../configuration/configuration.js';
import { getTranslator } from '../i18n/translator.js';
import { JobsService } from '../jobs/jobs.service.js';
import type { MailContent } from '../mail/mail-template.js';
import { isRecipientRejected, MailService } from '../mail/mail.service.js';
import type { NoticeParams } from './notice-types.js';
import { Notice } from './notice.entity.js';
import { renderNotice } from './render-notice.js';

export const MAIL_QUEUE = 'mail';

export interface NoticeMailJob {
  noticeId: string;
}

export interface InvitationMailJob {
  membershipId: string;
  language: Language;
}

/** Handles the mail queue. The address is read at delivery, so a deleted account or invitation receives nothing. */
@Injectable()
export class NoticeMailService implements OnModuleInit {
  private readonly logger = new Logger(NoticeMailService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly jobsService: JobsService,
    private readonly mailService: MailService,
    @Inject(CONFIGURATION) private readonly configuration: Configuration,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerQueue(MAIL_QUEUE, (job: NoticeMailJob | InvitationMailJob) =>
      'noticeId' in job ? this.mailNotice(job) : this.mailInvitation(job),
    );
  }

  private async mailNotice({ noticeId }: NoticeMailJob): Promise<void> {
    const notice = await this.dataSource.manager.findOne(Notice, {
      where: { id: noticeId },
      relations: { user: true },
    });
    if (!notice?.user.email) return;

    const { email, language, mutedNoticeCategories } = notice.user;
    const { category, title, body, path } = renderNotice(notice, language);
    if (category !== 'security' && mutedNoticeCategories.includes(category)) return;

    const t = getTranslator(language);
    await this.deliverMail(email, {
      subject: title,
      paragraphs: [body],
      link: this.createLink(path, language),
      footer: category === 'security' ? undefined : t('notices.mail.preferences'),
    });
  }

  private async mailInvitation({ membershipId, language }: InvitationMailJob): Promise<void> {
    const [invitation]: (NoticeParams['invitation_received'] & { email: string })[] = await this.dataSource.sql`
      SELECT membership.invited_email AS email, membership.role, coalesce(club.name, federation.name) AS "orgName"
      FROM memberships membership
      LEFT JOIN clubs club ON club.id = membership.org_id
      LEFT JOIN federations federation ON federation.id = membership.org_id
      WHERE membership.id = ${membershipId} AND membership.status = 'invited'`;
    if (!invitation) return;

    const t = getTranslator(language);
    const { title, body, path } = renderNotice({ type: 'invitation_received', params: invitation }, language);
    await this.deliverMail(invitation.email, {
      subject: title,
      paragraphs: [body, t('notices.mail.createAccount')],
      link: this.createLink(path, language),
    });
  }

  private createLink(path: string, language: Language): MailContent['link'] {
    return { label: getTranslator(language)('notices.mail.open'), url: new URL(path, this.configuration.APP_URL).href };
  }

  private async deliverMail(address: string, content: MailContent): Promise<void> {
    try {
      await this.mailService.sendMail(address, content);
    } catch (error) {
      if (!isRecipientRejected(error)) throw error;
      this.logger.warn('The SMTP host permanently rejected a recipient. The job is not retried.');
    }
  }
}
