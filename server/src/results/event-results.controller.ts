import { Body, Controller, Get, Post, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { CurrentUserId, Public } from '../auth/auth.decorators.js';
import {
  type ExportedFile,
  exportedFileSchema,
  type LanguageQuery,
  languageQuerySchema,
} from '../common/common.schemas.js';
import { IdParam, RespondsWith, RespondsWithNoContent, RespondsWithPolled } from '../common/route.decorators.js';
import { EventDayService } from './event-day.service.js';
import { createHashedResponse, sendPolledResponse } from './polled-response.js';
import { ResultsPublicationService } from './results-publication.service.js';
import {
  eventDaySchema,
  type ResultsOverview,
  resultsOverviewSchema,
  type ResultsPublication,
  resultsPublicationSchema,
} from './results.schemas.js';

@Controller('events/:id')
export class EventResultsController {
  constructor(
    private readonly eventDayService: EventDayService,
    private readonly publicationService: ResultsPublicationService,
  ) {}

  @Public()
  @Get('day')
  @RespondsWithPolled(eventDaySchema)
  async getEventDay(
    @IdParam() eventId: string,
    @CurrentUserId() userId: string | null,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const eventDay = await this.eventDayService.getEventDay(eventId, userId);
    await sendPolledResponse(reply, createHashedResponse(eventDaySchema.parse(eventDay)));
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
