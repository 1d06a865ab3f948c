import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../memberships/access.module.js';
import { Event } from './event.entity.js';
import { ManagedEventsController } from './managed-events.controller.js';
import { ManagedEventsService } from './managed-events.service.js';
import { Trial } from './trial.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([Event, Trial]), AccessModule],
  controllers: [ManagedEventsController],
  providers: [ManagedEventsService],
})
export class EventsModule {}
