import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Club } from '../clubs/club.entity.js';
import { toInstant } from '../common/time-zones.js';
import { EVENT_TRANSITIONS } from '../events/event-transitions.js';
import { assertTrialsEditable } from '../events/event-trials.js';
import { EventWriterService } from '../events/event-writer.service.js';
import { Event } from '../events/event.entity.js';
import { finishCompleteEvents } from '../events/finish-event.js';
import { assertNoBlockers, getEntryCloseBlockers, getPublicationBlockers } from '../events/publication-blockers.js';
import { Trial } from '../events/trial.entity.js';
import type { NoticeContent } from '../notices/notice-types.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { syncStartLists } from '../start-lists/sync-start-lists.js';

type LifecycleChanges = Partial<Pick<Event, 'status' | 'entryClose' | 'cancellationReason'>>;

@Injectable()
export class EventLifecycleService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly eventWriter: EventWriterService,
    private readonly noticesService: NoticesService,
  ) {}

  publishEvent(userId: string, eventId: string): Promise<void> {
    return this.eventWriter.runAction(userId, eventId, 'publish', async (manager, event, now) => {
      const club = await manager.findOneByOrFail(Club, { id: event.clubId });
      assertNoBlockers(getPublicationBlockers(event, club, await manager.countBy(Trial, { eventId }), now));
      await saveChanges(manager, event, { status: EVENT_TRANSITIONS.publish.to });
    });
  }

  closeEntries(userId: string, eventId: string): Promise<void> {
    return this.eventWriter.runAction(userId, eventId, 'close_entries', (manager, event, now) =>
      saveChanges(manager, event, { status: EVENT_TRANSITIONS.close_entries.to, entryClose: now }),
    );
  }

  reopenEntries(userId: string, eventId: string, entryCloseLocal: string): Promise<void> {
    return this.eventWriter.runAction(userId, eventId, 'reopen_entries', async (manager, event, now) => {
      if (await manager.existsBy(Trial, { eventId, startListPublished: true })) {
        throw new ProblemException('EVENT_HAS_PUBLISHED_START_LIST', `Event ${eventId} has a published start list.`);
      }
      const entryClose = toInstant(entryCloseLocal, event.timeZone);
      assertNoBlockers(getEntryCloseBlockers({ ...event, entryClose }, now));
      await saveChanges(manager, event, { status: EVENT_TRANSITIONS.reopen_entries.to, entryClose });
    });
  }

  cancelEvent(userId: string, eventId: string, reason: string): Promise<void> {
    return this.eventWriter.runAction(userId, eventId, 'cancel', async (manager, event) => {
      await saveChanges(manager, event, { status: EVENT_TRANSITIONS.cancel.to, cancellationReason: reason });
      const trials = await manager.findBy(Trial, { eventId });
      const params = { eventId, eventTitle: event.title, reason };
      await this.withdrawEntries(manager, trials, { type: 'event_cancelled', params });
    });
  }

  async cancelTrial(userId: string, trialId: string, reason: string): Promise<void> {
    const { eventId } = await this.dataSource.manager.findOneByOrFail(Trial, { id: trialId });
    await this.eventWriter.runAction(userId, eventId, 'cancel', async (manager, event, now) => {
      const trial = await manager.findOneByOrFail(Trial, { id: trialId });
      assertTrialsEditable([trial]);
      await manager.update(Trial, trialId, { cancellationReason: reason });
      await saveChanges(manager, event, {});

      const { discipline, level, sizeCategory } = trial;
      const params = { eventId, eventTitle: event.title, trialId, trial: { discipline, level, sizeCategory }, reason };
      await this.withdrawEntries(manager, [trial], { type: 'trial_cancelled', params });
      await finishCompleteEvents(manager, [event], now);
    });
  }

  /**
   * Withdraws the active entries of `trials` and sends `notice` once to each of their handlers.
   * The entries of published results stay accepted, so that those results and their points stay.
   */
  private async withdrawEntries(manager: EntityManager, trials: Trial[], notice: NoticeContent): Promise<void> {
    const trialIds = trials.map((trial) => trial.id);
    const handlers = await manager.sql<{ userId: string }[]>`
      WITH withdrawn AS (
        UPDATE entries SET status = 'withdrawn' FROM trials
        WHERE trials.id = entries.trial_id AND trials.id = ANY(${trialIds})
          AND (status = 'submitted' OR (status = 'accepted' AND NOT trials.results_published))
        RETURNING handler_id
      )
      SELECT DISTINCT handler_id AS "userId" FROM withdrawn`;
    await syncStartLists(manager, trialIds);
    await this.noticesService.sendNoticeToUsers(
      manager,
      handlers.map(({ userId }) => userId),
      notice,
    );
  }
}

/** Also increments the version, so that an edit based on the previous state is refused. */
async function saveChanges(manager: EntityManager, event: Event, changes: LifecycleChanges): Promise<void> {
  await manager.update(Event, event.id, { ...changes, version: event.version + 1 });
}
