import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { ManagedStartListsService } from './managed-start-lists.service.js';
import { StartListEditorService } from './start-list-editor.service.js';
import {
  type ManagedStartList,
  type ManagedStartLists,
  managedStartListSchema,
  managedStartListsSchema,
  type StartListGeneration,
  startListGenerationSchema,
  type StartListOrder,
  startListOrderSchema,
  type StartListPublication,
  startListPublicationSchema,
  type StartListsQuery,
  startListsQuerySchema,
} from './start-lists.schemas.js';

@Controller()
export class StartListsController {
  constructor(
    private readonly managedStartListsService: ManagedStartListsService,
    private readonly startListEditorService: StartListEditorService,
  ) {}

  @Get('events/:id/start-lists')
  @RespondsWith(managedStartListsSchema)
  listManagedStartLists(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Query({ schema: startListsQuerySchema }) { trialId }: StartListsQuery,
  ): Promise<ManagedStartLists> {
    return this.managedStartListsService.listManagedStartLists(userId, eventId, trialId);
  }

  @Post('events/:id/start-lists/generate')
  @RespondsWithNoContent()
  generateStartLists(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: startListGenerationSchema }) generation: StartListGeneration,
  ): Promise<void> {
    return this.startListEditorService.generateStartLists(userId, eventId, generation);
  }

  @Post('events/:id/start-lists/publish')
  @RespondsWithNoContent()
  publishStartLists(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: startListPublicationSchema }) { trialIds }: StartListPublication,
  ): Promise<void> {
    return this.startListEditorService.publishStartLists(userId, eventId, trialIds);
  }

  @Get('trials/:id/start-order')
  @RespondsWith(managedStartListSchema)
  getManagedStartList(@CurrentUserId() userId: string, @IdParam() trialId: string): Promise<ManagedStartList> {
    return this.managedStartListsService.getManagedStartList(userId, trialId);
  }

  @Put('trials/:id/start-order')
  @RespondsWith(managedStartListSchema)
  async saveStartList(
    @CurrentUserId() userId: string,
    @IdParam() trialId: string,
    @Body({ schema: startListOrderSchema }) order: StartListOrder,
  ): Promise<ManagedStartList> {
    await this.startListEditorService.saveStartList(userId, trialId, order);
    return this.managedStartListsService.getManagedStartList(userId, trialId);
  }
}
