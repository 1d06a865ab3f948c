import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobsService } from '../jobs/jobs.service.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Injectable()
export class AuthCleanupService implements OnModuleInit {
  constructor(
    private readonly jobsService: JobsService,
    private readonly sessionsService: SessionsService,
    private readonly signInCodesService: SignInCodesService,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerHourlyTask('auth-cleanup', async () => {
      await this.sessionsService.deleteExpiredSessions();
      await this.signInCodesService.deleteExpiredCodes();
    });
  }
}
