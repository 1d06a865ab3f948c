import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { listEnteredHandlerIds } from '../events/entered-handlers.js';
import { Event } from '../events/event.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { NoticesService } from '../notices/notices.service.js';
import { type RateLimitPolicy, RateLimitsService } from '../rate-limits/rate-limits.service.js';
import type { MessageReceipt } from './entry-review.schemas.js';

const MESSAGES_PER_EVENT: RateLimitPolicy = { name: 'organiser-messages', maxCount: 10, windowSeconds: 60 * 60 };

@Injectable()
export class OrganiserMessagesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  /** Sends `message` once to each handler with a submitted or accepted entry in the event. */
  async sendMessage(userId: string, eventId: string, message: string): Promise<MessageReceipt> {
    const event = await this.dataSource.manager.findOneOrFail(Event, {
      where: { id: eventId },
      relations: { club: true },
    });
    await this.accessService.assertPermission(userId, event.clubId, 'events:manage');
    await this.rateLimitsService.consumeQuota(MESSAGES_PER_EVENT, eventId);

    return this.dataSource.transaction(async (manager) => {
      const handlerIds = await listEnteredHandlerIds(manager, eventId);
      const params = { eventId, eventTitle: event.title, clubName: event.club.name, message };
      await this.noticesService.sendNoticeToUsers(manager, handlerIds, { type: 'organiser_message', params });
      return { recipientCount: handlerIds.length };
    });
  }
}
