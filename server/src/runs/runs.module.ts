import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Run } from './run.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Run])] })
export class RunsModule {}
