import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { filterByPeriod } from '../catalogue/event-filters.js';
import { Clock } from '../common/clock.js';
import { readPage } from '../common/pagination.js';
import { getPhotoUrl } from '../dogs/photo-url.js';
import { isEntryActive } from '../domain/entry-status.js';
import { Event } from '../events/event.entity.js';
import { loadDogRecords } from './dog-records.js';
import { recheckEntry } from './eligibility.js';
import { toEnteredEvent } from './entered-event.js';
import type { OwnEntriesPage, OwnEntriesQuery, OwnParticipant } from './entries.schemas.js';
import { getWaitlistPositions } from './entry-counts.js';
import { areParticipantsEditable } from './entry-window.js';
import { Entry } from './entry.entity.js';
import { IS_PARTICIPANT_LISTED_SQL } from './listed-participant.js';
import { Participant } from './participant.entity.js';
import { TRIAL_ORDER } from './trial-order.js';

const HAS_LISTED_OWN_DOG = `event.id IN (
  SELECT participants.event_id FROM participants JOIN dogs ON dogs.id = participants.dog_id
  WHERE dogs.owner_id = :userId AND ${IS_PARTICIPANT_LISTED_SQL})`;

/** Reads a handler's entries, grouped by event and dog. */
@Injectable()
export class OwnEntriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Lists upcoming events earliest first, and past ones latest first. */
  async listOwnEntries(userId: string, { period, ...pageQuery }: OwnEntriesQuery): Promise<OwnEntriesPage> {
    const now = this.clock.now();
    const query = this.dataSource.manager
      .createQueryBuilder(Event, 'event')
      .innerJoinAndSelect('event.federation', 'federation')
      .where(HAS_LISTED_OWN_DOG, { userId });
    filterByPeriod(query, period, now);
    const page = await readPage(query, 'startDate', period === 'upcoming' ? 'ASC' : 'DESC', pageQuery);
    const participants = await this.loadParticipants(this.dataSource.manager, userId, page.items);
    return {
      nextCursor: page.nextCursor,
      items: page.items.map((event) => ({
        event: toEnteredEvent(event, now),
        participants: participants.filter(({ eventId }) => eventId === event.id),
      })),
    };
  }

  /** Loads the user's dogs in `events`, each with its entries. `events` must be loaded with their `federation`. */
  async loadParticipants(
    manager: EntityManager,
    userId: string,
    events: Event[],
  ): Promise<(OwnParticipant & Pick<Participant, 'eventId'>)[]> {
    const now = this.clock.now();
    const eventsById = new Map(events.map((event) => [event.id, event]));
    const participants = await manager
      .createQueryBuilder(Participant, 'participants')
      .innerJoinAndSelect('participants.dog', 'dogs', 'dogs.ownerId = :userId', { userId })
      .where({ eventId: Any([...eventsById.keys()]) })
      .andWhere(IS_PARTICIPANT_LISTED_SQL)
      .orderBy({ 'dogs.createdAt': 'ASC', 'dogs.name': 'ASC' })
      .getMany();
    const entries = await manager.find(Entry, {
      where: { participantId: Any(participants.map(({ id }) => id)) },
      relations: { trial: true },
      order: { trial: TRIAL_ORDER },
    });
    const dogIds = participants.map(({ dogId }) => dogId);
    const recordsByDogId = await loadDogRecords(manager, dogIds);
    const submittedTrialIds = entries.filter(({ status }) => status === 'submitted').map(({ trialId }) => trialId);
    const waitlistPositions = await getWaitlistPositions(manager, submittedTrialIds);

    return participants.map(({ dog, ...participant }) => {
      const event = eventsById.get(participant.eventId)!;
      const eligibilityInput = { ...recordsByDogId.get(dog.id)!, dog, federation: event.federation };
      const showsWarnings = areParticipantsEditable(event, now);
      return {
        ...participant,
        dog: { ...dog, photoUrl: getPhotoUrl(dog) },
        entries: entries
          .filter(({ participantId }) => participantId === participant.id)
          .map((entry) => {
            const { warnings, season } = recheckEntry({ ...eligibilityInput, trial: entry.trial });
            return {
              ...entry,
              season,
              warnings: showsWarnings && isEntryActive(entry.status) ? warnings : [],
              waitlistPosition: waitlistPositions.get(entry.id) ?? null,
            };
          }),
      };
    });
  }
}
