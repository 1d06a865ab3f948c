import { Check, Column, Entity, Index, ManyToOne, Unique } from 'typeorm';
import type { SizeCategory } from '../common/common.schemas.js';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { User } from '../users/user.entity.js';

export const SEXES = ['M', 'F'] as const;
export type Sex = (typeof SEXES)[number];

/** A deleted dog keeps only its size category and, if it has results, its name; the other fields become null. */
@Entity('dogs')
@Unique('dogs_microchip_key', ['microchip'])
@Index(['ownerId'])
@Index('dogs_deleted_index', ['id'], { where: 'deleted_at IS NOT NULL' })
@Index('dogs_search_index', { synchronize: false })
@Check(`microchip ~ '^[0-9]{15}$'`)
@Check('deleted_at IS NOT NULL OR num_nulls(breed, sex, birth_date, microchip, height_cm) = 0')
export class Dog extends IdentifiedEntity {
  @Column('uuid')
  ownerId: string;

  @ManyToOne(() => User, { nullable: false })
  owner: User;

  @Column('text')
  name: string;

  @Column('text', { nullable: true })
  breed: string | null;

  @Column('text', { nullable: true })
  sex: Sex | null;

  @Column('date', { nullable: true })
  birthDate: string | null;

  @Column('text', { nullable: true })
  microchip: string | null;

  @Column('numeric', { precision: 4, scale: 1, nullable: true })
  heightCm: number | null;

  @Column('text')
  sizeCategory: SizeCategory;

  @Column('uuid', { nullable: true })
  photoId: string | null;

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz', { nullable: true })
  deletedAt: Date | null;
}
