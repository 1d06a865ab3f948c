import { Body, Controller, Delete, Get, HttpStatus, Post, Put } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import {
  type EventDuplication,
  eventDuplicationSchema,
  type EventFields,
  eventFieldsSchema,
  type EventUpdate,
  eventUpdateSchema,
  type TimeZoneList,
  timeZoneListSchema,
} from './event-editor.schemas.js';
import { EventEditorService } from './event-editor.service.js';
import { type ManagedEvent, managedEventSchema } from './managed-event.schemas.js';
import { ManagedEventsService } from './managed-events.service.js';

@Controller()
export class EventEditorController {
  constructor(
    private readonly eventEditorService: EventEditorService,
    private readonly managedEventsService: ManagedEventsService,
  ) {}

  /** Hermes cannot list the IANA time zones, so the app reads them here. */
  @Get('time-zones')
  @RespondsWith(timeZoneListSchema)
  listTimeZones(): TimeZoneList {
    return { items: Intl.supportedValuesOf('timeZone') };
  }

  @Post('clubs/:id/managed-events')
  @RespondsWith(managedEventSchema, HttpStatus.CREATED)
  async createEvent(
    @CurrentUserId() userId: string,
    @IdParam() clubId: string,
    @Body({ schema: eventFieldsSchema }) fields: EventFields,
  ): Promise<ManagedEvent> {
    const eventId = await this.eventEditorService.createEvent(userId, clubId, fields);
    return this.managedEventsService.getManagedEvent(userId, eventId);
  }

  @Put('events/:id')
  @RespondsWith(managedEventSchema)
  async updateEvent(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: eventUpdateSchema }) update: EventUpdate,
  ): Promise<ManagedEvent> {
    await this.eventEditorService.updateEvent(userId, eventId, update);
    return this.managedEventsService.getManagedEvent(userId, eventId);
  }

  @Post('events/:id/duplicate')
  @RespondsWith(managedEventSchema, HttpStatus.CREATED)
  async duplicateEvent(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: eventDuplicationSchema }) duplication: EventDuplication,
  ): Promise<ManagedEvent> {
    const draftId = await this.eventEditorService.duplicateEvent(userId, eventId, duplication);
    return this.managedEventsService.getManagedEvent(userId, draftId);
  }

  @Delete('events/:id')
  @RespondsWithNoContent()
  deleteEvent(@CurrentUserId() userId: string, @IdParam() eventId: string): Promise<void> {
    return this.eventEditorService.deleteEvent(userId, eventId);
  }
}
