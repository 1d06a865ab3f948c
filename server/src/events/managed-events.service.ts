import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { readPage } from '../common/pagination.js';
import { toLocalDateTime } from '../common/time-zones.js';
import { AccessService } from '../memberships/access.service.js';
import { getEventStatus } from './event-status.js';
import { EVENT_ACTIONS, isEventActionAllowed } from './event-transitions.js';
import { findEventTrials } from './event-trials.js';
import { Event, type EventStatus } from './event.entity.js';
import { getJudgeName } from './judge-name.js';
import type { ClubEventGroup, ClubEventPage, ClubEventsQuery, ManagedEvent } from './managed-event.schemas.js';
import { getPublicationBlockers } from './publication-blockers.js';

const GROUP_STATUSES: Record<ClubEventGroup, EventStatus[]> = {
  active: ['published', 'entries_closed', 'running'],
  draft: ['draft'],
  finished: ['finished'],
  cancelled: ['cancelled'],
};

interface EventCounts {
  trialCount: number;
  submittedCount: number;
  acceptedCount: number;
  reviewableCount: number;
}

const EMPTY_COUNTS: EventCounts = { trialCount: 0, submittedCount: 0, acceptedCount: 0, reviewableCount: 0 };

/** Reads events as their organisers see them. */
@Injectable()
export class ManagedEventsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly clock: Clock,
  ) {}

  async getManagedEvent(userId: string, eventId: string): Promise<ManagedEvent> {
    const { manager } = this.dataSource;
    const event = await manager.findOneOrFail(Event, {
      where: { id: eventId },
      relations: { club: true, federation: true },
    });
    await this.accessService.assertPermission(userId, event.clubId, 'events:manage');

    const now = this.clock.now();
    const status = getEventStatus(event, now);
    const trials = await findEventTrials(manager, eventId);
    const [participantCounts] = await manager.sql<[{ dogCount: number; handlerCount: number }]>`
      SELECT count(DISTINCT dog_id) AS "dogCount", count(DISTINCT handler_id) AS "handlerCount"
      FROM entries JOIN trials ON trials.id = entries.trial_id
      WHERE trials.event_id = ${eventId} AND entries.status IN ('submitted', 'accepted')`;

    return {
      ...event,
      ...participantCounts,
      status,
      entryCloseLocal: toLocalDateTime(event.entryClose, event.timeZone),
      clubName: event.club.name,
      federationName: event.federation.name,
      allowedActions: EVENT_ACTIONS.filter((action) => isEventActionAllowed(status, action)),
      publicationBlockers: status === 'draft' ? getPublicationBlockers(event, event.club, trials.length, now) : [],
      trials: trials.map((trial) => ({ ...trial, judgeName: getJudgeName(trial) })),
    };
  }

  /** Lists active events and drafts earliest first, and the other groups latest first. */
  async listClubEvents(userId: string, clubId: string, query: ClubEventsQuery): Promise<ClubEventPage> {
    await this.accessService.assertPermission(userId, clubId, 'events:manage');

    const direction = query.group === 'active' || query.group === 'draft' ? 'ASC' : 'DESC';
    const builder = this.dataSource.manager
      .createQueryBuilder(Event, 'event')
      .where('event.clubId = :clubId', { clubId })
      .andWhere('event.status = ANY(:statuses)', { statuses: GROUP_STATUSES[query.group] });
    const page = await readPage(builder, 'startDate', direction, query);
    const countsByEventId = await this.countTrialsAndEntries(page.items.map((event) => event.id));

    return {
      items: page.items.map((event) => ({
        ...event,
        ...(countsByEventId.get(event.id) ?? EMPTY_COUNTS),
        status: getEventStatus(event, this.clock.now()),
        entryCloseLocal: toLocalDateTime(event.entryClose, event.timeZone),
      })),
      nextCursor: page.nextCursor,
      groupCounts: await this.countEventsByGroup(clubId),
    };
  }

  private async countTrialsAndEntries(eventIds: string[]): Promise<Map<string, EventCounts>> {
    const rows = await this.dataSource.manager.sql<(EventCounts & { eventId: string })[]>`
      SELECT event_id AS "eventId", count(*) AS "trialCount", sum(submitted)::int AS "submittedCount",
        sum(accepted)::int AS "acceptedCount", sum(least(submitted, entry_limit - accepted))::int AS "reviewableCount"
      FROM trials CROSS JOIN LATERAL (
        SELECT count(*) FILTER (WHERE status = 'submitted') AS submitted,
          count(*) FILTER (WHERE status = 'accepted') AS accepted
        FROM entries WHERE entries.trial_id = trials.id
      ) entry_counts
      WHERE event_id = ANY(${eventIds})
      GROUP BY event_id`;
    return new Map(rows.map((row) => [row.eventId, row]));
  }

  private async countEventsByGroup(clubId: string): Promise<Record<ClubEventGroup, number>> {
    const [groupCounts] = await this.dataSource.manager.sql<[Record<ClubEventGroup, number>]>`
      SELECT count(*) FILTER (WHERE status = ANY(${GROUP_STATUSES.active})) AS active,
        count(*) FILTER (WHERE status = ANY(${GROUP_STATUSES.draft})) AS draft,
        count(*) FILTER (WHERE status = ANY(${GROUP_STATUSES.finished})) AS finished,
        count(*) FILTER (WHERE status = ANY(${GROUP_STATUSES.cancelled})) AS cancelled
      FROM events WHERE club_id = ${clubId}`;
    return groupCounts;
  }
}
