import { Body, Controller, Delete, Get, HttpStatus, Post, Put } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import {
  type DogHealthRecord,
  dogHealthRecordSchema,
  type HealthRecordFields,
  healthRecordFieldsSchema,
  type HealthRecordList,
  healthRecordListSchema,
  type HealthRecordUpdate,
  healthRecordUpdateSchema,
} from './health-records.schemas.js';
import { HealthRecordsService } from './health-records.service.js';

@Controller()
export class HealthRecordsController {
  constructor(private readonly healthRecordsService: HealthRecordsService) {}

  @Get('dogs/:id/health-records')
  @RespondsWith(healthRecordListSchema)
  listHealthRecords(@CurrentUserId() userId: string, @IdParam() dogId: string): Promise<HealthRecordList> {
    return this.healthRecordsService.listRecords(userId, dogId);
  }

  @Post('dogs/:id/health-records')
  @RespondsWith(dogHealthRecordSchema, HttpStatus.CREATED)
  createHealthRecord(
    @CurrentUserId() userId: string,
    @IdParam() dogId: string,
    @Body({ schema: healthRecordFieldsSchema }) fields: HealthRecordFields,
  ): Promise<DogHealthRecord> {
    return this.healthRecordsService.createRecord(userId, dogId, fields);
  }

  @Put('health-records/:id')
  @RespondsWith(dogHealthRecordSchema)
  updateHealthRecord(
    @CurrentUserId() userId: string,
    @IdParam() recordId: string,
    @Body({ schema: healthRecordUpdateSchema }) update: HealthRecordUpdate,
  ): Promise<DogHealthRecord> {
    return this.healthRecordsService.updateRecord(userId, recordId, update);
  }

  @Delete('health-records/:id')
  @RespondsWithNoContent()
  deleteHealthRecord(@CurrentUserId() userId: string, @IdParam() recordId: string): Promise<void> {
    return this.healthRecordsService.deleteRecord(userId, recordId);
  }
}
