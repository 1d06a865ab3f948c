import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { lockEvent } from '../events/lock-event.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { ResultChangesService } from './result-changes.service.js';
import type { SyncAnswer, SyncBatch, SyncReceipt, Upload } from './run-sync.schemas.js';
import { storeConfirmations } from './store-confirmations.js';
import { storeCourseFigures } from './store-course-figures.js';
import { createRefusal, type SyncContext } from './sync-context.js';

@Injectable()
export class RunSyncService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly resultChangesService: ResultChangesService,
    private readonly clock: Clock,
  ) {}

  /** Stores `batch` in one transaction per event, and answers each upload in the order of the request. */
  async syncBatch(userId: string, batch: SyncBatch): Promise<SyncReceipt> {
    const trials = await this.dataSource.manager.find(Trial, {
      select: { id: true, eventId: true },
      where: { id: Any([...batch.runs, ...batch.courseFigures].map((upload) => upload.trialId)) },
    });

    const answersByUpload = new Map<Upload, SyncAnswer | undefined>();
    for (const eventId of new Set(trials.map((trial) => trial.eventId))) {
      const trialIds = trials.filter((trial) => trial.eventId === eventId).map((trial) => trial.id);
      const runs = batch.runs.filter((upload) => trialIds.includes(upload.trialId));
      const courseFigures = batch.courseFigures.filter((upload) => trialIds.includes(upload.trialId));

      await this.dataSource.transaction(async (manager) => {
        const context = await this.createContext(manager, userId, eventId, trialIds);
        const runsOutcome = await storeConfirmations(context, runs);
        const figuresOutcome = await storeCourseFigures(context, courseFigures);
        const changedTrialIds = [...runsOutcome.changedTrialIds, ...figuresOutcome.changedTrialIds];
        await this.resultChangesService.recordChanges(manager, context.event, {
          changedTrialIds,
          hasNewHeldRuns: runsOutcome.hasNewHeldRuns,
        });

        runs.forEach((upload, index) => answersByUpload.set(upload, runsOutcome.answers[index]));
        courseFigures.forEach((upload, index) => answersByUpload.set(upload, figuresOutcome.answers[index]));
      });
    }

    const getAnswer = (upload: Upload): SyncAnswer =>
      answersByUpload.get(upload) ?? createRefusal(upload.id, 'NOT_FOUND');
    return {
      serverTime: this.clock.now(),
      runs: batch.runs.map(getAnswer),
      courseFigures: batch.courseFigures.map(getAnswer),
    };
  }

  private async createContext(
    manager: EntityManager,
    userId: string,
    eventId: string,
    trialIds: string[],
  ): Promise<SyncContext> {
    const event = await lockEvent(manager, eventId);
    const trials = await manager.find(Trial, { where: { id: Any(trialIds) }, relations: { model: true } });
    return {
      manager,
      event,
      trialsById: new Map(trials.map((trial) => [trial.id, trial])),
      userId,
      canScore: await this.accessService.hasPermission(userId, event.clubId, 'runs:score', manager),
      canSetCourses: await this.accessService.hasPermission(userId, event.clubId, 'courses:set', manager),
      canAmend: await this.accessService.hasPermission(userId, event.clubId, 'results:amend', manager),
      now: this.clock.now(),
    };
  }
}
