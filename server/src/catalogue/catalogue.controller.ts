import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { CurrentUserId, Public } from '../auth/auth.decorators.js';
import {
  type ExportedFile,
  exportedFileSchema,
  type LanguageQuery,
  languageQuerySchema,
} from '../common/common.schemas.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import {
  type CatalogueEventPage,
  catalogueEventPageSchema,
  type EventDayList,
  eventDayListSchema,
  type EventDaysQuery,
  eventDaysQuerySchema,
  type EventDetail,
  eventDetailSchema,
  type EventListQuery,
  eventListQuerySchema,
  type EventRegionList,
  eventRegionListSchema,
} from './catalogue.schemas.js';
import { EventDetailService } from './event-detail.service.js';
import { EventFollowsService } from './event-follows.service.js';
import { EventSearchService } from './event-search.service.js';

@Controller('events')
export class CatalogueController {
  constructor(
    private readonly eventSearchService: EventSearchService,
    private readonly eventDetailService: EventDetailService,
    private readonly eventFollowsService: EventFollowsService,
  ) {}

  @Get()
  @Public()
  @RespondsWith(catalogueEventPageSchema)
  listEvents(
    @CurrentUserId() userId: string | null,
    @Query({ schema: eventListQuerySchema }) query: EventListQuery,
  ): Promise<CatalogueEventPage> {
    return this.eventSearchService.listEvents(userId, query);
  }

  @Get('days')
  @Public()
  @RespondsWith(eventDayListSchema)
  listEventDays(
    @CurrentUserId() userId: string | null,
    @Query({ schema: eventDaysQuerySchema }) query: EventDaysQuery,
  ): Promise<EventDayList> {
    return this.eventSearchService.listEventDays(userId, query);
  }

  @Get('regions')
  @Public()
  @RespondsWith(eventRegionListSchema)
  listEventRegions(): Promise<EventRegionList> {
    return this.eventSearchService.listEventRegions();
  }

  @Get(':id')
  @Public()
  @RespondsWith(eventDetailSchema)
  getEvent(@CurrentUserId() userId: string | null, @IdParam() eventId: string): Promise<EventDetail> {
    return this.eventDetailService.getEventDetail(userId, eventId);
  }

  @Get(':id/icalendar')
  @Public()
  @RespondsWith(exportedFileSchema)
  exportEventCalendar(
    @CurrentUserId() userId: string | null,
    @IdParam() eventId: string,
    @Query({ schema: languageQuerySchema }) { language }: LanguageQuery,
  ): Promise<ExportedFile> {
    return this.eventDetailService.exportCalendar(userId, eventId, language);
  }

  @Put(':id/follow')
  @RespondsWithNoContent()
  followEvent(@CurrentUserId() userId: string, @IdParam() eventId: string): Promise<void> {
    return this.eventFollowsService.followEvent(userId, eventId);
  }

  @Delete(':id/follow')
  @RespondsWithNoContent()
  unfollowEvent(@CurrentUserId() userId: string, @IdParam() eventId: string): Promise<void> {
    return this.eventFollowsService.unfollowEvent(userId, eventId);
  }
}
