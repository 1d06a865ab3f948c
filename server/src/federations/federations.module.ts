import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Federation } from './federation.entity.js';
import { CompetitionModel } from './competition-model.entity.js';
import { RankingDefinition } from './ranking-definition.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Federation, CompetitionModel, RankingDefinition])] })
export class FederationsModule {}
