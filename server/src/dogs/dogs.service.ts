import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { assertNoLostUpdate } from '../common/lost-update.js';
import { isConstraintViolation } from '../database/database-errors.js';
import { lockEnteredEvents } from '../events/lock-entered-events.js';
import { ProblemException } from '../problems/problem.exception.js';
import { describeDog, describeDogs } from './describe-dogs.js';
import { DogPhoto } from './dog-photo.entity.js';
import { Dog } from './dog.entity.js';
import type { DogChanges, NewDog, OwnDog, OwnDogList } from './dogs.schemas.js';
import { encodePhoto } from './encode-photo.js';
import { getOwnDog, listOwnDogs, lockOwnDog } from './own-dog.js';
import { assertDateNotInFuture } from './past-date.js';

function rethrowDuplicateMicrochip(error: unknown): never {
  if (!isConstraintViolation(error, 'dogs_microchip_key')) throw error;
  throw new ProblemException('MICROCHIP_ALREADY_REGISTERED', 'microchip belongs to another dog.', {
    field: 'microchip',
  });
}

function assertLockedFieldsUnchanged(dog: OwnDog, changes: DogChanges): void {
  const { sizeCategory = dog.sizeCategory, microchip = dog.microchip } = changes;
  if (dog.hasFutureEntries && sizeCategory !== dog.sizeCategory) {
    throw new ProblemException('SIZE_CATEGORY_LOCKED', `Dog ${dog.id} has future entries.`, { field: 'sizeCategory' });
  }
  if (dog.isMicrochipLocked && microchip !== dog.microchip) {
    throw new ProblemException('MICROCHIP_LOCKED', `Dog ${dog.id} has future entries or an approved license.`, {
      field: 'microchip',
    });
  }
}

/** Each photo gets a new id, so that a photo's URL can be cached without expiry. */
async function replacePhoto(manager: EntityManager, dogId: string, jpegData: Buffer | undefined): Promise<void> {
  await manager.delete(DogPhoto, { dogId });
  const photo = jpegData && (await manager.save(DogPhoto, { dogId, jpegData }));
  await manager.update(Dog, dogId, { photoId: photo?.id ?? null });
}

@Injectable()
export class DogsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listDogs(ownerId: string): Promise<OwnDogList> {
    const { manager } = this.dataSource;
    return { items: await describeDogs(manager, await listOwnDogs(manager, ownerId), this.clock.now()) };
  }

  async getDog(ownerId: string, dogId: string): Promise<OwnDog> {
    const { manager } = this.dataSource;
    return describeDog(manager, await getOwnDog(manager, ownerId, dogId), this.clock.now());
  }

  async getPhotoData(photoId: string): Promise<Buffer> {
    const { jpegData } = await this.dataSource.manager.findOneByOrFail(DogPhoto, { id: photoId });
    return jpegData;
  }

  async createDog(ownerId: string, newDog: NewDog, photo?: Buffer): Promise<OwnDog> {
    const now = this.clock.now();
    assertDateNotInFuture('birthDate', newDog.birthDate, now);
    const jpegData = photo && (await encodePhoto(photo));

    const dogId = await this.dataSource.transaction(async (manager) => {
      const { id } = await manager.save(Dog, { ...newDog, ownerId, createdAt: now }).catch(rethrowDuplicateMicrochip);
      if (jpegData) await replacePhoto(manager, id, jpegData);
      return id;
    });
    return this.getDog(ownerId, dogId);
  }

  async updateDog(ownerId: string, dogId: string, changes: DogChanges, photo?: Buffer): Promise<OwnDog> {
    const now = this.clock.now();
    const { base, shouldRemovePhoto, ...fields } = changes;
    if (fields.birthDate) assertDateNotInFuture('birthDate', fields.birthDate, now);
    const jpegData = photo && (await encodePhoto(photo));

    await this.dataSource.transaction(async (manager) => {
      await lockEnteredEvents(manager, ownerId);
      const dog = await describeDog(manager, await lockOwnDog(manager, ownerId, dogId), now);
      assertNoLostUpdate(dog, base, fields);
      assertLockedFieldsUnchanged(dog, fields);
      await manager.save(Dog, { id: dogId, ...fields }).catch(rethrowDuplicateMicrochip);
      if (jpegData || shouldRemovePhoto) await replacePhoto(manager, dogId, jpegData);
    });
    return this.getDog(ownerId, dogId);
  }
}
