import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../memberships/access.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { ResultsModule } from '../results/results.module.js';
import { HeldRunsService } from './held-runs.service.js';
import { JudgingController } from './judging.controller.js';
import { JudgingService } from './judging.service.js';
import { ResultChangesService } from './result-changes.service.js';
import { RunConfirmation } from './run-confirmation.entity.js';
import { RunLogService } from './run-log.service.js';
import { RunSyncService } from './run-sync.service.js';
import { Run } from './run.entity.js';
import { RunsController } from './runs.controller.js';

@Module({
  imports: [TypeOrmModule.forFeature([Run, RunConfirmation]), AccessModule, NoticesModule, ResultsModule],
  controllers: [RunsController, JudgingController],
  providers: [RunSyncService, RunLogService, HeldRunsService, JudgingService, ResultChangesService],
})
export class RunsModule {}
