import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../memberships/access.module.js';
import { CatalogueController } from './catalogue.controller.js';
import { EventDetailService } from './event-detail.service.js';
import { EventFollow } from './event-follow.entity.js';
import { EventFollowsService } from './event-follows.service.js';
import { EventSearchService } from './event-search.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([EventFollow]), AccessModule],
  controllers: [CatalogueController],
  providers: [EventSearchService, EventDetailService, EventFollowsService],
})
export class CatalogueModule {}
