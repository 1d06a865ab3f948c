import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { isEntryActive } from '../domain/entry-status.js';
import { assertBelowMaximumEntryCount } from '../entries/entry-capacity.js';
import { countEntriesByTrial } from '../entries/entry-counts.js';
import { Entry } from '../entries/entry.entity.js';
import type { Event } from '../events/event.entity.js';
import { finishCompleteEvents } from '../events/finish-event.js';
import { lockEvent } from '../events/lock-event.js';
import { AccessService } from '../memberships/access.service.js';
import type { NewNotice } from '../notices/notice-types.js';
import { NoticesService } from '../notices/notices.service.js';
import { syncStartLists } from '../start-lists/sync-start-lists.js';
import type { AcceptanceResult, EntryRejection } from './entry-review.schemas.js';
import { getTrialIds, loadSelectedEntries, type SelectedEntry, summarizeByHandler } from './selected-entries.js';

/** Each decision skips the entries whose status it does not apply to, so a repeat or a stale selection is harmless. */
@Injectable()
export class EntryDecisionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
  ) {}

  /** Accepts submitted entries in order of submission, up to each trial's `entryLimit`. */
  acceptEntries(userId: string, eventId: string, entryIds: string[]): Promise<AcceptanceResult> {
    return this.runDecision(userId, eventId, entryIds, async (manager, event, entries) => {
      const submittedEntries = entries.filter(({ status }) => status === 'submitted');
      const { accepted, waitlisted } = await this.acceptWithinLimits(manager, event, submittedEntries);
      return { acceptedCount: accepted.length, waitlistedCount: waitlisted.length };
    });
  }

  rejectEntries(userId: string, eventId: string, { entryIds, reason }: EntryRejection): Promise<void> {
    return this.runDecision(userId, eventId, entryIds, async (manager, event, entries) => {
      const activeEntries = entries.filter(({ status }) => isEntryActive(status));
      await this.updateEntries(manager, activeEntries, { status: 'rejected', reason });
      await syncStartLists(manager, getTrialIds(activeEntries));
      await finishCompleteEvents(manager, [event], this.clock.now());
      await this.noticesService.sendNotices(
        manager,
        summarizeByHandler(activeEntries).map(({ userId: handlerId, ...summary }) => ({
          userId: handlerId,
          type: 'entries_rejected',
          params: { eventId, eventTitle: event.title, ...summary, reason },
        })),
      );
    });
  }

  /** Reverses rejections. An entry is accepted, or returns to the waitlist when its trial is full. */
  reinstateEntries(userId: string, eventId: string, entryIds: string[]): Promise<AcceptanceResult> {
    return this.runDecision(userId, eventId, entryIds, async (manager, event, entries) => {
      const rejectedEntries = entries.filter(({ status }) => status === 'rejected');
      const countsByTrialId = await countEntriesByTrial(manager, getTrialIds(rejectedEntries));
      for (const { trialId } of rejectedEntries) {
        const counts = countsByTrialId.get(trialId)!;
        assertBelowMaximumEntryCount(trialId, counts);
        counts.activeCount += 1;
      }
      await this.updateEntries(manager, rejectedEntries, { status: 'submitted', reason: null });
      const { accepted, waitlisted } = await this.acceptWithinLimits(manager, event, rejectedEntries);

      const notifiedUserIds = new Set(accepted.map(({ handlerId }) => handlerId));
      const unannouncedEntries = waitlisted.filter(({ handlerId }) => !notifiedUserIds.has(handlerId));
      await this.noticesService.sendNotices(manager, createWaitlistNotices(event, unannouncedEntries));
      return { acceptedCount: accepted.length, waitlistedCount: waitlisted.length };
    });
  }

  private runDecision<Result>(
    userId: string,
    eventId: string,
    entryIds: string[],
    applyDecision: (manager: EntityManager, event: Event, entries: SelectedEntry[]) => Promise<Result>,
  ): Promise<Result> {
    return this.dataSource.transaction(async (manager) => {
      const event = await lockEvent(manager, eventId);
      await this.accessService.assertPermission(userId, event.clubId, 'events:manage', manager);
      return applyDecision(manager, event, await loadSelectedEntries(manager, event, entryIds));
    });
  }

  private async acceptWithinLimits(
    manager: EntityManager,
    event: Event,
    entries: SelectedEntry[],
  ): Promise<{ accepted: SelectedEntry[]; waitlisted: SelectedEntry[] }> {
    const countsByTrialId = await countEntriesByTrial(manager, getTrialIds(entries));
    const accepted: SelectedEntry[] = [];
    const waitlisted: SelectedEntry[] = [];
    for (const entry of entries) {
      const counts = countsByTrialId.get(entry.trialId)!;
      if (counts.acceptedCount < (entry.trial.entryLimit ?? Infinity)) {
        counts.acceptedCount += 1;
        accepted.push(entry);
      } else {
        waitlisted.push(entry);
      }
    }

    await this.updateEntries(manager, accepted, { status: 'accepted' });
    await syncStartLists(manager, getTrialIds(accepted));
    await this.noticesService.sendNotices(
      manager,
      summarizeByHandler(accepted).map(({ userId, ...summary }) => ({
        userId,
        type: 'entries_accepted',
        params: { eventId: event.id, eventTitle: event.title, ...summary },
      })),
    );
    return { accepted, waitlisted };
  }

  private async updateEntries(
    manager: EntityManager,
    entries: SelectedEntry[],
    changes: Partial<Pick<Entry, 'status' | 'reason'>>,
  ): Promise<void> {
    await manager.update(Entry, { id: Any(entries.map(({ id }) => id)) }, changes);
  }
}

function createWaitlistNotices(event: Event, entries: SelectedEntry[]): NewNotice[] {
  return summarizeByHandler(entries).map(({ userId, dogNames, entryCount }) => ({
    userId,
    type: 'entry_submitted',
    params: {
      eventId: event.id,
      eventTitle: event.title,
      dogName: dogNames.join(', '),
      trialCount: entryCount,
      waitlistedCount: entryCount,
    },
  }));
}
