import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { loadCompetitors } from '../entries/competitors.js';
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

    // A join with start_positions would look up each entry by its id, which doubles the time for a large event.
    const lists = await manager.sql<{ trialId: string; participantIds: string[] }[]>`
      SELECT id AS "trialId", to_json(ARRAY(
        SELECT participant_id FROM entries
        WHERE trial_id = trials.id AND status = 'accepted'
        ORDER BY array_position(ARRAY(
          SELECT entry_id FROM start_positions WHERE trial_id = trials.id ORDER BY "order"
        ), entries.id)
      )) AS "participantIds"
      FROM trials
      WHERE event_id = ${eventId} AND start_list_version > 0 AND id = coalesce(${trialId ?? null}, id)`;
    const competitors = await loadCompetitors(
      manager,
      lists.flatMap((list) => list.participantIds),
    );
    return {
      items: lists.map((list) => ({
        trialId: list.trialId,
        starters: list.participantIds.map((id) => competitors.get(id)!),
      })),
    };
  }
}
