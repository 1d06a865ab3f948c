import { StartPosition } from '../../src/start-lists/start-position.entity.js';
import type { TestServer } from './test-server.js';

/** Returns the entry ids of a trial's stored start list, in running order. */
export async function findStartOrder(server: TestServer, trialId: string) {
  const positions = await server.manager.find(StartPosition, { where: { trialId }, order: { order: 'ASC' } });
  return positions.map(({ entryId }) => entryId);
}
