import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Notice } from './notice.entity.js';
import { NoticesService } from './notices.service.js';

@Module({ imports: [TypeOrmModule.forFeature([Notice])], providers: [NoticesService], exports: [NoticesService] })
export class NoticesModule {}
