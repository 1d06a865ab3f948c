import { Module } from '@nestjs/common';
import { AccessModule } from '../memberships/access.module.js';
import { RankingsModule } from '../rankings/rankings.module.js';
import { ResultsModule } from '../results/results.module.js';
import { DashboardController } from './dashboard.controller.js';
import { HandlerDashboardService } from './handler-dashboard.service.js';
import { OfficeDashboardsService } from './office-dashboards.service.js';

@Module({
  imports: [AccessModule, ResultsModule, RankingsModule],
  controllers: [DashboardController],
  providers: [HandlerDashboardService, OfficeDashboardsService],
})
export class DashboardModule {}
