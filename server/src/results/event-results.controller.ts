import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentUserId, Public } from '../auth/auth.decorators.js';
import { type ExportedFile, exportedFileSchema, type LanguageQuery, languageQuerySchema } from '../common/common.schemas.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { EventDayService } from './event-day.service.js';
import { ResultsPublicationService } from './results-publication.service.js';
import { type EventDay, eventDaySchema, type ResultsOverview, resultsOverviewSchema, type ResultsPublication, resultsPublicationSchema } from './results.schemas.js';

@Controller('events/:id')
export class EventResultsController {
  constructor(
    private readonly eventDayService: EventDayService,
    private readonly publicationService: ResultsPublicationService,
  ) {}

  @Public()
  @Get('day')
  @RespondsWith(eventDaySchema)
  getEventDay(@IdParam() eventId: string, @CurrentUserId() userId: string | null): Promise<EventDay> {
    return this.eventDayService.getEventDay(eventId, userId);
  }

  @Get('results')
  @RespondsWith(resultsOverviewSchema)
  getResultsOverview(@IdParam() eventId: string, @CurrentUserId() userId: string): Promise<ResultsOverview> {
    return this.publicationService.getOverview(eventId, userId);
  }

  @Get('results/export')
  @RespondsWith(exportedFileSchema)
  exportEventResults(
    @IdParam() eventId: string,
    @CurrentUserId() userId: string,
    @Query({ schema: languageQuerySchema }) { language }: LanguageQuery,
  ): Promise<ExportedFile> {
    return this.publicationService.exportResults(eventId, userId, language);
  }

  @Post('results/publish')
  @RespondsWithNoContent()
  publishResults(
    @IdParam() eventId: string,
    @CurrentUserId() userId: string,
    @Body({ schema: resultsPublicationSchema }) publication: ResultsPublication,
  ): Promise<void> {
    return this.publicationService.publishResults(eventId, userId, publication);
  }
}
