import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { assertNoLostUpdate } from '../common/lost-update.js';
import { HealthRecord } from './health-record.entity.js';
import type {
  DogHealthRecord,
  HealthRecordFields,
  HealthRecordList,
  HealthRecordUpdate,
} from './health-records.schemas.js';
import { getOwnDog, lockOwnDog } from './own-dog.js';
import { assertDateNotInFuture } from './past-date.js';
import { getVaccinationEndDate } from './vaccinations.js';

function toDogHealthRecord(record: Omit<HealthRecord, 'dog'>): DogHealthRecord {
  return { ...record, endDate: record.type === 'vaccination' ? getVaccinationEndDate(record) : record.validUntil };
}

function getOwnRecord(manager: EntityManager, ownerId: string, recordId: string): Promise<HealthRecord> {
  return manager.findOneByOrFail(HealthRecord, { id: recordId, dog: { ownerId } });
}

@Injectable()
export class HealthRecordsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listRecords(ownerId: string, dogId: string): Promise<HealthRecordList> {
    const { manager } = this.dataSource;
    await getOwnDog(manager, ownerId, dogId);
    const records = await manager.find(HealthRecord, { where: { dogId }, order: { date: 'DESC', id: 'ASC' } });
    return { items: records.map(toDogHealthRecord) };
  }

  createRecord(ownerId: string, dogId: string, fields: HealthRecordFields): Promise<DogHealthRecord> {
    return this.dataSource.transaction(async (manager) => {
      await lockOwnDog(manager, ownerId, dogId);
      assertDateNotInFuture('date', fields.date, this.clock.now());
      return toDogHealthRecord(await manager.save(HealthRecord, { ...fields, dogId }));
    });
  }

  updateRecord(ownerId: string, recordId: string, { base, ...fields }: HealthRecordUpdate): Promise<DogHealthRecord> {
    return this.dataSource.transaction(async (manager) => {
      const { dogId } = await getOwnRecord(manager, ownerId, recordId);
      await lockOwnDog(manager, ownerId, dogId);
      assertDateNotInFuture('date', fields.date, this.clock.now());
      assertNoLostUpdate(await getOwnRecord(manager, ownerId, recordId), base, fields);
      await manager.update(HealthRecord, recordId, fields);
      return toDogHealthRecord({ ...fields, id: recordId, dogId });
    });
  }

  async deleteRecord(ownerId: string, recordId: string): Promise<void> {
    const { manager } = this.dataSource;
    await getOwnRecord(manager, ownerId, recordId);
    await manager.delete(HealthRecord, recordId);
  }
}
