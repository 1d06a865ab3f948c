import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { DogsModule } from '../dogs/dogs.module.js';
import { MailModule } from '../mail/mail.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { AccountExportService } from './account-export.service.js';
import { AccountController } from './account.controller.js';

@Module({
  imports: [AuthModule, DogsModule, MailModule, UsersModule],
  controllers: [AccountController],
  providers: [AccountDeletionService, AccountExportService],
})
export class AccountModule {}
