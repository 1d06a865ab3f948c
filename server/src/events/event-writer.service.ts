import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { AccessService } from '../memberships/access.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { assertEventActionAllowed, type EventAction } from './event-transitions.js';
import { Event } from './event.entity.js';
import { lockEvent } from './lock-event.js';

type EventWrite = (manager: EntityManager, event: Event, now: Date) => Promise<void>;

/** Runs an organiser's write in a transaction that holds the event's lock. */
@Injectable()
export class EventWriterService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly clock: Clock,
  ) {}

  /** Runs `write` if the user manages the event and its status allows `action`. */
  runAction(userId: string, eventId: string, action: EventAction, write: EventWrite): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const event = await lockEvent(manager, eventId);
      await this.accessService.assertPermission(userId, event.clubId, 'events:manage', manager);
      const now = this.clock.now();
      assertEventActionAllowed(event, action, now);
      await write(manager, event, now);
    });
  }

  /** Runs `write` if `version` is the event's current version, then increments the version. */
  runEdit(userId: string, eventId: string, version: number, write: EventWrite): Promise<void> {
    return this.runAction(userId, eventId, 'edit', async (manager, event, now) => {
      if (version !== event.version) {
        throw new ProblemException('EVENT_VERSION_STALE', `version is ${version}; the event is at ${event.version}.`);
      }
      await write(manager, event, now);
      await manager.update(Event, eventId, { version: version + 1 });
    });
  }
}
