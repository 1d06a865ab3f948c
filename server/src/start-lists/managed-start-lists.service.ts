import { Injectable } from '@nestjs/common';
import { DataSource, MoreThan } from 'typeorm';
import { Event } from '../events/event.entity.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import type { ManagedStartList, ManagedStartLists } from './start-lists.schemas.js';
import { findStartOrders } from './start-orders.js';

/** Reads start lists as their organisers see them, published or not. */
@Injectable()
export class ManagedStartListsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
  ) {}

  async getManagedStartList(userId: string, trialId: string): Promise<ManagedStartList> {
    const { manager } = this.dataSource;
    const trial = await manager.findOneOrFail(Trial, { where: { id: trialId }, relations: { event: true } });
    await this.accessService.assertPermission(userId, trial.event.clubId, 'events:manage');
    const { eventId, startListVersion: version } = trial;
    const starters = version > 0 ? (await findStartOrders(manager, [trialId])).get(trialId)! : [];
    return { trialId, eventId, version, starters };
  }

  /** Returns the event's generated lists for printing, or only that of `trialId`. */
  async listManagedStartLists(userId: string, eventId: string, trialId?: string): Promise<ManagedStartLists> {
    const { manager } = this.dataSource;
    const event = await manager.findOneByOrFail(Event, { id: eventId });
    await this.accessService.assertPermission(userId, event.clubId, 'events:manage');

    const trials = await manager.find(Trial, {
      select: { id: true },
      where: { eventId, startListVersion: MoreThan(0), ...(trialId && { id: trialId }) },
    });
    const startOrders = await findStartOrders(
      manager,
      trials.map((trial) => trial.id),
    );
    return { items: Array.from(startOrders, ([id, starters]) => ({ trialId: id, starters })) };
  }
}
