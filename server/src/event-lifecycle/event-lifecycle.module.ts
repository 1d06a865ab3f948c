import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { EventLifecycleController } from './event-lifecycle.controller.js';
import { EventLifecycleService } from './event-lifecycle.service.js';

@Module({
  imports: [EventsModule, NoticesModule],
  controllers: [EventLifecycleController],
  providers: [EventLifecycleService],
})
export class EventLifecycleModule {}
