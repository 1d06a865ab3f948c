import type { EntityManager } from 'typeorm';
import type { Dog } from '../dogs/dog.entity.js';
import { IS_PARTICIPANT_LISTED_SQL } from '../entries/listed-participant.js';
import type { Participant } from '../entries/participant.entity.js';

/** A participant with its dog and its owner. The columns are flat, because JSON columns are slow to build and to parse. */
interface ParticipantRow
  extends
    Pick<Participant, 'id' | 'dogId' | 'bib' | 'handlerName' | 'note' | 'isInHeat'>,
    Pick<Dog, 'breed' | 'birthDate' | 'microchip' | 'heightCm' | 'sizeCategory'> {
  dogName: string;
  isDogDeleted: boolean;
  ownerName: string | null;
  ownerEmail: string | null;
}

/** Returns the listed participants of an event by id. */
export async function loadParticipantRows(
  manager: EntityManager,
  eventId: string,
): Promise<Map<string, ParticipantRow>> {
  const rows = await manager.sql<ParticipantRow[]>`
    SELECT participants.id, participants.dog_id AS "dogId", participants.bib, participants.handler_name AS "handlerName",
      participants.note, participants.is_in_heat AS "isInHeat", dogs.name AS "dogName", dogs.breed,
      dogs.birth_date AS "birthDate", dogs.microchip, dogs.height_cm AS "heightCm", dogs.size_category AS "sizeCategory",
      dogs.deleted_at IS NOT NULL AS "isDogDeleted", users.name AS "ownerName", users.email AS "ownerEmail"
    FROM participants
    JOIN dogs ON dogs.id = participants.dog_id
    JOIN users ON users.id = dogs.owner_id
    WHERE participants.event_id = ${eventId} AND ${() => IS_PARTICIPANT_LISTED_SQL}`;
  return new Map(rows.map((row) => [row.id, row]));
}
