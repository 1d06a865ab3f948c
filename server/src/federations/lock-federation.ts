import type { EntityManager } from 'typeorm';
import { Federation } from './federation.entity.js';

/** Locks a federation's row until the transaction ends. */
export function lockFederation(manager: EntityManager, federationId: string): Promise<Federation> {
  return manager.findOneOrFail(Federation, { where: { id: federationId }, lock: { mode: 'for_no_key_update' } });
}
