import { Body, Controller, Post } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWithNoContent } from '../common/route.decorators.js';
import {
  type Cancellation,
  cancellationSchema,
  type EntriesReopening,
  entriesReopeningSchema,
} from './event-lifecycle.schemas.js';
import { EventLifecycleService } from './event-lifecycle.service.js';

@Controller()
export class EventLifecycleController {
  constructor(private readonly eventLifecycleService: EventLifecycleService) {}

  @Post('events/:id/publish')
  @RespondsWithNoContent()
  publishEvent(@CurrentUserId() userId: string, @IdParam() eventId: string): Promise<void> {
    return this.eventLifecycleService.publishEvent(userId, eventId);
  }

  @Post('events/:id/close-entries')
  @RespondsWithNoContent()
  closeEntries(@CurrentUserId() userId: string, @IdParam() eventId: string): Promise<void> {
    return this.eventLifecycleService.closeEntries(userId, eventId);
  }

  @Post('events/:id/reopen-entries')
  @RespondsWithNoContent()
  reopenEntries(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: entriesReopeningSchema }) { entryCloseLocal }: EntriesReopening,
  ): Promise<void> {
    return this.eventLifecycleService.reopenEntries(userId, eventId, entryCloseLocal);
  }

  @Post('events/:id/cancel')
  @RespondsWithNoContent()
  cancelEvent(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: cancellationSchema }) { reason }: Cancellation,
  ): Promise<void> {
    return this.eventLifecycleService.cancelEvent(userId, eventId, reason);
  }

  @Post('trials/:id/cancel')
  @RespondsWithNoContent()
  cancelTrial(
    @CurrentUserId() userId: string,
    @IdParam() trialId: string,
    @Body({ schema: cancellationSchema }) { reason }: Cancellation,
  ): Promise<void> {
    return this.eventLifecycleService.cancelTrial(userId, trialId, reason);
  }
}
