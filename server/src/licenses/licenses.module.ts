import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../memberships/access.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { LicenseDecisionsController } from './license-decisions.controller.js';
import { LicenseDecisionsService } from './license-decisions.service.js';
import { LicenseRegisterController } from './license-register.controller.js';
import { LicenseRegisterService } from './license-register.service.js';
import { License } from './license.entity.js';
import { LicensesController } from './licenses.controller.js';
import { LicensesService } from './licenses.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([License]), AccessModule, NoticesModule],
  controllers: [LicensesController, LicenseDecisionsController, LicenseRegisterController],
  providers: [LicensesService, LicenseDecisionsService, LicenseRegisterService],
})
export class LicensesModule {}
