import { Controller, Get, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { CurrentUserId, Public } from '../auth/auth.decorators.js';
import { IdParam, RespondsWithPolled } from '../common/route.decorators.js';
import { sendPolledResponse } from './polled-response.js';
import { PolledResponsesService } from './polled-responses.service.js';
import { liveStartListSchema, trialResultsSchema } from './results.schemas.js';

@Controller('trials/:id')
export class PolledController {
  constructor(private readonly responsesService: PolledResponsesService) {}

  @Get('startlist')
  @RespondsWithPolled(liveStartListSchema)
  async getLiveStartList(
    @IdParam() trialId: string,
    @CurrentUserId() userId: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendPolledResponse(reply, await this.responsesService.getStartListResponse(trialId, userId));
  }

  @Public()
  @Get('results')
  @RespondsWithPolled(trialResultsSchema)
  async getTrialResults(
    @IdParam() trialId: string,
    @CurrentUserId() userId: string | null,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendPolledResponse(reply, await this.responsesService.getResultsResponse(trialId, userId));
  }
}
