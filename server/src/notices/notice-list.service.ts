import { Injectable } from '@nestjs/common';
import { DataSource, IsNull } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { idSchema } from '../common/common.schemas.js';
import { createPage, parseCursor } from '../common/pagination.js';
import { Notice } from './notice.entity.js';
import type { NoticeListQuery, NoticePage } from './notices.schemas.js';
import { renderNotice } from './render-notice.js';

const sortKeySchema = z.tuple([z.iso.datetime(), idSchema]);

@Injectable()
export class NoticeListService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Lists the user's notices, newest first. */
  async listNotices(userId: string, { language, cursor, limit }: NoticeListQuery): Promise<NoticePage> {
    const query = this.dataSource.manager
      .createQueryBuilder(Notice, 'notice')
      .where({ userId })
      .orderBy({ 'notice.createdAt': 'DESC', 'notice.id': 'DESC' })
      .limit(limit + 1);
    if (cursor) {
      const [createdAt, id] = parseCursor(cursor, sortKeySchema);
      query.andWhere('(notice.createdAt, notice.id) < (:createdAt, :id)', { createdAt, id });
    }
    const items = (await query.getMany()).map((notice) => ({
      id: notice.id,
      isRead: notice.readAt !== null,
      createdAt: notice.createdAt,
      ...renderNotice(notice, language),
    }));
    return createPage(items, limit, (item) => [item.createdAt, item.id]);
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
