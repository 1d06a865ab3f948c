import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { type OfficerReason, officerReasonSchema } from '../federations/federations.schemas.js';
import { AffiliationsService } from './affiliations.service.js';
import {
  type AffiliationInput,
  affiliationInputSchema,
  type AffiliationQuery,
  affiliationQuerySchema,
  type ClubAffiliationList,
  clubAffiliationListSchema,
} from './clubs.schemas.js';

@Controller()
export class AffiliationsController {
  constructor(private readonly affiliationsService: AffiliationsService) {}

  @Post('clubs/:id/affiliation')
  @RespondsWithNoContent()
  requestAffiliation(
    @CurrentUserId() userId: string,
    @IdParam() clubId: string,
    @Body({ schema: affiliationInputSchema }) { federationId }: AffiliationInput,
  ): Promise<void> {
    return this.affiliationsService.requestAffiliation(userId, { clubId, federationId });
  }

  @Delete('clubs/:id/affiliation')
  @RespondsWithNoContent()
  withdrawAffiliation(@CurrentUserId() userId: string, @IdParam() clubId: string): Promise<void> {
    return this.affiliationsService.withdrawAffiliation(userId, clubId);
  }

  @Get('federations/:id/affiliations')
  @RespondsWith(clubAffiliationListSchema)
  listAffiliations(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @Query({ schema: affiliationQuerySchema }) query: AffiliationQuery,
  ): Promise<ClubAffiliationList> {
    return this.affiliationsService.listAffiliations(userId, federationId, query);
  }

  @Post('federations/:id/affiliations/:clubId/approve')
  @RespondsWithNoContent()
  approveAffiliation(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @IdParam('clubId') clubId: string,
  ): Promise<void> {
    return this.affiliationsService.approveAffiliation(userId, { federationId, clubId });
  }

  @Post('federations/:id/affiliations/:clubId/reject')
  @RespondsWithNoContent()
  rejectAffiliation(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @IdParam('clubId') clubId: string,
    @Body({ schema: officerReasonSchema }) { reason }: OfficerReason,
  ): Promise<void> {
    return this.affiliationsService.rejectAffiliation(userId, { federationId, clubId }, reason);
  }

  @Post('federations/:id/affiliations/:clubId/revoke')
  @RespondsWithNoContent()
  revokeAffiliation(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @IdParam('clubId') clubId: string,
    @Body({ schema: officerReasonSchema }) { reason }: OfficerReason,
  ): Promise<void> {
    return this.affiliationsService.revokeAffiliation(userId, { federationId, clubId }, reason);
  }
}
