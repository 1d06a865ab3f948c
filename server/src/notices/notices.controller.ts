import { Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { NoticeListService } from './notice-list.service.js';
import {
  type NoticeListQuery,
  noticeListQuerySchema,
  type NoticePage,
  noticePageSchema,
  type UnreadNoticeCount,
  unreadNoticeCountSchema,
} from './notices.schemas.js';

@Controller('notices')
export class NoticesController {
  constructor(private readonly noticeListService: NoticeListService) {}

  @Get()
  @RespondsWith(noticePageSchema)
  listNotices(
    @CurrentUserId() userId: string,
    @Query({ schema: noticeListQuerySchema }) query: NoticeListQuery,
  ): Promise<NoticePage> {
    return this.noticeListService.listNotices(userId, query);
  }

  @Get('unread-count')
  @RespondsWith(unreadNoticeCountSchema)
  async getUnreadNoticeCount(@CurrentUserId() userId: string): Promise<UnreadNoticeCount> {
    return { count: await this.noticeListService.countUnreadNotices(userId) };
  }

  @Post('read')
  @RespondsWithNoContent()
  markAllNoticesRead(@CurrentUserId() userId: string): Promise<void> {
    return this.noticeListService.markAllNoticesRead(userId);
  }

  @Post(':id/read')
  @RespondsWithNoContent()
  markNoticeRead(@CurrentUserId() userId: string, @IdParam() noticeId: string): Promise<void> {
    return this.noticeListService.markNoticeRead(userId, noticeId);
  }
}
