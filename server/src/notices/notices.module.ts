import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { JobsModule } from '../jobs/jobs.module.js';
import { MailModule } from '../mail/mail.module.js';
import { NoticeListService } from './notice-list.service.js';
import { NoticeMailService } from './notice-mail.service.js';
import { Notice } from './notice.entity.js';
import { NoticesController } from './notices.controller.js';
import { NoticesService } from './notices.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Notice]), JobsModule, MailModule],
  controllers: [NoticesController],
  providers: [NoticesService, NoticeListService, NoticeMailService],
  exports: [NoticesService],
})
export class NoticesModule {}
