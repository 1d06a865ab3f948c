import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../memberships/access.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { AffiliationsController } from './affiliations.controller.js';
import { AffiliationsService } from './affiliations.service.js';
import { Club } from './club.entity.js';
import { ClubsController } from './clubs.controller.js';
import { ClubsService } from './clubs.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Club]), AccessModule, NoticesModule],
  controllers: [ClubsController, AffiliationsController],
  providers: [ClubsService, AffiliationsService],
})
export class ClubsModule {}
