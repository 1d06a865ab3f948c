import { Inject, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { ExportedFile, Language } from '../common/common.schemas.js';
import { Clock } from '../common/clock.js';
import { CONFIGURATION, type Configuration } from '../configuration/configuration.js';
import { formatSeason, getSeason } from '../domain/seasons.js';
import { countEntriesByTrial } from '../entries/entry-counts.js';
import { Event } from '../events/event.entity.js';
import { getJudgeName } from '../events/judge-name.js';
import { SCHEDULE_ORDER } from '../events/schedule-order.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { loadCatalogueEvents } from './catalogue-events.js';
import type { CatalogueTrial, EventDetail } from './catalogue.schemas.js';
import { createICalendarFile } from './icalendar-file.js';

function createNotFoundProblem(eventId: string): ProblemException {
  return new ProblemException('NOT_FOUND', `Event ${eventId} does not exist or is not visible to the user.`);
}

@Injectable()
export class EventDetailService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly clock: Clock,
    @Inject(CONFIGURATION) private readonly configuration: Configuration,
  ) {}

  /** Loads an event with its federation. A draft is visible only to the members of its club. */
  async getVisibleEvent(userId: string | null, eventId: string): Promise<Event> {
    const event = await this.dataSource.manager.findOne(Event, {
      where: { id: eventId },
      relations: { federation: true },
    });
    if (!event) throw createNotFoundProblem(eventId);
    if (event.status === 'draft' && !(await this.accessService.hasPermission(userId, event.clubId, 'club:view'))) {
      throw createNotFoundProblem(eventId);
    }
    return event;
  }

  async getEventDetail(userId: string | null, eventId: string): Promise<EventDetail> {
    const event = await this.getVisibleEvent(userId, eventId);
    const [[catalogueEvent], trials] = await Promise.all([
      loadCatalogueEvents(this.dataSource.manager, [event], userId, this.clock.now()),
      this.listTrials(eventId),
    ]);
    if (!catalogueEvent) throw createNotFoundProblem(eventId);

    const { name, licenseRegime, seasonStartMonth } = event.federation;
    return {
      ...catalogueEvent,
      description: event.description,
      contact: event.contact,
      federationName: name,
      licenseRegime,
      seasonLabel: formatSeason(getSeason(event.startDate, seasonStartMonth), seasonStartMonth),
      cancellationReason: event.cancellationReason,
      sanctionRevocationReason: event.sanctionRevocationReason,
      trials,
    };
  }

  async exportCalendar(userId: string | null, eventId: string, language: Language): Promise<ExportedFile> {
    const eventUrl = new URL(`/events/${eventId}`, this.configuration.APP_URL).href;
    return createICalendarFile(await this.getEventDetail(userId, eventId), eventUrl, language, this.clock.now());
  }

  private async listTrials(eventId: string): Promise<CatalogueTrial[]> {
    const { manager } = this.dataSource;
    const trials = await manager.find(Trial, {
      where: { eventId },
      relations: { judgeUser: true },
      order: SCHEDULE_ORDER,
    });
    const entryCounts = await countEntriesByTrial(
      manager,
      trials.map((trial) => trial.id),
    );
    return trials.map((trial) =>
      Object.assign(trial, {
        judgeName: getJudgeName(trial),
        entryCount: entryCounts.get(trial.id)!.activeCount,
      }),
    );
  }
}
