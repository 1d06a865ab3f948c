import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Event } from '../events/event.entity.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import type { ManagedStartList, ManagedStartLists } from './start-lists.schemas.js';
import { findStartOrders, type StartOrders } from './start-orders.js';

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
    return toManagedStartList(trial, await findStartOrders(manager, [trialId]));
  }

  async listManagedStartLists(userId: string, eventId: string): Promise<ManagedStartLists> {
    const { manager } = this.dataSource;
    const event = await manager.findOneByOrFail(Event, { id: eventId });
    await this.accessService.assertPermission(userId, event.clubId, 'events:manage');

    const trials = await manager.findBy(Trial, { eventId });
    const trialIds = trials.map((trial) => trial.id);
    const startOrders = await findStartOrders(manager, trialIds);
    return { items: trials.map((trial) => toManagedStartList(trial, startOrders)) };
  }
}

function toManagedStartList(trial: Trial, startOrders: StartOrders): ManagedStartList {
  const starters = trial.startListVersion > 0 ? (startOrders.get(trial.id) ?? []) : [];
  return { trialId: trial.id, eventId: trial.eventId, version: trial.startListVersion, starters };
}
