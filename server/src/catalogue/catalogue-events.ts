import type { EntityManager } from 'typeorm';
import { toLocalDateTime } from '../common/time-zones.js';
import { getEventStatus, isEventUpcoming } from '../events/event-status.js';
import type { Event } from '../events/event.entity.js';
import type { CatalogueEvent } from './catalogue.schemas.js';

type RelatedFields = Pick<CatalogueEvent, 'clubName' | 'federationShortName' | 'levels' | 'isEntered' | 'isFollowed'>;

/** Adds to each event the fields of its catalogue card, as `userId` sees them, in one query. */
export async function loadCatalogueEvents(
  manager: EntityManager,
  events: Event[],
  userId: string | null,
  now: Date,
): Promise<CatalogueEvent[]> {
  const rows = await manager.sql<({ id: string } & RelatedFields)[]>`
    SELECT events.id, clubs.name AS "clubName", federations.short_name AS "federationShortName",
           ARRAY(
             SELECT DISTINCT level FROM trials WHERE event_id = events.id AND cancellation_reason IS NULL ORDER BY level
           ) AS levels,
           EXISTS (
             SELECT FROM dogs
             JOIN participants ON participants.dog_id = dogs.id AND participants.event_id = events.id
             JOIN entries ON entries.participant_id = participants.id AND entries.status IN ('submitted', 'accepted')
             WHERE dogs.owner_id = ${userId}
           ) AS "isEntered",
           EXISTS (SELECT FROM event_follows WHERE event_id = events.id AND user_id = ${userId}) AS "isFollowed"
    FROM events
    JOIN clubs ON clubs.id = events.club_id
    JOIN federations ON federations.id = events.federation_id
    WHERE events.id = ANY(${events.map((event) => event.id)}::uuid[])`;
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  return events.flatMap((event) => {
    const relatedFields = rowsById.get(event.id);
    if (!relatedFields) return [];
    return Object.assign(relatedFields, event, {
      status: getEventStatus(event, now),
      isUpcoming: isEventUpcoming(event, now),
      isSanctioned: event.sanctionRevocationReason === null,
      entryCloseLocal: toLocalDateTime(event.entryClose, event.timeZone),
    });
  });
}
