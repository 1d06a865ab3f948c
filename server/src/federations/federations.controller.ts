import { Body, Controller, Get, Patch } from '@nestjs/common';
import { CurrentUserId, Public } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith } from '../common/route.decorators.js';
import {
  type FederationChanges,
  federationChangesSchema,
  type FederationList,
  federationListSchema,
  type FederationProfile,
  federationProfileSchema,
  type FederationSetup,
  federationSetupSchema,
} from './federations.schemas.js';
import { FederationsService } from './federations.service.js';

@Controller('federations')
export class FederationsController {
  constructor(private readonly federationsService: FederationsService) {}

  @Get()
  @Public()
  @RespondsWith(federationListSchema)
  listFederations(): Promise<FederationList> {
    return this.federationsService.listFederations();
  }

  @Get(':id')
  @Public()
  @RespondsWith(federationProfileSchema)
  getFederation(@IdParam() federationId: string): Promise<FederationProfile> {
    return this.federationsService.getFederation(federationId);
  }

  @Get(':id/setup')
  @RespondsWith(federationSetupSchema)
  getFederationSetup(@CurrentUserId() userId: string, @IdParam() federationId: string): Promise<FederationSetup> {
    return this.federationsService.getSetup(userId, federationId);
  }

  @Patch(':id')
  @RespondsWith(federationProfileSchema)
  updateFederation(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @Body({ schema: federationChangesSchema }) changes: FederationChanges,
  ): Promise<FederationProfile> {
    return this.federationsService.updateFederation(userId, federationId, changes);
  }
}
