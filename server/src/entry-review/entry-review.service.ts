import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import { isEntryActive } from '../domain/entry-status.js';
import { loadDogRecords } from '../entries/dog-records.js';
import { recheckEntry } from '../entries/eligibility.js';
import { countEntriesByTrial, getWaitlistPositions } from '../entries/entry-counts.js';
import { findTrialEntries } from '../entries/trial-entries.js';
import { TRIAL_ORDER } from '../entries/trial-order.js';
import { Event } from '../events/event.entity.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { isEntryLocked, isTrialLocked } from './entry-locks.js';
import type { EntryReview, ReviewParticipant } from './entry-review.schemas.js';
import { loadParticipantRows } from './participant-rows.js';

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

  /** Returns the participants in order of first submission, each with its entries in the order of `trials`. */
  private async loadParticipants(manager: EntityManager, event: Event, trials: Trial[]): Promise<ReviewParticipant[]> {
    const { federation } = event;
    const trialsById = new Map(trials.map((trial) => [trial.id, trial]));
    const trialIds = [...trialsById.keys()];
    const rowsById = await loadParticipantRows(manager, event.id);
    const listedEntries = (await findTrialEntries(manager, trialIds)).filter((entry) =>
      rowsById.has(entry.participantId),
    );
    const entriesByParticipantId = groupBy(listedEntries, (entry) => entry.participantId);
    const recordsByDogId = await loadDogRecords(
      manager,
      Array.from(rowsById.values(), (row) => row.dogId),
    );
    const waitlistPositions = await getWaitlistPositions(manager, trialIds);

    return Array.from(entriesByParticipantId, ([id, entries]) => {
      const row = rowsById.get(id)!;
      const { isDogDeleted } = row;
      const { vaccinations, licenses } = recordsByDogId.get(row.dogId)!;
      const checkedEntries = entries
        .toSorted((left, right) => trialIds.indexOf(left.trialId) - trialIds.indexOf(right.trialId))
        .map((entry) => {
          const trial = trialsById.get(entry.trialId)!;
          return { entry, trial, eligibility: recheckEntry({ dog: row, trial, federation, vaccinations, licenses }) };
        });
      const { license, vaccinationEndDate } = checkedEntries[0]!.eligibility;
      return {
        id,
        bib: row.bib,
        handlerName: row.handlerName,
        note: row.note,
        isInHeat: row.isInHeat,
        dog: {
          name: row.dogName,
          sizeCategory: row.sizeCategory,
          breed: row.breed,
          heightCm: row.heightCm,
          microchip: row.microchip,
        },
        owner: { name: row.ownerName, email: row.ownerEmail },
        license: license && { isApproved: license.status === 'approved', number: license.number, level: license.level },
        vaccinationEndDate,
        entries: checkedEntries.map(({ entry, trial, eligibility }) => ({
          id: entry.id,
          trialId: entry.trialId,
          status: entry.status,
          reason: entry.reason,
          waitlistPosition: waitlistPositions.get(entry.id) ?? null,
          warnings: isEntryActive(entry.status) && !isDogDeleted ? eligibility.warnings : [],
          isLocked: isEntryLocked(event, trial, { status: entry.status, hasRun: entry.hasRun, isDogDeleted }),
        })),
      };
    });
  }
}
