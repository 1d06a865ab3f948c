import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { Dog } from '../dogs/dog.entity.js';
import { lockOwnDog } from '../dogs/own-dog.js';
import { isEntryActive } from '../domain/entry-status.js';
import { assertBelowMaximumEntryCount } from '../entries/entry-capacity.js';
import { countEntriesByTrial } from '../entries/entry-counts.js';
import { Entry } from '../entries/entry.entity.js';
import type { Event } from '../events/event.entity.js';
import { finishCompleteEvents } from '../events/finish-event.js';
import { lockEvent } from '../events/lock-event.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { syncStartLists } from '../start-lists/sync-start-lists.js';
import { isTrialLocked } from './entry-locks.js';
import type { EntryMove } from './entry-review.schemas.js';
import { getTrialIds, loadSelectedEntries, type SelectedEntry } from './selected-entries.js';

interface ResolvedMove {
  entry: SelectedEntry;
  targetTrial: Trial;
}

@Injectable()
export class EntryMovesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
  ) {}

  /** Moves entries of one dog to trials of one size category, which becomes the dog's. All of them move or none. */
  moveEntries(userId: string, eventId: string, moves: EntryMove[]): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const event = await lockEvent(manager, eventId);
      await this.accessService.assertPermission(userId, event.clubId, 'events:manage', manager);
      const resolvedMoves = await this.resolveMoves(manager, event, moves);
      const pendingMoves = resolvedMoves.filter(({ entry, targetTrial }) => entry.trialId !== targetTrial.id);
      const [firstMove] = pendingMoves;
      if (!firstMove) return;

      const { dogId, dogName, handlerId, isDogDeleted } = firstMove.entry;
      if (isDogDeleted) throw new ProblemException('ENTRY_LOCKED', `Dog ${dogId} is deleted.`, { params: { dogName } });
      // A rename locks the dog and then, through the revision triggers, its trials. The same order avoids a deadlock.
      const dog = await lockOwnDog(manager, handlerId, dogId);
      for (const move of pendingMoves) await this.moveEntry(manager, event, move);

      const { id: trialId, discipline, level, sizeCategory } = firstMove.targetTrial;
      const isSizeChanged = dog.sizeCategory !== sizeCategory;
      if (isSizeChanged) await manager.update(Dog, dogId, { sizeCategory });

      await syncStartLists(manager, getTrialIds([...pendingMoves.map(({ entry }) => entry), ...moves]));
      await finishCompleteEvents(manager, [event], this.clock.now());
      const trial = { discipline, level, sizeCategory };
      await this.noticesService.sendNotices(manager, [
        {
          userId: handlerId,
          type: 'entry_moved',
          params: { eventId, eventTitle: event.title, trialId, trial, dogName, isSizeChanged },
        },
      ]);
    });
  }

  private async resolveMoves(manager: EntityManager, event: Event, moves: EntryMove[]): Promise<ResolvedMove[]> {
    const entryIds = moves.map(({ entryId }) => entryId);
    const entries = await loadSelectedEntries(manager, event, entryIds);
    const trials = await manager.findBy(Trial, { id: Any(getTrialIds(moves)), eventId: event.id });
    const resolvedMoves = moves.flatMap(({ entryId, trialId }) => {
      const entry = entries.find(({ id }) => id === entryId);
      const targetTrial = trials.find(({ id }) => id === trialId);
      return entry && targetTrial ? { entry, targetTrial } : [];
    });

    const isValid =
      [entries, trials, resolvedMoves].every(({ length }) => length === moves.length) &&
      new Set(entries.map(({ dogId }) => dogId)).size === 1 &&
      new Set(trials.map(({ sizeCategory }) => sizeCategory)).size === 1;
    if (!isValid) {
      throw new ProblemException(
        'FIELD_INVALID',
        `moves must pair distinct entries of one dog with distinct trials of one size category in event ${event.id}.`,
        { field: 'moves' },
      );
    }
    return resolvedMoves;
  }

  /** The entry keeps its status and joins the end of the target trial's submission order. */
  private async moveEntry(manager: EntityManager, event: Event, move: ResolvedMove): Promise<void> {
    const { entry, targetTrial } = move;
    const existingEntry = await manager.findOneBy(Entry, { trialId: targetTrial.id, dogId: entry.dogId });
    if (existingEntry && isEntryActive(existingEntry.status)) {
      throw new ProblemException('ENTRY_ALREADY_EXISTS', `Dog ${entry.dogId} is already in trial ${targetTrial.id}.`);
    }
    await this.assertMovable(manager, event, move);

    // A dog has one row per trial, so a withdrawn or rejected row in the target trial replaces the moved one.
    if (existingEntry) await manager.update(Entry, entry.id, { status: 'withdrawn' });
    await manager.sql`
      UPDATE entries SET trial_id = ${targetTrial.id}, status = ${entry.status}, reason = NULL, submission_index = DEFAULT
      WHERE id = ${(existingEntry ?? entry).id}`;
  }

  private async assertMovable(
    manager: EntityManager,
    event: Event,
    { entry, targetTrial }: ResolvedMove,
  ): Promise<void> {
    if (!isEntryActive(entry.status)) {
      throw new ProblemException('ENTRY_NOT_ACTIVE', `Entry ${entry.id} is ${entry.status}.`);
    }
    if (isTrialLocked(event, targetTrial)) {
      throw new ProblemException('ENTRY_LOCKED', `Trial ${targetTrial.id} is cancelled or has published results.`, {
        params: { dogName: entry.dogName },
      });
    }
    const counts = (await countEntriesByTrial(manager, [targetTrial.id])).get(targetTrial.id)!;
    assertBelowMaximumEntryCount(targetTrial.id, counts);
    const limit = targetTrial.entryLimit;
    if (entry.status === 'accepted' && limit !== null && counts.acceptedCount >= limit) {
      throw new ProblemException('ENTRY_LIMIT_REACHED', `Trial ${targetTrial.id} has ${limit} accepted entries.`, {
        params: { limit },
      });
    }
  }
}
