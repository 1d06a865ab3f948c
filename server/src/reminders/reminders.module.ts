import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { RemindersService } from './reminders.service.js';

@Module({ imports: [JobsModule, NoticesModule], providers: [RemindersService] })
export class RemindersModule {}
