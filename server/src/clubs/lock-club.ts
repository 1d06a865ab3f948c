import type { EntityManager } from 'typeorm';
import { Club } from './club.entity.js';

/** Locks a club's row until the transaction ends. */
export function lockClub(manager: EntityManager, clubId: string): Promise<Club> {
  return manager.findOneOrFail(Club, { where: { id: clubId }, lock: { mode: 'for_no_key_update' } });
}
