import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { EventDetailService } from './event-detail.service.js';
import { EventFollow } from './event-follow.entity.js';

/** Both operations are idempotent, so that the app can repeat them after a timeout. */
@Injectable()
export class EventFollowsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly eventDetailService: EventDetailService,
  ) {}

  async followEvent(userId: string, eventId: string): Promise<void> {
    await this.eventDetailService.getVisibleEvent(userId, eventId);
    await this.dataSource
      .createQueryBuilder()
      .insert()
      .into(EventFollow)
      .values({ userId, eventId })
      .orIgnore()
      .execute();
  }

  async unfollowEvent(userId: string, eventId: string): Promise<void> {
    await this.dataSource.manager.delete(EventFollow, { userId, eventId });
  }
}
