import { Body, Controller, Patch, Post } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import {
  type LicenseAmendment,
  licenseAmendmentSchema,
  type LicenseApproval,
  licenseApprovalSchema,
  type LicenseDecisionOutcome,
  licenseDecisionOutcomeSchema,
  type LicenseRejection,
  licenseRejectionSchema,
  type LicenseRevocation,
  licenseRevocationSchema,
} from './license-decisions.schemas.js';
import { LicenseDecisionsService } from './license-decisions.service.js';

@Controller()
export class LicenseDecisionsController {
  constructor(private readonly decisionsService: LicenseDecisionsService) {}

  @Post('federations/:id/license-approvals')
  @RespondsWith(licenseDecisionOutcomeSchema)
  approveLicenses(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @Body({ schema: licenseApprovalSchema }) approval: LicenseApproval,
  ): Promise<LicenseDecisionOutcome> {
    return this.decisionsService.approveLicenses(userId, federationId, approval);
  }

  @Post('federations/:id/license-rejections')
  @RespondsWith(licenseDecisionOutcomeSchema)
  rejectLicenses(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @Body({ schema: licenseRejectionSchema }) rejection: LicenseRejection,
  ): Promise<LicenseDecisionOutcome> {
    return this.decisionsService.rejectLicenses(userId, federationId, rejection);
  }

  @Patch('licenses/:id')
  @RespondsWithNoContent()
  amendLicense(
    @CurrentUserId() userId: string,
    @IdParam() licenseId: string,
    @Body({ schema: licenseAmendmentSchema }) amendment: LicenseAmendment,
  ): Promise<void> {
    return this.decisionsService.amendLicense(userId, licenseId, amendment);
  }

  @Post('licenses/:id/revocation')
  @RespondsWithNoContent()
  revokeLicense(
    @CurrentUserId() userId: string,
    @IdParam() licenseId: string,
    @Body({ schema: licenseRevocationSchema }) { reason }: LicenseRevocation,
  ): Promise<void> {
    return this.decisionsService.revokeLicense(userId, licenseId, reason);
  }
}
