import { type EntityManager, IsNull } from 'typeorm';
import { User } from './user.entity.js';

/** Locks a user's row until the transaction ends. Fails with NOT_FOUND for a deleted account. */
export function lockUser(manager: EntityManager, userId: string): Promise<User> {
  return manager.findOneOrFail(User, {
    where: { id: userId, deletedAt: IsNull() },
    lock: { mode: 'for_no_key_update' },
  });
}
