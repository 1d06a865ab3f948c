import { Module } from '@nestjs/common';
import { AccessModule } from '../memberships/access.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { EntryDecisionsService } from './entry-decisions.service.js';
import { EntryMovesService } from './entry-moves.service.js';
import { EntryReviewController } from './entry-review.controller.js';
import { EntryReviewService } from './entry-review.service.js';
import { EntryWithdrawalsService } from './entry-withdrawals.service.js';
import { OrganiserMessagesService } from './organiser-messages.service.js';

@Module({
  imports: [AccessModule, NoticesModule, RateLimitsModule],
  controllers: [EntryReviewController],
  providers: [
    EntryReviewService,
    EntryDecisionsService,
    EntryMovesService,
    EntryWithdrawalsService,
    OrganiserMessagesService,
  ],
})
export class EntryReviewModule {}
