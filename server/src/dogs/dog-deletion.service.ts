import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { type EventState, finishCompleteEvents } from '../events/finish-event.js';
import { lockEnteredEvents } from '../events/lock-entered-events.js';
import { ProblemException } from '../problems/problem.exception.js';
import { syncStartLists } from '../start-lists/sync-start-lists.js';
import { eraseDogs } from './erase-dogs.js';
import { listFutureEntries } from './future-entries.js';
import { lockOwnDog } from './own-dog.js';

/**
 * Withdraws the active entries without a run, and returns their trials' ids. An accepted one in published results
 * is a "did not start" result, and stays.
 */
async function withdrawOpenEntries(manager: EntityManager, dogIds: string[]): Promise<string[]> {
  const trials = await manager.sql<{ id: string }[]>`
    WITH withdrawn AS (
      UPDATE entries SET status = 'withdrawn' FROM trials
      WHERE trials.id = entries.trial_id AND entries.dog_id = ANY(${dogIds})
        AND (status = 'submitted' OR (status = 'accepted' AND NOT trials.results_published))
        AND NOT EXISTS (SELECT FROM runs WHERE runs.entry_id = entries.id)
      RETURNING trials.id
    )
    SELECT DISTINCT id FROM withdrawn`;
  return trials.map((trial) => trial.id);
}

@Injectable()
export class DogDeletionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  deleteDog(ownerId: string, dogId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const events = await lockEnteredEvents(manager, ownerId);
      await lockOwnDog(manager, ownerId, dogId);
      const futureEntries = await listFutureEntries(manager, [dogId], this.clock.now());
      if (futureEntries.length > 0) {
        throw new ProblemException(
          'DOG_HAS_FUTURE_ENTRIES',
          `Dog ${dogId} has ${futureEntries.length} future entries.`,
        );
      }
      await this.deleteDogs(manager, [dogId], events);
    });
  }

  /** Withdraws the dogs' open entries and erases the dogs. `lockedEvents` is the result of `lockEnteredEvents`. */
  async deleteDogs(manager: EntityManager, dogIds: string[], lockedEvents: EventState[]): Promise<void> {
    const now = this.clock.now();
    const trialIds = await withdrawOpenEntries(manager, dogIds);
    if (trialIds.length > 0) {
      await syncStartLists(manager, trialIds);
      await finishCompleteEvents(manager, lockedEvents, now);
    }
    await eraseDogs(manager, dogIds, now);
  }
}
