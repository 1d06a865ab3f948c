import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Dog } from '../dogs/dog.entity.js';
import { getPhotoUrl } from '../dogs/photo-url.js';
import { isEntryActive } from '../domain/entry-status.js';
import { loadDogRecords } from '../entries/dog-records.js';
import { recheckEntry } from '../entries/eligibility.js';
import { countEntriesByTrial, getWaitlistPositions } from '../entries/entry-counts.js';
import type { Entry } from '../entries/entry.entity.js';
import { TRIAL_ORDER } from '../entries/trial-order.js';
import { Event } from '../events/event.entity.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { isEntryLocked, isTrialLocked } from './entry-locks.js';
import type { EntryReview, ReviewParticipant } from './entry-review.schemas.js';

interface ParticipantRow extends Pick<ReviewParticipant, 'id' | 'bib' | 'handlerName' | 'note' | 'isInHeat' | 'owner'> {
  dog: Omit<Dog, 'owner' | 'ownerId' | 'createdAt' | 'deletedAt'>;
  isDogDeleted: boolean;
  entries: (Pick<Entry, 'id' | 'trialId' | 'status' | 'reason'> & { hasRun: boolean })[];
}

/** Reads an event's entries for its organiser, with eligibility rechecked against the current records. */
@Injectable()
export class EntryReviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
  ) {}

  getEntryReview(userId: string, eventId: string): Promise<EntryReview> {
    // One snapshot keeps the counts, the waitlist and the rows consistent while entries arrive.
    return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
      const event = await manager.findOneOrFail(Event, { where: { id: eventId }, relations: { federation: true } });
      await this.accessService.assertPermission(userId, event.clubId, 'events:manage', manager);

      const trials = await manager.find(Trial, { where: { eventId }, order: TRIAL_ORDER });
      const trialIds = trials.map(({ id }) => id);
      const countsByTrialId = await countEntriesByTrial(manager, trialIds);
      return {
        eventTitle: event.title,
        trials: trials.map((trial) => ({
          ...trial,
          ...countsByTrialId.get(trial.id)!,
          isCancelled: trial.cancellationReason !== null,
          isLocked: isTrialLocked(event, trial),
        })),
        participants: await this.loadParticipants(manager, event, trials),
      };
    });
  }

  private async loadParticipants(manager: EntityManager, event: Event, trials: Trial[]): Promise<ReviewParticipant[]> {
    const trialsById = new Map(trials.map((trial) => [trial.id, trial]));
    const trialIds = [...trialsById.keys()];
    const rows = await this.findParticipantRows(manager, trialIds);
    const dogIds = rows.map(({ dog }) => dog.id);
    const recordsByDogId = await loadDogRecords(manager, dogIds);
    const waitlistPositions = await getWaitlistPositions(manager, trialIds);

    return rows.map(({ dog, isDogDeleted, entries, ...participant }) => {
      const eligibilityInput = { ...recordsByDogId.get(dog.id)!, dog, federation: event.federation };
      const checkedEntries = entries.map((entry) => {
        const trial = trialsById.get(entry.trialId)!;
        return { entry, trial, eligibility: recheckEntry({ ...eligibilityInput, trial }) };
      });
      const { license, vaccinationEndDate } = checkedEntries[0]!.eligibility;
      return {
        ...participant,
        dog: { ...dog, photoUrl: getPhotoUrl(dog) },
        license: license && { ...license, isApproved: license.status === 'approved' },
        vaccinationEndDate,
        entries: checkedEntries.map(({ entry, trial, eligibility }) => ({
          ...entry,
          waitlistPosition: waitlistPositions.get(entry.id) ?? null,
          warnings: isEntryActive(entry.status) && !isDogDeleted ? eligibility.warnings : [],
          isLocked: isEntryLocked(event, trial, { hasRun: entry.hasRun, isDogDeleted }),
        })),
      };
    });
  }

  /** Returns the participants in order of first submission, each with its entries in the order of `trialIds`. */
  private findParticipantRows(manager: EntityManager, trialIds: string[]): Promise<ParticipantRow[]> {
    return manager.sql<ParticipantRow[]>`
      SELECT participants.id, participants.bib, participants.handler_name AS "handlerName", participants.note,
             participants.is_in_heat AS "isInHeat", dogs.deleted_at IS NOT NULL AS "isDogDeleted", grouped.entries,
             json_build_object(
               'id', dogs.id, 'name', dogs.name, 'breed', dogs.breed, 'sex', dogs.sex, 'birthDate', dogs.birth_date,
               'microchip', dogs.microchip, 'heightCm', dogs.height_cm, 'sizeCategory', dogs.size_category,
               'photoId', dogs.photo_id
             ) AS dog,
             json_build_object('name', users.name, 'email', users.email) AS owner
      FROM (
        SELECT entries.participant_id, min(entries.submission_index) AS submission_index,
               json_agg(json_build_object(
                 'id', entries.id, 'trialId', entries.trial_id, 'status', entries.status, 'reason', entries.reason,
                 'hasRun', runs.id IS NOT NULL
               ) ORDER BY trial.index) AS entries
        FROM unnest(${trialIds}::uuid[]) WITH ORDINALITY AS trial(id, index)
        JOIN entries ON entries.trial_id = trial.id
        LEFT JOIN runs ON runs.entry_id = entries.id
        GROUP BY entries.participant_id
      ) AS grouped
      JOIN participants ON participants.id = grouped.participant_id
      JOIN dogs ON dogs.id = participants.dog_id
      JOIN users ON users.id = dogs.owner_id
      ORDER BY grouped.submission_index`;
  }
}
