import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { JobsService } from '../jobs/jobs.service.js';
import { NoticesService } from '../notices/notices.service.js';
import { listClosingReminders } from './closing-reminders.js';
import { listLicenseReminders } from './license-reminders.js';
import { listVaccinationReminders } from './vaccination-reminders.js';

@Injectable()
export class RemindersService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobsService: JobsService,
    private readonly noticesService: NoticesService,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerHourlyTask('reminders', () => this.sendDueReminders());
  }

  /** Idempotent: each reminder has a deduplication key, so a repeated or concurrent call sends nothing twice. */
  async sendDueReminders(): Promise<void> {
    const now = this.clock.now();
    for (const listReminders of [listClosingReminders, listVaccinationReminders, listLicenseReminders]) {
      const reminders = await listReminders(this.dataSource.manager, now);
      await this.dataSource.transaction((manager) => this.noticesService.sendNotices(manager, reminders));
    }
  }
}
