import { Body, Controller, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import {
  type EntryOptions,
  entryOptionsSchema,
  type EntrySubmission,
  entrySubmissionSchema,
  type OwnEntriesPage,
  ownEntriesPageSchema,
  type OwnEntriesQuery,
  ownEntriesQuerySchema,
  type OwnParticipant,
  ownParticipantSchema,
  type ParticipantChanges,
  participantChangesSchema,
} from './entries.schemas.js';
import { EntryOptionsService } from './entry-options.service.js';
import { EntrySubmissionsService } from './entry-submissions.service.js';
import { OwnEntriesService } from './own-entries.service.js';
import { ParticipantsService } from './participants.service.js';

@Controller()
export class EntriesController {
  constructor(
    private readonly entryOptionsService: EntryOptionsService,
    private readonly entrySubmissionsService: EntrySubmissionsService,
    private readonly ownEntriesService: OwnEntriesService,
    private readonly participantsService: ParticipantsService,
  ) {}

  @Get('events/:id/entry-options')
  @RespondsWith(entryOptionsSchema)
  getEntryOptions(@CurrentUserId() userId: string, @IdParam() eventId: string): Promise<EntryOptions> {
    return this.entryOptionsService.getEntryOptions(userId, eventId);
  }

  @Post('entries')
  @RespondsWith(ownParticipantSchema, HttpStatus.CREATED)
  submitEntries(
    @CurrentUserId() userId: string,
    @Body({ schema: entrySubmissionSchema }) submission: EntrySubmission,
  ): Promise<OwnParticipant> {
    return this.entrySubmissionsService.submitEntries(userId, submission);
  }

  @Get('entries')
  @RespondsWith(ownEntriesPageSchema)
  listOwnEntries(
    @CurrentUserId() userId: string,
    @Query({ schema: ownEntriesQuerySchema }) query: OwnEntriesQuery,
  ): Promise<OwnEntriesPage> {
    return this.ownEntriesService.listOwnEntries(userId, query);
  }

  @Patch('participants/:id')
  @RespondsWithNoContent()
  updateParticipant(
    @CurrentUserId() userId: string,
    @IdParam() participantId: string,
    @Body({ schema: participantChangesSchema }) changes: ParticipantChanges,
  ): Promise<void> {
    return this.participantsService.updateParticipant(userId, participantId, changes);
  }
}
