import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { License } from './license.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([License])] })
export class LicensesModule {}
