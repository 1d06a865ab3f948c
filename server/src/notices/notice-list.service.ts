import { Injectable } from '@nestjs/common';
import { DataSource, IsNull } from 'typeorm';
import { Clock } from '../common/clock.js';
import { readPage } from '../common/pagination.js';
import { Notice } from './notice.entity.js';
import type { NoticeListQuery, NoticePage } from './notices.schemas.js';
import { renderNotice } from './render-notice.js';

@Injectable()
export class NoticeListService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Lists the user's notices, newest first. */
  async listNotices(userId: string, { language, ...pageQuery }: NoticeListQuery): Promise<NoticePage> {
    const query = this.dataSource.manager.createQueryBuilder(Notice, 'notice').where({ userId });
    const page = await readPage(query, 'createdAt', 'DESC', pageQuery);
    const items = page.items.map((notice) => ({
      id: notice.id,
      isRead: notice.readAt !== null,
      createdAt: notice.createdAt,
      ...renderNotice(notice, language),
    }));
    return { items, nextCursor: page.nextCursor };
  }

  countUnreadNotices(userId: string): Promise<number> {
    return this.dataSource.manager.countBy(Notice, { userId, readAt: IsNull() });
  }

  async markNoticeRead(userId: string, noticeId: string): Promise<void> {
    const notice = await this.dataSource.manager.findOneByOrFail(Notice, { id: noticeId, userId });
    await this.dataSource.manager.update(Notice, noticeId, { readAt: notice.readAt ?? this.clock.now() });
  }

  async markAllNoticesRead(userId: string): Promise<void> {
    await this.dataSource.manager.update(Notice, { userId, readAt: IsNull() }, { readAt: this.clock.now() });
  }
}
