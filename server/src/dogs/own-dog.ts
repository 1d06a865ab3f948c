import { type EntityManager, IsNull } from 'typeorm';
import { Dog } from './dog.entity.js';

type ErasableField = 'breed' | 'sex' | 'birthDate' | 'microchip' | 'heightCm';

/** A dog that is not deleted. A check constraint guarantees that its erasable fields are set. */
export type ActiveDog = Dog & { [Field in ErasableField]: NonNullable<Dog[Field]> };

export async function listOwnDogs(manager: EntityManager, ownerId: string): Promise<ActiveDog[]> {
  const dogs = await manager.find(Dog, {
    where: { ownerId, deletedAt: IsNull() },
    order: { createdAt: 'ASC', name: 'ASC' },
  });
  return dogs as ActiveDog[];
}

/** Fails with NOT_FOUND for a deleted dog and for another user's dog alike. */
export async function getOwnDog(manager: EntityManager, ownerId: string, dogId: string): Promise<ActiveDog> {
  return (await manager.findOneByOrFail(Dog, { id: dogId, ownerId, deletedAt: IsNull() })) as ActiveDog;
}

/** Like `getOwnDog`, and blocks other changes to the dog until the transaction of `manager` ends. */
export async function lockOwnDog(manager: EntityManager, ownerId: string, dogId: string): Promise<ActiveDog> {
  const dog = await manager.findOneOrFail(Dog, {
    where: { id: dogId, ownerId, deletedAt: IsNull() },
    lock: { mode: 'pessimistic_write' },
  });
  return dog as ActiveDog;
}
