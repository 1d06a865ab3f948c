import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import {
  type LicenseRequest,
  licenseRequestSchema,
  type OwnLicense,
  type OwnLicenseList,
  ownLicenseListSchema,
  ownLicenseSchema,
} from './licenses.schemas.js';
import { LicensesService } from './licenses.service.js';

@Controller()
export class LicensesController {
  constructor(private readonly licensesService: LicensesService) {}

  @Get('dogs/:id/licenses')
  @RespondsWith(ownLicenseListSchema)
  listDogLicenses(@CurrentUserId() userId: string, @IdParam() dogId: string): Promise<OwnLicenseList> {
    return this.licensesService.listDogLicenses(userId, dogId);
  }

  @Post('licenses')
  @RespondsWith(ownLicenseSchema, HttpStatus.CREATED)
  requestLicense(
    @CurrentUserId() userId: string,
    @Body({ schema: licenseRequestSchema }) request: LicenseRequest,
  ): Promise<OwnLicense> {
    return this.licensesService.requestLicense(userId, request);
  }

  @Post('licenses/:id/withdrawal')
  @RespondsWithNoContent()
  withdrawLicense(@CurrentUserId() userId: string, @IdParam() licenseId: string): Promise<void> {
    return this.licensesService.withdrawLicense(userId, licenseId);
  }
}
