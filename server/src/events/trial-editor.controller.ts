import { Body, Controller, Patch, Post, Put } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith } from '../common/route.decorators.js';
import { type ManagedEvent, managedEventSchema } from './managed-event.schemas.js';
import { ManagedEventsService } from './managed-events.service.js';
import {
  type RingOrder,
  ringOrderSchema,
  type TrialBatch,
  trialBatchSchema,
  type TrialsDeletion,
  trialsDeletionSchema,
  type TrialsUpdate,
  trialsUpdateSchema,
} from './trial-editor.schemas.js';
import { TrialEditorService } from './trial-editor.service.js';

@Controller('events/:id')
export class TrialEditorController {
  constructor(
    private readonly trialEditorService: TrialEditorService,
    private readonly managedEventsService: ManagedEventsService,
  ) {}

  @Post('trials')
  @RespondsWith(managedEventSchema)
  async createTrials(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: trialBatchSchema }) batch: TrialBatch,
  ): Promise<ManagedEvent> {
    await this.trialEditorService.createTrials(userId, eventId, batch);
    return this.managedEventsService.getManagedEvent(userId, eventId);
  }

  @Patch('trials')
  @RespondsWith(managedEventSchema)
  async updateTrials(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: trialsUpdateSchema }) update: TrialsUpdate,
  ): Promise<ManagedEvent> {
    await this.trialEditorService.updateTrials(userId, eventId, update);
    return this.managedEventsService.getManagedEvent(userId, eventId);
  }

  @Post('trials/delete')
  @RespondsWith(managedEventSchema)
  async deleteTrials(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: trialsDeletionSchema }) deletion: TrialsDeletion,
  ): Promise<ManagedEvent> {
    await this.trialEditorService.deleteTrials(userId, eventId, deletion);
    return this.managedEventsService.getManagedEvent(userId, eventId);
  }

  @Put('ring-order')
  @RespondsWith(managedEventSchema)
  async saveRingOrder(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: ringOrderSchema }) ringOrder: RingOrder,
  ): Promise<ManagedEvent> {
    await this.trialEditorService.saveRingOrder(userId, eventId, ringOrder);
    return this.managedEventsService.getManagedEvent(userId, eventId);
  }
}
