import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type FindOptionsWhere, LessThanOrEqual } from 'typeorm';
import { Entry } from '../entries/entry.entity.js';
import type { Event } from '../events/event.entity.js';
import { lockEvent } from '../events/lock-event.js';
import { isTrialCancelled } from '../events/trial-status.js';
import { AccessService } from '../memberships/access.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { syncStartLists } from '../start-lists/sync-start-lists.js';
import { rebuildRuns } from './rebuild-runs.js';
import { ResultChangesService } from './result-changes.service.js';
import { RunConfirmation } from './run-confirmation.entity.js';
import type { HeldRunDecision } from './run-review.schemas.js';

/** A decision also settles the earlier held versions of the same run. */
function getDecidedVersionsCriteria({
  trialId,
  entryId,
  confirmedAt,
}: RunConfirmation): FindOptionsWhere<RunConfirmation> {
  return { trialId, entryId, status: 'held', confirmedAt: LessThanOrEqual(confirmedAt) };
}

@Injectable()
export class HeldRunsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly resultChangesService: ResultChangesService,
  ) {}

  async decideHeldRun(userId: string, confirmationId: string, { decision }: HeldRunDecision): Promise<void> {
    const { trial } = await this.dataSource.manager.findOneOrFail(RunConfirmation, {
      where: { id: confirmationId },
      relations: { trial: true },
    });

    await this.dataSource.transaction(async (manager) => {
      const event = await lockEvent(manager, trial.eventId);
      const confirmation = await manager.findOneOrFail(RunConfirmation, {
        where: { id: confirmationId },
        relations: { entry: { trial: true } },
      });
      const permission = confirmation.entry.trial.resultsPublished ? 'results:amend' : 'events:manage';
      await this.accessService.assertPermission(userId, event.clubId, permission, manager);
      if (confirmation.status !== 'held') {
        throw new ProblemException('HELD_RUN_DECIDED', `Confirmation ${confirmationId} is ${confirmation.status}.`);
      }

      if (decision === 'apply') await this.applyConfirmation(manager, event, confirmation);
      else await manager.update(RunConfirmation, getDecidedVersionsCriteria(confirmation), { status: 'dismissed' });
    });
  }

  /** Counts `confirmation` in the trial that its entry is in now. */
  private async applyConfirmation(manager: EntityManager, event: Event, confirmation: RunConfirmation): Promise<void> {
    const { entry } = confirmation;
    if (isTrialCancelled(entry.trial, event)) {
      throw new ProblemException('HELD_RUN_TRIAL_CANCELLED', `Trial ${entry.trialId} is cancelled.`);
    }
    if (!entry.trial.startListPublished) {
      throw new ProblemException('RUN_START_LIST_UNPUBLISHED', `Trial ${entry.trialId} has no published start list.`);
    }
    if (entry.status !== 'accepted' && !confirmation.isVoid) await this.acceptEntry(manager, entry);

    await manager.update(RunConfirmation, getDecidedVersionsCriteria(confirmation), {
      status: 'counted',
      trialId: entry.trialId,
    });
    const changedTrialIds = await rebuildRuns(manager, [entry.id]);
    await this.resultChangesService.recordChanges(manager, event, { changedTrialIds });
  }

  private async acceptEntry(manager: EntityManager, { id, trial }: Entry): Promise<void> {
    const acceptedCount = await manager.countBy(Entry, { trialId: trial.id, status: 'accepted' });
    if (trial.entryLimit !== null && acceptedCount >= trial.entryLimit) {
      throw new ProblemException('HELD_RUN_TRIAL_FULL', `Trial ${trial.id} has ${acceptedCount} accepted entries.`);
    }
    await manager.update(Entry, id, { status: 'accepted', reason: null });
    await syncStartLists(manager, [trial.id]);
  }
}
