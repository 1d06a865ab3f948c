import { Body, Controller, Get, Put } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { type JudgingDownload, judgingDownloadSchema, type OpenEntry, openEntrySchema } from './judging.schemas.js';
import { JudgingService } from './judging.service.js';

@Controller('judging/trials')
export class JudgingController {
  constructor(private readonly judgingService: JudgingService) {}

  @Get()
  @RespondsWith(judgingDownloadSchema)
  listJudgingTrials(@CurrentUserId() userId: string): Promise<JudgingDownload> {
    return this.judgingService.listTrials(userId);
  }

  @Get(':id')
  @RespondsWith(judgingDownloadSchema)
  getJudgingTrial(@CurrentUserId() userId: string, @IdParam() trialId: string): Promise<JudgingDownload> {
    return this.judgingService.getTrial(userId, trialId);
  }

  @Put(':id/open-entry')
  @RespondsWithNoContent()
  setOpenEntry(
    @CurrentUserId() userId: string,
    @IdParam() trialId: string,
    @Body({ schema: openEntrySchema }) { entryId }: OpenEntry,
  ): Promise<void> {
    return this.judgingService.setOpenEntry(userId, trialId, entryId);
  }
}
