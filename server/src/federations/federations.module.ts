import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../memberships/access.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { CompetitionModel } from './competition-model.entity.js';
import { CompetitionModelsController } from './competition-models.controller.js';
import { CompetitionModelsService } from './competition-models.service.js';
import { FederationCalendarController } from './federation-calendar.controller.js';
import { FederationCalendarService } from './federation-calendar.service.js';
import { Federation } from './federation.entity.js';
import { FederationsController } from './federations.controller.js';
import { FederationsService } from './federations.service.js';
import { RankingDefinition } from './ranking-definition.entity.js';
import { RankingDefinitionsController } from './ranking-definitions.controller.js';
import { RankingDefinitionsService } from './ranking-definitions.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Federation, CompetitionModel, RankingDefinition]), AccessModule, NoticesModule],
  controllers: [
    FederationsController,
    FederationCalendarController,
    CompetitionModelsController,
    RankingDefinitionsController,
  ],
  providers: [FederationsService, FederationCalendarService, CompetitionModelsService, RankingDefinitionsService],
})
export class FederationsModule {}
