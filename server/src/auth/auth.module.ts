import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { JobsModule } from '../jobs/jobs.module.js';
import { MailModule } from '../mail/mail.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { UsersModule } from '../users/users.module.js';
import { AuthCleanupService } from './auth-cleanup.service.js';
import { AuthController } from './auth.controller.js';
import { Session } from './session.entity.js';
import { SessionGuard } from './session.guard.js';
import { SessionsService } from './sessions.service.js';
import { SignInCode } from './sign-in-code.entity.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Session, SignInCode]), JobsModule, MailModule, RateLimitsModule, UsersModule],
  controllers: [AuthController],
  providers: [SessionsService, SignInCodesService, AuthCleanupService, { provide: APP_GUARD, useClass: SessionGuard }],
  exports: [SessionsService],
})
export class AuthModule {}
