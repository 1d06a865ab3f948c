import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { MailModule } from '../mail/mail.module.js';
import { StartListsModule } from '../start-lists/start-lists.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { AccountExportService } from './account-export.service.js';
import { AccountController } from './account.controller.js';

@Module({
  imports: [AuthModule, MailModule, StartListsModule, UsersModule],
  controllers: [AccountController],
  providers: [AccountDeletionService, AccountExportService],
})
export class AccountModule {}
