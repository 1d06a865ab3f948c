import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { StartPosition } from './start-position.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([StartPosition])] })
export class StartListsModule {}
