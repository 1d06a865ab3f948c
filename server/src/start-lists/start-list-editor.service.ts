import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import { getHandlerKey } from '../domain/handler-key.js';
import { getEventStatus } from '../events/event-status.js';
import { assertTrialsEditable, findEventTrials, selectTrials } from '../events/event-trials.js';
import { EventWriterService } from '../events/event-writer.service.js';
import type { Event } from '../events/event.entity.js';
import { Trial } from '../events/trial.entity.js';
import type { NewNotice } from '../notices/notice-types.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { drawStartOrder } from './draw-start-order.js';
import type { StartListGeneration, StartListOrder } from './start-lists.schemas.js';
import { findStartOrders, getMovedStarters, saveStartOrders, type StartOrders } from './start-orders.js';

@Injectable()
export class StartListEditorService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly eventWriter: EventWriterService,
    private readonly noticesService: NoticesService,
  ) {}

  generateStartLists(userId: string, eventId: string, { startLists }: StartListGeneration): Promise<void> {
    const versionsByTrialId = new Map(startLists.map(({ trialId, version }) => [trialId, version]));
    return this.eventWriter.runAction(userId, eventId, 'order_starts', async (manager, event) => {
      const trials = selectTrials(await findEventTrials(manager, eventId), [...versionsByTrialId.keys()]);
      assertTrialsEditable(trials);
      for (const trial of trials) {
        assertCurrentVersion(trial, versionsByTrialId.get(trial.id));
        if (trial.runCount > 0) throw new ProblemException('START_LIST_HAS_RUNS', `Trial ${trial.id} has runs.`);
      }

      // Trials stay in running order, so that bibs ascend from the event's first dog.
      const trialIds = trials.map((trial) => trial.id);
      const startOrders = await findStartOrders(manager, trialIds);
      for (const [trialId, starters] of startOrders) {
        const dogs = starters.map((starter) => ({ ...starter, handlerKey: getHandlerKey(starter) }));
        startOrders.set(trialId, drawStartOrder(dogs, Math.random));
      }
      await saveStartOrders(manager, startOrders);
      await this.notifyMovedHandlers(manager, event, trials, startOrders);
    });
  }

  async saveStartList(userId: string, trialId: string, { version, entryIds }: StartListOrder): Promise<void> {
    const { eventId } = await this.dataSource.manager.findOneByOrFail(Trial, { id: trialId });
    await this.eventWriter.runAction(userId, eventId, 'order_starts', async (manager, event) => {
      const trial = await manager.findOneByOrFail(Trial, { id: trialId });
      assertTrialsEditable([trial]);
      assertGenerated(trial);
      assertCurrentVersion(trial, version);

      const starters = (await findStartOrders(manager, [trialId])).get(trialId)!;
      const startersByEntryId = new Map(starters.map((starter) => [starter.entryId, starter]));
      const orderedStarters = [...new Set(entryIds)].flatMap((entryId) => startersByEntryId.get(entryId) ?? []);
      if (orderedStarters.length !== starters.length || entryIds.length !== starters.length) {
        throw new ProblemException('START_LIST_VERSION_STALE', 'entryIds must list each accepted entry once.');
      }

      const startOrders: StartOrders = new Map([[trialId, orderedStarters]]);
      await saveStartOrders(manager, startOrders);
      await this.notifyMovedHandlers(manager, event, [trial], startOrders);
    });
  }

  /** Lists that are already published are skipped, so a repeated request notifies nobody again. */
  publishStartLists(userId: string, eventId: string, trialIds: string[]): Promise<void> {
    return this.eventWriter.runAction(userId, eventId, 'order_starts', async (manager, event, now) => {
      if (getEventStatus(event, now) === 'published') {
        throw new ProblemException('START_LIST_ENTRIES_STILL_OPEN', `The entries of event ${eventId} are still open.`);
      }
      const selectedTrials = selectTrials(await findEventTrials(manager, eventId), trialIds);
      const trials = selectedTrials.filter((trial) => !trial.startListPublished);
      assertTrialsEditable(trials);
      trials.forEach(assertGenerated);

      const unpublishedIds = trials.map((trial) => trial.id);
      await manager.update(Trial, { id: In(unpublishedIds) }, { startListPublished: true });

      const starters = [...(await findStartOrders(manager, unpublishedIds)).values()].flat();
      const handlerIds = starters.map((starter) => starter.handlerId);
      const params = { eventId, eventTitle: event.title };
      await this.noticesService.sendNoticeToUsers(manager, handlerIds, { type: 'start_lists_published', params });
    });
  }

  /** Sends each handler one notice, which names the first published list in which one of their dogs moved. */
  private async notifyMovedHandlers(
    manager: EntityManager,
    event: Event,
    trials: Trial[],
    startOrders: StartOrders,
  ): Promise<void> {
    const noticesByUserId = new Map<string, NewNotice>();
    for (const { id, discipline, level, sizeCategory } of trials.filter((trial) => trial.startListPublished)) {
      const trial = { discipline, level, sizeCategory };
      const params = { eventId: event.id, eventTitle: event.title, trialId: id, trial };
      for (const { handlerId: userId } of getMovedStarters(startOrders.get(id)!)) {
        if (!noticesByUserId.has(userId)) noticesByUserId.set(userId, { userId, type: 'start_list_changed', params });
      }
    }
    await this.noticesService.sendNotices(manager, [...noticesByUserId.values()]);
  }
}

function assertGenerated(trial: Trial): void {
  if (trial.startListVersion === 0) {
    throw new ProblemException('START_LIST_NOT_GENERATED', `Trial ${trial.id} has no start list.`);
  }
}

function assertCurrentVersion(trial: Trial, version: number | undefined): void {
  if (version !== trial.startListVersion) {
    throw new ProblemException(
      'START_LIST_VERSION_STALE',
      `version is ${version}; the start list of trial ${trial.id} is at ${trial.startListVersion}.`,
    );
  }
}
