import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Event } from '../events/event.entity.js';
import { EVENT_LIMITS } from '../domain/event-limits.js';
import { lockEvent } from '../events/lock-event.js';
import { AccessService } from '../memberships/access.service.js';
import type { NoticeContent } from '../notices/notice-types.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import type { FederationCalendar, SanctionedEvent } from './federation-calendar.schemas.js';
import { Federation } from './federation.entity.js';

@Injectable()
export class FederationCalendarService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
  ) {}

  /** Lists the events with a day in `month` (`yyyy-MM`). A cancelled or unsanctioned event clashes with nothing. */
  async getCalendar(userId: string, federationId: string, month: string): Promise<FederationCalendar> {
    await this.accessService.assertPermission(userId, federationId, 'federation:manage');
    const firstDate = `${month}-01`;
    const items: SanctionedEvent[] = await this.dataSource.sql`
      SELECT event.id, event.title, event.start_date AS "startDate", event.end_date AS "endDate", event.venue,
             event.region, club.name AS "clubName", event.status = 'cancelled' AS "isCancelled",
             event.sanction_revocation_reason AS "sanctionRevocationReason",
             ARRAY(
               SELECT json_build_object('title', other.title, 'startDate', other.start_date, 'endDate', other.end_date)
               FROM events other
               WHERE event.status <> 'cancelled' AND event.sanction_revocation_reason IS NULL
                 AND other.status NOT IN ('draft', 'cancelled') AND other.sanction_revocation_reason IS NULL
                 AND other.federation_id = event.federation_id AND other.id <> event.id
                 AND other.start_date <= event.end_date AND other.end_date >= event.start_date
                 AND other.start_date > event.start_date - ${EVENT_LIMITS.dayCount}::int -- bounds the index scan
                 AND other.country = event.country
                 AND normalize_search_text(other.region) = normalize_search_text(event.region)
               ORDER BY other.start_date, other.title
             ) AS clashes
      FROM events event
      JOIN clubs club ON club.id = event.club_id
      WHERE event.federation_id = ${federationId} AND event.status <> 'draft'
        AND event.end_date >= ${firstDate} AND event.start_date < ${firstDate}::date + interval '1 month'
      ORDER BY event.start_date, event.region, event.title`;
    return { items };
  }

  /** Revokes the event's sanction with `reason`, or restores it when `reason` is null. */
  setSanctionRevocation(userId: string, eventId: string, reason: string | null): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const event = await lockEvent(manager, eventId);
      await this.accessService.assertPermission(userId, event.federationId, 'federation:manage', manager);
      if (event.status === 'draft') throw new ProblemException('NOT_FOUND', `Event ${eventId} is not on the calendar.`);
      if ((event.sanctionRevocationReason === null) === (reason === null)) {
        throw new ProblemException(
          'SANCTION_ALREADY_DECIDED',
          `The sanction of event ${eventId} already has that state.`,
        );
      }
      await manager.update(Event, eventId, { sanctionRevocationReason: reason });

      const federation = await manager.findOneByOrFail(Federation, { id: event.federationId });
      const params = { eventId, eventTitle: event.title, federationName: federation.name };
      const content: NoticeContent =
        reason === null
          ? { type: 'sanction_restored', params }
          : { type: 'sanction_revoked', params: { ...params, reason } };
      const organiserIds = await this.accessService.listPermittedUserIds(manager, event.clubId, 'events:manage');
      await this.noticesService.sendNoticeToUsers(manager, organiserIds, content);
    });
  }
}
