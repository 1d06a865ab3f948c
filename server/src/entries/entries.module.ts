import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NoticesModule } from '../notices/notices.module.js';
import { EntriesController } from './entries.controller.js';
import { EntryOptionsService } from './entry-options.service.js';
import { EntrySubmissionsService } from './entry-submissions.service.js';
import { Entry } from './entry.entity.js';
import { OwnEntriesService } from './own-entries.service.js';
import { Participant } from './participant.entity.js';
import { ParticipantsService } from './participants.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Participant, Entry]), NoticesModule],
  controllers: [EntriesController],
  providers: [EntryOptionsService, EntrySubmissionsService, OwnEntriesService, ParticipantsService],
})
export class EntriesModule {}
