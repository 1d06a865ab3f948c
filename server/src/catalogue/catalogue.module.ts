import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { EventFollow } from './event-follow.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([EventFollow])] })
export class CatalogueModule {}
