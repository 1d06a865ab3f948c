import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { getEventStatus } from '../events/event-status.js';
import { EVENT_TRANSITIONS, isEventActionAllowed } from '../events/event-transitions.js';
import { Event } from '../events/event.entity.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import type { NoticeContent } from '../notices/notice-types.js';
import { NoticesService } from '../notices/notices.service.js';
import { Run } from './run.entity.js';

interface ResultChanges {
  changedTrialIds: string[];
  hasNewHeldRuns?: boolean;
}

/** Applies the consequences of a change to runs or course figures. */
@Injectable()
export class ResultChangesService {
  constructor(
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
    private readonly clock: Clock,
  ) {}

  /** The organisers get one notice, also when the change both amends published results and holds runs. */
  async recordChanges(
    manager: EntityManager,
    event: Event,
    { changedTrialIds, hasNewHeldRuns = false }: ResultChanges,
  ): Promise<void> {
    await this.startEvent(manager, event, changedTrialIds);
    const areResultsAmended = await this.amendPublishedResults(manager, changedTrialIds);

    const params = { eventId: event.id, eventTitle: event.title };
    if (hasNewHeldRuns) {
      await this.notifyOrganisers(manager, event, { type: 'runs_held', params: { ...params, areResultsAmended } });
    } else if (areResultsAmended) {
      await this.notifyOrganisers(manager, event, { type: 'results_amended', params });
    }
  }

  private async startEvent(manager: EntityManager, event: Event, trialIds: string[]): Promise<void> {
    if (!isEventActionAllowed(getEventStatus(event, this.clock.now()), 'start')) return;
    if (await manager.existsBy(Run, { trialId: Any(trialIds) })) {
      await manager.update(Event, event.id, { status: EVENT_TRANSITIONS.start.to });
    }
  }

  /** Returns whether any of `trialIds` has published results. */
  private async amendPublishedResults(manager: EntityManager, trialIds: string[]): Promise<boolean> {
    const { affected } = await manager.update(
      Trial,
      { id: Any(trialIds), resultsPublished: true },
      { resultsAmendedAt: this.clock.now() },
    );
    return Boolean(affected);
  }

  private async notifyOrganisers(manager: EntityManager, event: Event, content: NoticeContent): Promise<void> {
    const organiserIds = await this.accessService.listPermittedUserIds(manager, event.clubId, 'events:manage');
    await this.noticesService.sendNoticeToUsers(manager, organiserIds, content);
  }
}
