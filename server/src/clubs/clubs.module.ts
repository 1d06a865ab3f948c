import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Club } from './club.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Club])] })
export class ClubsModule {}
