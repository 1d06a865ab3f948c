import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Dog } from './dog.entity.js';
import { DogPhoto } from './dog-photo.entity.js';
import { HealthRecord } from './health-record.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Dog, DogPhoto, HealthRecord])] })
export class DogsModule {}
