import { Body, Controller, Get, Post } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { HeldRunsService } from './held-runs.service.js';
import { RunLogService } from './run-log.service.js';
import { type HeldRunDecision, heldRunDecisionSchema, type RunLog, runLogSchema } from './run-review.schemas.js';
import { type SyncBatch, syncBatchSchema, type SyncReceipt, syncReceiptSchema } from './run-sync.schemas.js';
import { RunSyncService } from './run-sync.service.js';

@Controller()
export class RunsController {
  constructor(
    private readonly runSyncService: RunSyncService,
    private readonly runLogService: RunLogService,
    private readonly heldRunsService: HeldRunsService,
  ) {}

  @Post('runs/sync')
  @RespondsWith(syncReceiptSchema)
  syncRuns(@CurrentUserId() userId: string, @Body({ schema: syncBatchSchema }) batch: SyncBatch): Promise<SyncReceipt> {
    return this.runSyncService.syncBatch(userId, batch);
  }

  @Get('trials/:id/run-log')
  @RespondsWith(runLogSchema)
  getRunLog(@CurrentUserId() userId: string, @IdParam() trialId: string): Promise<RunLog> {
    return this.runLogService.getRunLog(userId, trialId);
  }

  @Post('held-runs/:id/decision')
  @RespondsWithNoContent()
  decideHeldRun(
    @CurrentUserId() userId: string,
    @IdParam() confirmationId: string,
    @Body({ schema: heldRunDecisionSchema }) decision: HeldRunDecision,
  ): Promise<void> {
    return this.heldRunsService.decideHeldRun(userId, confirmationId, decision);
  }
}
