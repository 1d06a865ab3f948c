import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId, Public } from '../auth/auth.decorators.js';
import {
  type ExportedFile,
  exportedFileSchema,
  type LanguageQuery,
  languageQuerySchema,
} from '../common/common.schemas.js';
import { IdParam, RespondsWith } from '../common/route.decorators.js';
import {
  type CombinedResults,
  combinedResultsSchema,
  type TrialOverview,
  trialOverviewSchema,
} from './results.schemas.js';
import { TrialResultsService } from './trial-results.service.js';

@Controller('trials/:id')
export class TrialResultsController {
  constructor(private readonly resultsService: TrialResultsService) {}

  @Public()
  @Get('overview')
  @RespondsWith(trialOverviewSchema)
  getTrialOverview(@IdParam() trialId: string, @CurrentUserId() userId: string | null): Promise<TrialOverview> {
    return this.resultsService.getOverview(trialId, userId);
  }

  @Public()
  @Get('results/export')
  @RespondsWith(exportedFileSchema)
  exportTrialResults(
    @IdParam() trialId: string,
    @CurrentUserId() userId: string | null,
    @Query({ schema: languageQuerySchema }) { language }: LanguageQuery,
  ): Promise<ExportedFile> {
    return this.resultsService.exportResults(trialId, userId, language);
  }

  @Public()
  @Get('combined-results')
  @RespondsWith(combinedResultsSchema)
  getCombinedResults(@IdParam() trialId: string, @CurrentUserId() userId: string | null): Promise<CombinedResults> {
    return this.resultsService.getCombinedResults(trialId, userId);
  }

  @Public()
  @Get('combined-results/export')
  @RespondsWith(exportedFileSchema)
  exportCombinedResults(
    @IdParam() trialId: string,
    @CurrentUserId() userId: string | null,
    @Query({ schema: languageQuerySchema }) { language }: LanguageQuery,
  ): Promise<ExportedFile> {
    return this.resultsService.exportCombinedResults(trialId, userId, language);
  }
}
