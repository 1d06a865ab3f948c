import { type EntityManager, In, IsNull } from 'typeorm';
import { Entry } from '../entries/entry.entity.js';
import { Participant } from '../entries/participant.entity.js';
import { License } from '../licenses/license.entity.js';
import { DogPhoto } from './dog-photo.entity.js';
import { Dog } from './dog.entity.js';
import { HealthRecord } from './health-record.entity.js';

/**
 * Marks `dogIds` as deleted, erases all that past results do not show, and withdraws their pending licenses and
 * unreviewed entries. The caller first refuses or withdraws future entries.
 */
export async function eraseDogs(manager: EntityManager, dogIds: string[], now: Date): Promise<void> {
  const dogId = In(dogIds);
  await manager.update(
    Dog,
    { id: dogId, deletedAt: IsNull() },
    { breed: null, sex: null, birthDate: null, microchip: null, heightCm: null, photoId: null, deletedAt: now },
  );
  await manager.delete(DogPhoto, { dogId });
  await manager.delete(HealthRecord, { dogId });
  await manager.update(License, { dogId, status: 'pending' }, { status: 'withdrawn' });
  await manager.update(Entry, { dogId, status: 'submitted' }, { status: 'withdrawn' });
  await manager.update(Participant, { dogId }, { note: '', isInHeat: false });
}
