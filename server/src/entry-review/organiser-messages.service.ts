import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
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
      const recipients = await manager.sql<{ handlerId: string }[]>`
        SELECT DISTINCT entries.handler_id AS "handlerId"
        FROM trials
        JOIN entries ON entries.trial_id = trials.id AND entries.status IN ('submitted', 'accepted')
        JOIN users ON users.id = entries.handler_id AND users.deleted_at IS NULL
        WHERE trials.event_id = ${eventId}`;
      const params = { eventId, eventTitle: event.title, clubName: event.club.name, message };
      await this.noticesService.sendNotices(
        manager,
        recipients.map(({ handlerId }) => ({ userId: handlerId, type: 'organiser_message', params })),
      );
      return { recipientCount: recipients.length };
    });
  }
}
