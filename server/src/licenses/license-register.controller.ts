import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { type ExportedFile, exportedFileSchema } from '../common/common.schemas.js';
import { IdParam, RespondsWith } from '../common/route.decorators.js';
import {
  type LicenseExportQuery,
  licenseExportQuerySchema,
  type LicenseRegisterQuery,
  licenseRegisterQuerySchema,
  type RegisteredLicensePage,
  registeredLicensePageSchema,
} from './license-register.schemas.js';
import { LicenseRegisterService } from './license-register.service.js';

@Controller('federations/:id/licenses')
export class LicenseRegisterController {
  constructor(private readonly registerService: LicenseRegisterService) {}

  @Get()
  @RespondsWith(registeredLicensePageSchema)
  listFederationLicenses(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @Query({ schema: licenseRegisterQuerySchema }) query: LicenseRegisterQuery,
  ): Promise<RegisteredLicensePage> {
    return this.registerService.listLicenses(userId, federationId, query);
  }

  @Get('export')
  @RespondsWith(exportedFileSchema)
  exportFederationLicenses(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @Query({ schema: licenseExportQuerySchema }) query: LicenseExportQuery,
  ): Promise<ExportedFile> {
    return this.registerService.exportLicenses(userId, federationId, query);
  }
}
