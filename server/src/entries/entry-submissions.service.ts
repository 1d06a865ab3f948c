import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { Dog } from '../dogs/dog.entity.js';
import { lockOwnDog } from '../dogs/own-dog.js';
import { isEntryActive } from '../domain/entry-status.js';
import type { Event } from '../events/event.entity.js';
import { lockEvent } from '../events/lock-event.js';
import { Trial } from '../events/trial.entity.js';
import { Federation } from '../federations/federation.entity.js';
import { NoticesService } from '../notices/notices.service.js';
import type { ProblemCode } from '../problems/problem-codes.js';
import { ProblemException } from '../problems/problem.exception.js';
import { lockUser } from '../users/lock-user.js';
import { loadDogRecords } from './dog-records.js';
import { checkEligibility, type EligibilityBlocker } from './eligibility.js';
import type { EntrySubmission, OwnParticipant } from './entries.schemas.js';
import { assertBelowMaximumEntryCount } from './entry-capacity.js';
import { countEntriesByTrial } from './entry-counts.js';
import { areEntriesOpen } from './entry-window.js';
import { Entry } from './entry.entity.js';
import { OwnEntriesService } from './own-entries.service.js';
import { ParticipantsService } from './participants.service.js';

const BLOCKER_CODES: Record<EligibilityBlocker, ProblemCode> = {
  entries_closed: 'ENTRIES_CLOSED',
  trial_cancelled: 'ENTRY_TRIAL_CANCELLED',
  already_entered: 'ENTRY_ALREADY_EXISTS',
  entry_rejected: 'ENTRY_REJECTED',
  size_mismatch: 'ENTRY_SIZE_MISMATCH',
  vaccination_missing: 'ENTRY_VACCINATION_MISSING',
  license_missing: 'ENTRY_LICENSE_MISSING',
  license_pending: 'ENTRY_LICENSE_PENDING',
};

interface SubmissionContext {
  event: Event;
  dog: Dog;
  trials: Trial[];
  existingEntries: Entry[];
}

@Injectable()
export class EntrySubmissionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly noticesService: NoticesService,
    private readonly participantsService: ParticipantsService,
    private readonly ownEntriesService: OwnEntriesService,
  ) {}

  /**
   * Enters one dog in all of `trialIds` or in none, and returns the dog with those entries.
   * A repeat, in which every trial is already entered, returns the stored entries, even after entries close.
   */
  submitEntries(userId: string, submission: EntrySubmission): Promise<OwnParticipant> {
    return this.dataSource.transaction(async (manager) => {
      const context = await this.loadContext(manager, userId, submission);
      const { event, dog, trials, existingEntries } = context;

      const isRepeat = existingEntries.filter(({ status }) => isEntryActive(status)).length === trials.length;
      if (isRepeat) {
        if (areEntriesOpen(event, this.clock.now())) {
          await this.participantsService.saveParticipant(manager, event.id, dog, submission);
        }
        return this.loadReceipt(manager, context);
      }

      await this.assertEligible(manager, context);
      const participant = await this.participantsService.saveParticipant(manager, event.id, dog, submission);
      await this.insertEntries(manager, context, participant.id);
      const receipt = await this.loadReceipt(manager, context);
      await this.noticesService.sendNotices(manager, [
        {
          userId,
          type: 'entry_submitted',
          params: {
            eventId: event.id,
            eventTitle: event.title,
            dogName: dog.name,
            trialCount: trials.length,
            waitlistedCount: receipt.entries.filter(({ waitlistPosition }) => waitlistPosition !== null).length,
          },
        },
      ]);
      return receipt;
    });
  }

  private async loadContext(
    manager: EntityManager,
    userId: string,
    { dogId, trialIds }: EntrySubmission,
  ): Promise<SubmissionContext> {
    const { eventId } = await manager.findOneByOrFail(Trial, { id: Any(trialIds) });
    // `lockEnteredEvents` relies on this lock to keep the user's set of events fixed.
    await lockUser(manager, userId);
    const event = await lockEvent(manager, eventId);
    if (event.status === 'draft') throw new ProblemException('NOT_FOUND', 'trialIds name no published trial.');
    event.federation = await manager.findOneByOrFail(Federation, { id: event.federationId });

    const dog = await lockOwnDog(manager, userId, dogId);
    const trials = await manager.findBy(Trial, { id: Any(trialIds), eventId });
    if (trials.length !== new Set(trialIds).size) {
      throw new ProblemException('FIELD_INVALID', 'trialIds must all be trials of one event.', { field: 'trialIds' });
    }
    return { event, dog, trials, existingEntries: await manager.findBy(Entry, { dogId, trialId: Any(trialIds) }) };
  }

  private async assertEligible(
    manager: EntityManager,
    { event, dog, trials, existingEntries }: SubmissionContext,
  ): Promise<void> {
    const recordsByDogId = await loadDogRecords(manager, [dog.id]);
    const trialIds = trials.map(({ id }) => id);
    const countsByTrialId = await countEntriesByTrial(manager, trialIds);

    for (const trial of trials) {
      const [blocker] = checkEligibility({
        ...recordsByDogId.get(dog.id)!,
        dog,
        trial,
        federation: event.federation,
        areEntriesOpen: areEntriesOpen(event, this.clock.now()),
        entryStatus: existingEntries.find(({ trialId }) => trialId === trial.id)?.status ?? null,
      }).blockers;
      if (blocker) {
        throw new ProblemException(BLOCKER_CODES[blocker], `Dog ${dog.id} cannot enter trial ${trial.id}: ${blocker}.`);
      }
      assertBelowMaximumEntryCount(trial.id, countsByTrialId.get(trial.id)!);
    }
  }

  /** A withdrawn entry's row is reused, at the end of the submission order. */
  private async insertEntries(
    manager: EntityManager,
    { dog, trials }: SubmissionContext,
    participantId: string,
  ): Promise<void> {
    await manager.sql`
      INSERT INTO entries (trial_id, dog_id, handler_id, participant_id, status, created_at)
      SELECT trial_id, ${dog.id}, ${dog.ownerId}, ${participantId}, 'submitted', ${this.clock.now()}
      FROM unnest(${trials.map(({ id }) => id)}::uuid[]) AS trial_id
      ON CONFLICT (trial_id, dog_id) DO UPDATE
      SET status = 'submitted', reason = NULL, created_at = excluded.created_at,
          submission_index = excluded.submission_index`;
  }

  private async loadReceipt(
    manager: EntityManager,
    { event, dog, trials }: SubmissionContext,
  ): Promise<OwnParticipant> {
    const participants = await this.ownEntriesService.loadParticipants(manager, dog.ownerId, [event]);
    const participant = participants.find((candidate) => candidate.dog.id === dog.id)!;
    const trialIds = new Set(trials.map(({ id }) => id));
    return { ...participant, entries: participant.entries.filter(({ trial }) => trialIds.has(trial.id)) };
  }
}
