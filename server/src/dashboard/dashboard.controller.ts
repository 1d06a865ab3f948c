import { Controller, Get } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith } from '../common/route.decorators.js';
import {
  type ClubDashboard,
  clubDashboardSchema,
  type FederationDashboard,
  federationDashboardSchema,
  type HandlerDashboard,
  handlerDashboardSchema,
  type NextRunList,
  nextRunListSchema,
} from './dashboard.schemas.js';
import { HandlerDashboardService } from './handler-dashboard.service.js';
import { OfficeDashboardsService } from './office-dashboards.service.js';

@Controller()
export class DashboardController {
  constructor(
    private readonly handlerDashboardService: HandlerDashboardService,
    private readonly officeDashboardsService: OfficeDashboardsService,
  ) {}

  @Get('me/dashboard')
  @RespondsWith(handlerDashboardSchema)
  getHandlerDashboard(@CurrentUserId() userId: string): Promise<HandlerDashboard> {
    return this.handlerDashboardService.getDashboard(userId);
  }

  /** The part of the handler's dashboard that changes during a trial, for polling. */
  @Get('me/next-runs')
  @RespondsWith(nextRunListSchema)
  async listNextRuns(@CurrentUserId() userId: string): Promise<NextRunList> {
    return { items: await this.handlerDashboardService.listNextRuns(userId) };
  }

  @Get('clubs/:id/dashboard')
  @RespondsWith(clubDashboardSchema)
  getClubDashboard(@CurrentUserId() userId: string, @IdParam() clubId: string): Promise<ClubDashboard> {
    return this.officeDashboardsService.getClubDashboard(userId, clubId);
  }

  @Get('federations/:id/dashboard')
  @RespondsWith(federationDashboardSchema)
  getFederationDashboard(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
  ): Promise<FederationDashboard> {
    return this.officeDashboardsService.getFederationDashboard(userId, federationId);
  }
}
