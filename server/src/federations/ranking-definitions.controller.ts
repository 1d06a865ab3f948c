import { Body, Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { seasonParamSchema } from '../common/common.schemas.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import {
  type RankingDefinitionList,
  rankingDefinitionListSchema,
  type RankingDefinitionUpdate,
  rankingDefinitionUpdateSchema,
} from './ranking-definitions.schemas.js';
import { RankingDefinitionsService } from './ranking-definitions.service.js';

@Controller('federations/:id/ranking-definitions')
export class RankingDefinitionsController {
  constructor(private readonly rankingDefinitionsService: RankingDefinitionsService) {}

  @Get()
  @RespondsWith(rankingDefinitionListSchema)
  listRankingDefinitions(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
  ): Promise<RankingDefinitionList> {
    return this.rankingDefinitionsService.listDefinitions(userId, federationId);
  }

  @Put(':season')
  @RespondsWithNoContent()
  saveRankingDefinition(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @Param('season', { schema: seasonParamSchema }) season: number,
    @Body({ schema: rankingDefinitionUpdateSchema }) update: RankingDefinitionUpdate,
  ): Promise<void> {
    return this.rankingDefinitionsService.saveDefinition(userId, federationId, season, update);
  }

  @Delete(':season')
  @RespondsWithNoContent()
  deleteRankingDefinition(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @Param('season', { schema: seasonParamSchema }) season: number,
  ): Promise<void> {
    return this.rankingDefinitionsService.deleteDefinition(userId, federationId, season);
  }
}
