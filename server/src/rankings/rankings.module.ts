import { Module } from '@nestjs/common';
import { ResultsModule } from '../results/results.module.js';
import { DogHistoryService } from './dog-history.service.js';
import { RankingsController } from './rankings.controller.js';
import { RankingsService } from './rankings.service.js';
import { StandingsService } from './standings.service.js';

@Module({
  imports: [ResultsModule],
  controllers: [RankingsController],
  providers: [DogHistoryService, RankingsService, StandingsService],
  exports: [RankingsService],
})
export class RankingsModule {}
