import { addHours } from 'date-fns';
import { And, type EntityManager, LessThanOrEqual, MoreThan } from 'typeorm';
import { EventFollow } from '../catalogue/event-follow.entity.js';
import { toLocalDateTime } from '../common/time-zones.js';
import type { NewNotice } from '../notices/notice-types.js';

const LEAD_TIME_HOURS = 48;

/** Lists one reminder per follower of each event whose entries close within `LEAD_TIME_HOURS`. */
export async function listClosingReminders(manager: EntityManager, now: Date): Promise<NewNotice[]> {
  const entryClose = And(MoreThan(now), LessThanOrEqual(addHours(now, LEAD_TIME_HOURS)));
  const follows = await manager.find(EventFollow, {
    select: { id: true, userId: true, event: { id: true, title: true, entryClose: true, timeZone: true } },
    where: { event: { status: 'published', entryClose } },
    relations: { event: true },
  });
  return follows.map(({ userId, event }) => ({
    userId,
    type: 'entries_closing',
    params: {
      eventId: event.id,
      eventTitle: event.title,
      entryCloseLocal: toLocalDateTime(event.entryClose, event.timeZone),
    },
    deduplicationKey: `entries_closing:${event.id}:${event.entryClose.toISOString()}`,
  }));
}
