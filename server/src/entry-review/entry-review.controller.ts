import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import {
  type ExportedFile,
  exportedFileSchema,
  type LanguageQuery,
  languageQuerySchema,
} from '../common/common.schemas.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { createEntriesCsv } from './entries-csv.js';
import { EntryDecisionsService } from './entry-decisions.service.js';
import { EntryMovesService } from './entry-moves.service.js';
import {
  type AcceptanceResult,
  acceptanceResultSchema,
  type EntryMoves,
  entryMovesSchema,
  type EntryRejection,
  entryRejectionSchema,
  type EntryReview,
  entryReviewSchema,
  type EntrySelection,
  entrySelectionSchema,
  type MessageReceipt,
  messageReceiptSchema,
  type OrganiserMessage,
  organiserMessageSchema,
} from './entry-review.schemas.js';
import { EntryReviewService } from './entry-review.service.js';
import { EntryWithdrawalsService } from './entry-withdrawals.service.js';
import { OrganiserMessagesService } from './organiser-messages.service.js';

@Controller('events/:id/entries')
export class EntryReviewController {
  constructor(
    private readonly entryReviewService: EntryReviewService,
    private readonly entryDecisionsService: EntryDecisionsService,
    private readonly entryMovesService: EntryMovesService,
    private readonly entryWithdrawalsService: EntryWithdrawalsService,
    private readonly organiserMessagesService: OrganiserMessagesService,
  ) {}

  @Get()
  @RespondsWith(entryReviewSchema)
  getEntryReview(@CurrentUserId() userId: string, @IdParam() eventId: string): Promise<EntryReview> {
    return this.entryReviewService.getEntryReview(userId, eventId);
  }

  @Get('export')
  @RespondsWith(exportedFileSchema)
  async exportEntries(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Query({ schema: languageQuerySchema }) { language }: LanguageQuery,
  ): Promise<ExportedFile> {
    return createEntriesCsv(await this.entryReviewService.getEntryReview(userId, eventId), language);
  }

  @Post('accept')
  @RespondsWith(acceptanceResultSchema)
  acceptEntries(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: entrySelectionSchema }) { entryIds }: EntrySelection,
  ): Promise<AcceptanceResult> {
    return this.entryDecisionsService.acceptEntries(userId, eventId, entryIds);
  }

  @Post('reject')
  @RespondsWithNoContent()
  rejectEntries(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: entryRejectionSchema }) rejection: EntryRejection,
  ): Promise<void> {
    return this.entryDecisionsService.rejectEntries(userId, eventId, rejection);
  }

  @Post('reinstate')
  @RespondsWith(acceptanceResultSchema)
  reinstateEntries(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: entrySelectionSchema }) { entryIds }: EntrySelection,
  ): Promise<AcceptanceResult> {
    return this.entryDecisionsService.reinstateEntries(userId, eventId, entryIds);
  }

  @Post('move')
  @RespondsWithNoContent()
  moveEntries(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: entryMovesSchema }) { moves }: EntryMoves,
  ): Promise<void> {
    return this.entryMovesService.moveEntries(userId, eventId, moves);
  }

  @Post('withdraw')
  @RespondsWithNoContent()
  withdrawEntries(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: entrySelectionSchema }) { entryIds }: EntrySelection,
  ): Promise<void> {
    return this.entryWithdrawalsService.withdrawEntries(userId, eventId, entryIds);
  }

  @Post('messages')
  @RespondsWith(messageReceiptSchema)
  sendOrganiserMessage(
    @CurrentUserId() userId: string,
    @IdParam() eventId: string,
    @Body({ schema: organiserMessageSchema }) { message }: OrganiserMessage,
  ): Promise<MessageReceipt> {
    return this.organiserMessagesService.sendMessage(userId, eventId, message);
  }
}
