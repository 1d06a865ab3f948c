import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { toLocalDate } from '../common/time-zones.js';
import { getEventStatus } from '../events/event-status.js';
import { Event } from '../events/event.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { OwnRunsService } from './own-runs.service.js';
import type { EventDay } from './results.schemas.js';
import { getTrialProgress, toScheduledTrial } from './trial-sheet.js';
import { TrialSheetsService } from './trial-sheets.service.js';

@Injectable()
export class EventDayService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly sheetsService: TrialSheetsService,
    private readonly ownRunsService: OwnRunsService,
    private readonly clock: Clock,
  ) {}

  async getEventDay(eventId: string, userId: string | null): Promise<EventDay> {
    const event = await this.dataSource.manager.findOneByOrFail(Event, { id: eventId });
    if (event.status === 'draft' && !(await this.accessService.hasPermission(userId, event.clubId, 'club:view'))) {
      throw new ProblemException('NOT_FOUND', `Event ${eventId} does not exist.`);
    }
    const now = this.clock.now();
    const sheets = await this.sheetsService.listSheets({ eventId });
    return {
      event: { id: event.id, title: event.title, venue: event.venue, status: getEventStatus(event, now) },
      today: toLocalDate(now, event.timeZone),
      trials: sheets.map((sheet) => {
        const progress = getTrialProgress(sheet, now);
        return { ...toScheduledTrial(sheet, progress), runningDog: userId ? progress.runningEntry : null };
      }),
      ownRuns: userId ? await this.ownRunsService.listEventRuns(userId, eventId) : [],
    };
  }
}
