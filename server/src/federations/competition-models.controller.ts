import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { CurrentUserId, Public } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import {
  type CompetitionModelInput,
  competitionModelInputSchema,
  type CompetitionModelList,
  competitionModelListSchema,
  type CompetitionModelUpdate,
  competitionModelUpdateSchema,
} from './competition-models.schemas.js';
import { CompetitionModelsService } from './competition-models.service.js';

@Controller()
export class CompetitionModelsController {
  constructor(private readonly competitionModelsService: CompetitionModelsService) {}

  @Get('federations/:id/competition-models')
  @Public()
  @RespondsWith(competitionModelListSchema)
  listCompetitionModels(@IdParam() federationId: string): Promise<CompetitionModelList> {
    return this.competitionModelsService.listModels(federationId);
  }

  @Post('federations/:id/competition-models')
  @RespondsWithNoContent()
  createCompetitionModel(
    @CurrentUserId() userId: string,
    @IdParam() federationId: string,
    @Body({ schema: competitionModelInputSchema }) input: CompetitionModelInput,
  ): Promise<void> {
    return this.competitionModelsService.createModel(userId, federationId, input);
  }

  @Put('competition-models/:id')
  @RespondsWithNoContent()
  updateCompetitionModel(
    @CurrentUserId() userId: string,
    @IdParam() modelId: string,
    @Body({ schema: competitionModelUpdateSchema }) update: CompetitionModelUpdate,
  ): Promise<void> {
    return this.competitionModelsService.updateModel(userId, modelId, update);
  }

  @Delete('competition-models/:id')
  @RespondsWithNoContent()
  deleteCompetitionModel(@CurrentUserId() userId: string, @IdParam() modelId: string): Promise<void> {
    return this.competitionModelsService.deleteModel(userId, modelId);
  }
}
