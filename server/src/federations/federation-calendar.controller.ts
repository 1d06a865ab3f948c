import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import {
  type CalendarQuery,
  calendarQuerySchema,
  type FederationCalendar,
  federationCalendarSchema,
} from './federation-calendar.schemas.js';
import { FederationCalendarService } from './federation-calendar.service.js';
import { type OfficerReason, officerReasonSchema } from './federations.schemas.js';

@Controller()
export class FederationCalendarController {
  constructor(private readonly calendarService: FederationCalendarService) {}

  @Get('federations/:id/calendar')
  @RespondsWith(federationCalendarSchema)
  getFederationCalendar(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @Query({ schema: calendarQuerySchema }) { month }: CalendarQuery,
  ): Promise<FederationCalendar> {
    return this.calendarService.getCalendar(userId, federationId, month);
  }

  @Post('events/:id/sanction/revoke')
  @RespondsWithNoContent()
  revokeSanction(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: officerReasonSchema }) { reason }: OfficerReason,
  ): Promise<void> {
    return this.calendarService.setSanctionRevocation(userId, eventId, reason);
  }

  @Post('events/:id/sanction/restore')
  @RespondsWithNoContent()
  restoreSanction(@CurrentUserId() userId: string, @IdParam() eventId: string): Promise<void> {
    return this.calendarService.setSanctionRevocation(userId, eventId, null);
  }
}
