import { Controller, Get, HttpStatus, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { CurrentUserId, Public } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith } from '../common/route.decorators.js';
import { type PolledResponse, PolledResponsesService } from './polled-responses.service.js';
import { liveStartListSchema, trialResultsSchema } from './results.schemas.js';

async function sendPolledResponse(reply: FastifyReply, { etag, getBody }: PolledResponse): Promise<void> {
  const { 'if-none-match': knownEtags, 'accept-encoding': acceptedEncodings } = reply.request.headers;
  const cacheHeaders = { 'cache-control': 'private, no-cache', etag, vary: 'Accept-Encoding' };
  if (knownEtags?.includes(etag)) {
    reply.status(HttpStatus.NOT_MODIFIED).headers(cacheHeaders).send();
    return;
  }
  const body = await getBody();
  reply.headers(cacheHeaders).type('application/json; charset=utf-8');
  if (acceptedEncodings?.includes('gzip')) reply.header('content-encoding', 'gzip').send(body.gzip);
  else reply.send(body.json);
}

@Controller('trials/:id')
export class PolledController {
  constructor(private readonly responsesService: PolledResponsesService) {}

  @Get('startlist')
  @RespondsWith(liveStartListSchema)
  async getLiveStartList(
    @IdParam() trialId: string,
    @CurrentUserId() userId: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendPolledResponse(reply, await this.responsesService.getStartListResponse(trialId, userId));
  }

  @Public()
  @Get('results')
  @RespondsWith(trialResultsSchema)
  async getTrialResults(
    @IdParam() trialId: string,
    @CurrentUserId() userId: string | null,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendPolledResponse(reply, await this.responsesService.getResultsResponse(trialId, userId));
  }
}
