import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../memberships/access.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { EventEditorController } from './event-editor.controller.js';
import { EventEditorService } from './event-editor.service.js';
import { EventWriterService } from './event-writer.service.js';
import { Event } from './event.entity.js';
import { ManagedEventsController } from './managed-events.controller.js';
import { ManagedEventsService } from './managed-events.service.js';
import { TrialEditorController } from './trial-editor.controller.js';
import { TrialEditorService } from './trial-editor.service.js';
import { Trial } from './trial.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([Event, Trial]), AccessModule, NoticesModule],
  controllers: [ManagedEventsController, EventEditorController, TrialEditorController],
  providers: [ManagedEventsService, EventWriterService, EventEditorService, TrialEditorService],
  exports: [EventWriterService],
})
export class EventsModule {}
