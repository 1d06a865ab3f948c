import type { EntityManager } from 'typeorm';
import { addCalendarDays, toLocalDate } from '../../src/common/time-zones.js';
import type { IdentifiedEntity } from '../../src/database/identified-entity.js';
import { SeededRandom } from './seeded-random.js';

type EntityClass<Entity extends IdentifiedEntity> = new () => Entity;

/** Keeps each INSERT below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 500;

/** Collects records in memory, so that they can be inserted in bulk. */
export class SeedContext {
  readonly random = new SeededRandom();
  readonly today: string;
  private readonly recordsByEntity = new Map<EntityClass<IdentifiedEntity>, IdentifiedEntity[]>();

  constructor(readonly now: Date) {
    this.today = toLocalDate(now, 'Europe/Lisbon');
  }

  /** Returns the calendar date `dayOffset` days from today. */
  getDate(dayOffset: number): string {
    return addCalendarDays(this.today, dayOffset);
  }

  /** Queues a record. Changes made to it before `insertRecords` are stored; unset columns take their defaults. */
  addRecord<Entity extends IdentifiedEntity>(entity: EntityClass<Entity>, values: Partial<Entity>): Entity {
    const record = Object.assign(new entity(), { id: this.random.nextUuid() }, values);
    const records = this.recordsByEntity.get(entity) ?? [];
    records.push(record);
    this.recordsByEntity.set(entity, records);
    return record;
  }

  /** Inserts the tables in the order of their first record, which satisfies the foreign keys. */
  async insertRecords(manager: EntityManager): Promise<void> {
    for (const [entity, records] of this.recordsByEntity) {
      for (let offset = 0; offset < records.length; offset += ROWS_PER_INSERT) {
        const batch = records.slice(offset, offset + ROWS_PER_INSERT);
        await manager.createQueryBuilder().insert().into(entity).values(batch).updateEntity(false).execute();
      }
    }
  }
}
