import { Controller, Delete, Get, Query } from '@nestjs/common';
import { type ActiveSession, CurrentSession, CurrentUserId } from '../auth/auth.decorators.js';
import { SessionsService } from '../auth/sessions.service.js';
import {
  type ExportedFile,
  exportedFileSchema,
  type LanguageQuery,
  languageQuerySchema,
} from '../common/common.schemas.js';
import { RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { AccountExportService } from './account-export.service.js';
import { type DeletionCheck, deletionCheckSchema } from './account.schemas.js';

@Controller('me')
export class AccountController {
  constructor(
    private readonly deletionService: AccountDeletionService,
    private readonly exportService: AccountExportService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Get('export')
  @RespondsWith(exportedFileSchema)
  exportAccountData(
    @CurrentUserId() userId: string,
    @Query({ schema: languageQuerySchema }) query: LanguageQuery,
  ): Promise<ExportedFile> {
    return this.exportService.exportAccountData(userId, query.language);
  }

  @Get('deletion-check')
  @RespondsWith(deletionCheckSchema)
  async checkAccountDeletion(@CurrentUserId() userId: string): Promise<DeletionCheck> {
    return { blockingClubs: await this.deletionService.listBlockingClubs(userId) };
  }

  @Delete()
  @RespondsWithNoContent()
  deleteAccount(@CurrentSession() session: ActiveSession): Promise<void> {
    this.sessionsService.assertRecentSignIn(session);
    return this.deletionService.deleteAccount(session.userId);
  }
}
