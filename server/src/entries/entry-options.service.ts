import { Injectable } from '@nestjs/common';
import { Any, DataSource, IsNull, Not } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Level } from '../common/common.schemas.js';
import type { Dog } from '../dogs/dog.entity.js';
import { listOwnDogs } from '../dogs/own-dog.js';
import { getPhotoUrl } from '../dogs/photo-url.js';
import { Event } from '../events/event.entity.js';
import { Trial } from '../events/trial.entity.js';
import { loadDogRecords } from './dog-records.js';
import { checkEligibility } from './eligibility.js';
import { toEnteredEvent } from './entered-event.js';
import type { EntryOptions, TrialOption } from './entries.schemas.js';
import { countEntriesByTrial } from './entry-counts.js';
import { areEntriesOpen } from './entry-window.js';
import { Entry } from './entry.entity.js';
import { Participant } from './participant.entity.js';
import { TRIAL_ORDER } from './trial-order.js';

interface LatestEntry {
  dogId: string;
  level: Level;
  handlerName: string | null;
}

/** Previews eligibility for the entry form. */
@Injectable()
export class EntryOptionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async getEntryOptions(userId: string, eventId: string): Promise<EntryOptions> {
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const [event, dogs, trials] = await Promise.all([
      manager.findOneOrFail(Event, { where: { id: eventId, status: Not('draft') }, relations: { federation: true } }),
      listOwnDogs(manager, userId),
      manager.find(Trial, { where: { eventId, cancellationReason: IsNull() }, order: TRIAL_ORDER }),
    ]);
    const dogIds = dogs.map((dog) => dog.id);
    const trialIds = trials.map((trial) => trial.id);
    const [recordsByDogId, countsByTrialId, participants, entries, latestEntries] = await Promise.all([
      loadDogRecords(manager, dogIds),
      countEntriesByTrial(manager, trialIds),
      manager.findBy(Participant, { eventId, dogId: Any(dogIds) }),
      manager.findBy(Entry, { trialId: Any(trialIds), dogId: Any(dogIds) }),
      this.findLatestEntries(dogIds),
    ]);

    function createTrialOption(dog: Dog, trial: Trial): TrialOption {
      const { license, ...eligibility } = checkEligibility({
        ...recordsByDogId.get(dog.id)!,
        dog,
        trial,
        federation: event.federation,
        areEntriesOpen: areEntriesOpen(event, now),
        entryStatus: entries.find((entry) => entry.dogId === dog.id && entry.trialId === trial.id)?.status ?? null,
      });
      return { ...trial, ...countsByTrialId.get(trial.id)!, ...eligibility, licenseLevel: license?.level ?? null };
    }

    return {
      event: toEnteredEvent(event, now),
      dogs: dogs.map((dog) => {
        const trialOptions = trials
          .filter((trial) => trial.sizeCategory === dog.sizeCategory)
          .map((trial) => createTrialOption(dog, trial));
        const participant = participants.find(({ dogId }) => dogId === dog.id);
        const latestEntry = latestEntries.find(({ dogId }) => dogId === dog.id);
        return {
          ...dog,
          photoUrl: getPhotoUrl(dog),
          level: trialOptions.find((option) => option.licenseLevel)?.licenseLevel ?? latestEntry?.level ?? null,
          handlerName: (participant ?? latestEntry)?.handlerName ?? null,
          note: participant?.note ?? '',
          isInHeat: participant?.isInHeat ?? false,
          trials: trialOptions,
        };
      }),
    };
  }

  /** Returns each dog's most recently submitted entry, in any event. */
  private findLatestEntries(dogIds: string[]): Promise<LatestEntry[]> {
    return this.dataSource.sql<LatestEntry[]>`
      SELECT latest.dog_id AS "dogId", trials.level, participants.handler_name AS "handlerName"
      FROM (
        SELECT DISTINCT ON (dog_id) dog_id, trial_id, participant_id FROM entries
        WHERE dog_id = ANY(${dogIds}::uuid[])
        ORDER BY dog_id, created_at DESC, submission_index DESC
      ) AS latest
      JOIN trials ON trials.id = latest.trial_id
      JOIN participants ON participants.id = latest.participant_id`;
  }
}
