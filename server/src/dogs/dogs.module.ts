import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DogDeletionService } from './dog-deletion.service.js';
import { DogPhoto } from './dog-photo.entity.js';
import { Dog } from './dog.entity.js';
import { DogsController } from './dogs.controller.js';
import { DogsService } from './dogs.service.js';
import { HealthRecord } from './health-record.entity.js';
import { HealthRecordsController } from './health-records.controller.js';
import { HealthRecordsService } from './health-records.service.js';
import { PhotosController } from './photos.controller.js';

@Module({
  imports: [TypeOrmModule.forFeature([Dog, DogPhoto, HealthRecord])],
  controllers: [DogsController, HealthRecordsController, PhotosController],
  providers: [DogsService, DogDeletionService, HealthRecordsService],
  exports: [DogDeletionService],
})
export class DogsModule {}
