import { Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { isEntryActive } from '../domain/entry-status.js';
import { areEntriesOpen } from '../entries/entry-window.js';
import { Entry } from '../entries/entry.entity.js';
import { lockEvent } from '../events/lock-event.js';
import { ProblemException } from '../problems/problem.exception.js';
import { syncStartLists } from '../start-lists/sync-start-lists.js';
import { getTrialIds } from './selected-entries.js';

/** A handler's withdrawal of their own entries. */
@Injectable()
export class EntryWithdrawalsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Withdraws the user's active entries among `entryIds`. A rejected entry stays rejected. */
  withdrawEntries(userId: string, eventId: string, entryIds: string[]): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const event = await lockEvent(manager, eventId);
      const entries = await manager.findBy(Entry, { id: Any(entryIds), handlerId: userId, trial: { eventId } });
      if (entries.length !== new Set(entryIds).size) {
        throw new ProblemException('NOT_FOUND', `An entry id names no entry of the user in event ${eventId}.`);
      }
      const activeEntries = entries.filter(({ status }) => isEntryActive(status));
      if (activeEntries.length === 0) return;
      if (!areEntriesOpen(event, this.clock.now())) {
        throw new ProblemException('ENTRIES_CLOSED', `Entries of event ${eventId} are closed.`);
      }
      await manager.update(Entry, { id: Any(activeEntries.map(({ id }) => id)) }, { status: 'withdrawn' });
      await syncStartLists(manager, getTrialIds(activeEntries));
    });
  }
}
