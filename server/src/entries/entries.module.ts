import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Participant } from './participant.entity.js';
import { Entry } from './entry.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Participant, Entry])] })
export class EntriesModule {}
