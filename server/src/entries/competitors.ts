import type { EntityManager } from 'typeorm';
import { HANDLER_NAME_SQL } from './handler-name.js';

/** A participant as a start list names it. */
export interface Competitor {
  participantId: string;
  bib: number | null;
  dogName: string;
  breed: string | null;
  handlerId: string;
  /** Who runs the dog. Null when the owner's account is deleted. */
  handlerName: string | null;
  isInHeat: boolean;
}

/** Loads each of `participantIds` once, however many entries it has. */
export async function loadCompetitors(
  manager: EntityManager,
  participantIds: string[],
): Promise<Map<string, Competitor>> {
  const competitors = await manager.sql<Competitor[]>`
    SELECT participants.id AS "participantId", participants.bib, dogs.name AS "dogName", dogs.breed,
      users.id AS "handlerId", ${() => HANDLER_NAME_SQL} AS "handlerName", participants.is_in_heat AS "isInHeat"
    FROM unnest(${[...new Set(participantIds)]}::uuid[]) AS selected(id)
    JOIN participants USING (id)
    JOIN dogs ON dogs.id = participants.dog_id
    JOIN users ON users.id = dogs.owner_id`;
  return new Map(competitors.map((competitor) => [competitor.participantId, competitor]));
}
