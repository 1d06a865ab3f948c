import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Event } from './event.entity.js';
import { Trial } from './trial.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Event, Trial])] })
export class EventsModule {}
