import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { getEventStatus } from '../events/event-status.js';
import { isEventActionAllowed } from '../events/event-transitions.js';
import { Event } from '../events/event.entity.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { NoticesService } from '../notices/notices.service.js';
import { Run } from './run.entity.js';

/** Applies the consequences of a change to runs or course figures. */
@Injectable()
export class ResultChangesService {
  constructor(
    private readonly accessService: AccessService,
    private readonly noticesService: NoticesService,
    private readonly clock: Clock,
  ) {}

  async recordChanges(manager: EntityManager, event: Event, changedTrialIds: string[]): Promise<void> {
    if (changedTrialIds.length === 0) return;
    await this.startEvent(manager, event, changedTrialIds);
    await this.amendPublishedResults(manager, event, changedTrialIds);
  }

  private async startEvent(manager: EntityManager, event: Event, trialIds: string[]): Promise<void> {
    if (!isEventActionAllowed(getEventStatus(event, this.clock.now()), 'start')) return;
    if (await manager.existsBy(Run, { trialId: Any(trialIds) })) {
      await manager.update(Event, event.id, { status: 'running' });
    }
  }

  private async amendPublishedResults(manager: EntityManager, event: Event, trialIds: string[]): Promise<void> {
    const { affected } = await manager.update(
      Trial,
      { id: Any(trialIds), resultsPublished: true },
      { resultsAmendedAt: this.clock.now() },
    );
    if (affected) await this.notifyOrganisers(manager, event, 'results_amended');
  }

  async notifyOrganisers(manager: EntityManager, event: Event, type: 'results_amended' | 'runs_held'): Promise<void> {
    const organiserIds = await this.accessService.listPermittedUserIds(manager, event.clubId, 'events:manage');
    const params = { eventId: event.id, eventTitle: event.title };
    await this.noticesService.sendNoticeToUsers(manager, organiserIds, { type, params });
  }
}
