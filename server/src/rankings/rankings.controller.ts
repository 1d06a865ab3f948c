import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId, Public } from '../auth/auth.decorators.js';
import { type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { IdParam, RespondsWith } from '../common/route.decorators.js';
import { DogHistoryService } from './dog-history.service.js';
import {
  type DogHistoryPage,
  dogHistoryPageSchema,
  type DogStatistics,
  dogStatisticsSchema,
  type RankingClass,
  type RankingClassList,
  rankingClassListSchema,
  rankingClassQuerySchema,
  type RankingPage,
  rankingPageSchema,
  type RankingQuery,
  rankingQuerySchema,
  type RankingResultList,
  rankingResultListSchema,
} from './rankings.schemas.js';
import { RankingsService } from './rankings.service.js';

@Controller()
export class RankingsController {
  constructor(
    private readonly rankingsService: RankingsService,
    private readonly historyService: DogHistoryService,
  ) {}

  @Public()
  @Get('federations/:id/ranking-classes')
  @RespondsWith(rankingClassListSchema)
  listRankingClasses(@IdParam() federationId: string): Promise<RankingClassList> {
    return this.rankingsService.listClasses(federationId);
  }

  @Public()
  @Get('federations/:id/ranking')
  @RespondsWith(rankingPageSchema)
  getRanking(
    @IdParam() federationId: string,
    @CurrentUserId() userId: string | null,
    @Query({ schema: rankingQuerySchema }) query: RankingQuery,
  ): Promise<RankingPage> {
    return this.rankingsService.getRankingPage(federationId, query, userId);
  }

  @Public()
  @Get('federations/:id/ranking/dogs/:dogId')
  @RespondsWith(rankingResultListSchema)
  listRankingResults(
    @IdParam() federationId: string,
    @IdParam('dogId') dogId: string,
    @Query({ schema: rankingClassQuerySchema }) rankingClass: RankingClass,
  ): Promise<RankingResultList> {
    return this.rankingsService.listDogResults(federationId, dogId, rankingClass);
  }

  @Get('dogs/:id/history')
  @RespondsWith(dogHistoryPageSchema)
  listDogHistory(
    @IdParam() dogId: string,
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<DogHistoryPage> {
    return this.historyService.listHistory(dogId, userId, query);
  }

  @Get('dogs/:id/statistics')
  @RespondsWith(dogStatisticsSchema)
  getDogStatistics(@IdParam() dogId: string, @CurrentUserId() userId: string): Promise<DogStatistics> {
    return this.historyService.getStatistics(dogId, userId);
  }
}
