import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { dateSchema } from '../common/common.schemas.js';
import { addCalendarDays, toInstant, toLocalDateTime } from '../common/time-zones.js';
import { isValidRegion } from '../domain/regions.js';
import { Federation } from '../federations/federation.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { NoticesService } from '../notices/notices.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { getDefaultModelId } from './default-model.js';
import { listEnteredHandlerIds } from './entered-handlers.js';
import { assertValidDateRange, chooseTrialDayOffset, getDayOffset } from './event-dates.js';
import type { EventDuplication, EventFields, EventUpdate } from './event-editor.schemas.js';
import { getEventStatus } from './event-status.js';
import { EventWriterService } from './event-writer.service.js';
import { Event } from './event.entity.js';
import { assertNoBlockers, getEntryCloseBlockers } from './publication-blockers.js';
import { Trial } from './trial.entity.js';

@Injectable()
export class EventEditorService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessService: AccessService,
    private readonly eventWriter: EventWriterService,
    private readonly noticesService: NoticesService,
  ) {}

  /** Creates a draft and returns its id. */
  async createEvent(userId: string, clubId: string, fields: EventFields): Promise<string> {
    const { manager } = this.dataSource;
    await this.accessService.assertPermission(userId, clubId, 'events:manage');
    await assertValidFields(manager, fields);

    const entryClose = toInstant(fields.entryCloseLocal, fields.timeZone);
    const event = await manager.save(manager.create(Event, { ...fields, clubId, entryClose }));
    return event.id;
  }

  updateEvent(userId: string, eventId: string, { version, ...fields }: EventUpdate): Promise<void> {
    return this.eventWriter.runEdit(userId, eventId, version, async (manager, event, now) => {
      await assertValidFields(manager, fields);
      const { entryCloseLocal: _, ...columns } = fields;
      await manager.update(Event, eventId, { ...columns, entryClose: getNewEntryClose(event, fields, now) });

      if (fields.federationId !== event.federationId) await resetTrialModels(manager, event, fields.federationId);
      const areDatesChanged = fields.startDate !== event.startDate || fields.endDate !== event.endDate;
      if (areDatesChanged) await moveTrialDates(manager, event, fields);
      if (areDatesChanged || fields.venue !== event.venue) await this.notifyHandlers(manager, eventId, fields);
    });
  }

  /** Copies an event and its trials, without judges and course figures, to a draft. Returns the draft's id. */
  duplicateEvent(userId: string, eventId: string, { title, startDate }: EventDuplication): Promise<string> {
    return this.dataSource.transaction(async (manager) => {
      const source = await manager.findOneByOrFail(Event, { id: eventId });
      await this.accessService.assertPermission(userId, source.clubId, 'events:manage', manager);

      const { clubId, federationId, venue, country, region, timeZone, description, contact } = source;
      const dayOffset = getDayOffset(source.startDate, startDate);
      const endDate = addCalendarDays(source.endDate, dayOffset);
      if (!dateSchema.safeParse(endDate).success) {
        throw new ProblemException('FIELD_INVALID', `endDate ${endDate} is out of range.`, { field: 'startDate' });
      }
      const sourceClose = toLocalDateTime(source.entryClose, timeZone);
      const entryCloseLocal = addCalendarDays(sourceClose.slice(0, 10), dayOffset) + sourceClose.slice(10);
      const draft = await manager.save(
        manager.create(Event, {
          clubId,
          federationId,
          title,
          startDate,
          endDate,
          venue,
          country,
          region,
          timeZone,
          description,
          contact,
          entryClose: toInstant(entryCloseLocal, timeZone),
        }),
      );
      await manager.sql`
        INSERT INTO trials
          (event_id, model_id, date, discipline, level, size_category, ring, sequence_index, start_time, entry_limit)
        SELECT ${draft.id}, model_id, date + ${dayOffset}::integer, discipline, level, size_category, ring,
          sequence_index, start_time, entry_limit
        FROM trials WHERE event_id = ${eventId} AND cancellation_reason IS NULL`;
      return draft.id;
    });
  }

  deleteEvent(userId: string, eventId: string): Promise<void> {
    return this.eventWriter.runAction(userId, eventId, 'delete', async (manager) => {
      await manager.delete(Event, eventId);
    });
  }

  private async notifyHandlers(manager: EntityManager, eventId: string, fields: EventFields): Promise<void> {
    const handlerIds = await listEnteredHandlerIds(manager, eventId);
    const { title, startDate, endDate, venue } = fields;
    const params = { eventId, eventTitle: title, startDate, endDate, venue };
    await this.noticesService.sendNoticeToUsers(manager, handlerIds, { type: 'event_changed', params });
  }
}

async function assertValidFields(manager: EntityManager, fields: EventFields): Promise<void> {
  assertValidDateRange(fields);
  if (!isValidRegion(fields.country, fields.region)) {
    throw new ProblemException('FIELD_INVALID', `region is not a region of ${fields.country}.`, { field: 'region' });
  }
  if (!(await manager.existsBy(Federation, { id: fields.federationId }))) {
    throw new ProblemException('FIELD_INVALID', 'federationId does not exist.', { field: 'federationId' });
  }
}

/** A draft takes any closing time. Open entries must stay open, and closed entries reopen only by that action. */
function getNewEntryClose(event: Event, fields: EventFields, now: Date): Date {
  const status = getEventStatus(event, now);
  if (status === 'draft' || status === 'published') {
    const entryClose = toInstant(fields.entryCloseLocal, fields.timeZone);
    if (status === 'published') assertNoBlockers(getEntryCloseBlockers({ ...fields, entryClose }, now));
    return entryClose;
  }
  if (fields.entryCloseLocal !== toLocalDateTime(event.entryClose, event.timeZone)) {
    throw new ProblemException('ENTRY_CLOSE_LOCKED', `entryCloseLocal cannot change in status ${status}.`, {
      field: 'entryCloseLocal',
    });
  }
  return event.entryClose;
}

async function resetTrialModels(manager: EntityManager, event: Event, federationId: string): Promise<void> {
  if (event.status !== 'draft') {
    throw new ProblemException('EVENT_FEDERATION_LOCKED', 'federationId can change only in status draft.', {
      field: 'federationId',
    });
  }
  await manager.update(Trial, { eventId: event.id }, { modelId: await getDefaultModelId(manager, federationId) });
}

/** Trials keep their dates when those still fit. Otherwise they follow the first day, unless the event has started. */
async function moveTrialDates(manager: EntityManager, event: Event, fields: EventFields): Promise<void> {
  const trials = await manager.findBy(Trial, { eventId: event.id, cancellationReason: IsNull() });
  const trialDates = trials.map((trial) => trial.date);
  const dayOffsets = event.status === 'running' ? [0] : [0, getDayOffset(event.startDate, fields.startDate)];
  const dayOffset = chooseTrialDayOffset(trialDates, fields, dayOffsets);
  await manager.sql`UPDATE trials SET date = date + ${dayOffset}::integer WHERE event_id = ${event.id}`;
}
