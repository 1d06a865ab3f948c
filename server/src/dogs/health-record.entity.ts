import { Check, Column, Entity, Index, ManyToOne } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { Dog } from './dog.entity.js';

export const HEALTH_RECORD_TYPES = ['vaccination', 'vet_check', 'other'] as const;
export type HealthRecordType = (typeof HEALTH_RECORD_TYPES)[number];

@Entity('health_records')
@Index(['dogId'])
@Check('valid_until >= date')
export class HealthRecord extends IdentifiedEntity {
  @Column('uuid')
  dogId: string;

  @ManyToOne(() => Dog, { nullable: false })
  dog: Dog;

  @Column('text')
  type: HealthRecordType;

  @Column('date')
  date: string;

  @Column('date', { nullable: true })
  validUntil: string | null;

  @Column('text', { default: '' })
  notes: string;
}
