import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Dog } from '../dogs/dog.entity.js';
import { lockOwnDog } from '../dogs/own-dog.js';
import { lockEvent } from '../events/lock-event.js';
import { ProblemException } from '../problems/problem.exception.js';
import type { ParticipantChanges } from './entries.schemas.js';
import { areParticipantsEditable } from './entry-window.js';
import { Participant } from './participant.entity.js';

/** Writes the details that all of a dog's entries in one event share. */
@Injectable()
export class ParticipantsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async updateParticipant(userId: string, participantId: string, changes: ParticipantChanges): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { eventId, dogId } = await manager.findOneByOrFail(Participant, { id: participantId });
      const event = await lockEvent(manager, eventId);
      const dog = await lockOwnDog(manager, userId, dogId);
      if (!areParticipantsEditable(event, this.clock.now())) {
        throw new ProblemException('ENTRY_EVENT_ENDED', `Event ${eventId} has ended.`);
      }
      await this.saveParticipant(manager, eventId, dog, changes);
    });
  }

  /** Creates or updates the participant. An omitted field keeps its value. The caller holds the event's lock. */
  async saveParticipant(
    manager: EntityManager,
    eventId: string,
    dog: Dog,
    { handlerName, note, isInHeat }: ParticipantChanges,
  ): Promise<Participant> {
    if (isInHeat && dog.sex !== 'F') {
      throw new ProblemException('IN_HEAT_REQUIRES_FEMALE', `isInHeat is true, but dog ${dog.id} is not female.`, {
        field: 'isInHeat',
      });
    }
    const key = { eventId, dogId: dog.id };
    const participant = (await manager.findOneBy(Participant, key)) ?? manager.create(Participant, key);
    manager.merge(Participant, participant, { handlerName: handlerName === '' ? null : handlerName, note, isInHeat });
    return manager.save(participant);
  }
}
