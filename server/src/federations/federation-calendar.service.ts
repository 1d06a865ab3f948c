import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import { Event } from '../events/event.entity.js';
import { EVENT_LIMITS } from '../domain/event-limits.js';
import { isSanctioned } from '../domain/sanction.js';
import { lockEvent } from '../events/lock-event.js';
import { AccessService } from '../memberships/access.service.js';
import type { NoticeContent } from '../notices/notice-types.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import type { FederationCalendar, SanctionedEvent } from './federation-calendar.schemas.js';
import { Federation } from './federation.entity.js';

interface CalendarEvent extends Omit<SanctionedEvent, 'clashes'> {
  /** The country and the region, without case and accents. */
  regionKey: string;
}

function isOverlapping(left: CalendarEvent, right: CalendarEvent): boolean {
  return left.startDate <= right.endDate && right.startDate <= left.endDate;
}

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
    const events = await this.findEventsAround(federationId, month);
    const sanctionedEventsByRegion = groupBy(events.filter(isSanctioned), (event) => event.regionKey);
    const listClashes = (event: CalendarEvent): CalendarEvent[] =>
      sanctionedEventsByRegion.get(event.regionKey)!.filter((other) => other !== event && isOverlapping(event, other));

    return {
      items: events
        .filter((event) => event.startDate.slice(0, 7) <= month && month <= event.endDate.slice(0, 7))
        .map((event) => Object.assign(event, { clashes: isSanctioned(event) ? listClashes(event) : [] })),
    };
  }

  /** Returns the events of `month`, and those outside it that can share a day with one of them. */
  private findEventsAround(federationId: string, month: string): Promise<CalendarEvent[]> {
    const firstDate = `${month}-01`;
    // The conditions with `dayCount` only bound the index scans.
    return this.dataSource.sql<CalendarEvent[]>`
      WITH span AS (
        SELECT min(start_date) AS first_date, max(end_date) AS last_date FROM events
        WHERE federation_id = ${federationId} AND end_date >= ${firstDate}
          AND start_date < (${firstDate}::date + interval '1 month')::date
          AND start_date > ${firstDate}::date - ${EVENT_LIMITS.dayCount}::int
      )
      SELECT event.id, event.title, event.start_date AS "startDate", event.end_date AS "endDate", event.venue,
             event.region, event.country || normalize_search_text(event.region) AS "regionKey",
             club.name AS "clubName", event.status = 'cancelled' AS "isCancelled",
             event.sanction_revocation_reason AS "sanctionRevocationReason"
      FROM span
      JOIN events event ON event.start_date <= last_date AND event.end_date >= first_date
        AND event.start_date > first_date - ${EVENT_LIMITS.dayCount}::int
      JOIN clubs club ON club.id = event.club_id
      WHERE event.federation_id = ${federationId} AND event.status <> 'draft'
      ORDER BY event.start_date, event.region, event.title`;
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
