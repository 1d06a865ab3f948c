import { Module } from '@nestjs/common';
import { AccessModule } from '../memberships/access.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { EventDayService } from './event-day.service.js';
import { EventResultsController } from './event-results.controller.js';
import { OwnRunsService } from './own-runs.service.js';
import { PolledResponsesService } from './polled-responses.service.js';
import { PolledController } from './polled.controller.js';
import { ResultsPublicationService } from './results-publication.service.js';
import { TrialResultsController } from './trial-results.controller.js';
import { TrialResultsService } from './trial-results.service.js';
import { TrialSheetsService } from './trial-sheets.service.js';
import { TrialVisibilityService } from './trial-visibility.service.js';

@Module({
  imports: [AccessModule, NoticesModule],
  controllers: [PolledController, TrialResultsController, EventResultsController],
  providers: [
    EventDayService,
    OwnRunsService,
    PolledResponsesService,
    ResultsPublicationService,
    TrialResultsService,
    TrialSheetsService,
    TrialVisibilityService,
  ],
  exports: [OwnRunsService, TrialSheetsService],
})
export class ResultsModule {}
