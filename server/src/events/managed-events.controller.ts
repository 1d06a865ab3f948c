import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith } from '../common/route.decorators.js';
import {
  type ClubEventPage,
  clubEventPageSchema,
  type ClubEventsQuery,
  clubEventsQuerySchema,
  type ManagedEvent,
  managedEventSchema,
} from './managed-event.schemas.js';
import { ManagedEventsService } from './managed-events.service.js';

@Controller()
export class ManagedEventsController {
  constructor(private readonly managedEventsService: ManagedEventsService) {}

  @Get('clubs/:id/managed-events')
  @RespondsWith(clubEventPageSchema)
  listClubEvents(
    @CurrentUserId() userId: string,
    @IdParam() clubId: string,
    @Query({ schema: clubEventsQuerySchema }) query: ClubEventsQuery,
  ): Promise<ClubEventPage> {
    return this.managedEventsService.listClubEvents(userId, clubId, query);
  }

  @Get('events/:id/management')
  @RespondsWith(managedEventSchema)
  getManagedEvent(@CurrentUserId() userId: string, @IdParam() eventId: string): Promise<ManagedEvent> {
    return this.managedEventsService.getManagedEvent(userId, eventId);
  }
}
