import { Column, Entity, Index, ManyToOne, Unique } from 'typeorm';
import type { Level } from '../common/common.schemas.js';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { Dog } from '../dogs/dog.entity.js';
import { Federation, type LicenseRegime } from '../federations/federation.entity.js';
import { User } from '../users/user.entity.js';

export const LICENSE_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn', 'expired'] as const;
export type LicenseStatus = (typeof LICENSE_STATUSES)[number];

@Entity('licenses')
@Index('licenses_active_key', ['dogId', 'federationId', 'season'], {
  unique: true,
  where: `status IN ('pending', 'approved')`,
})
@Unique('licenses_number_key', ['federationId', 'season', 'number'])
@Index(['dogId'])
@Index(['handlerId'])
@Index(['federationId', 'createdAt', 'id'])
@Index('licenses_search_index', { synchronize: false })
@Index('licenses_sequence_index', { synchronize: false })
@Index(['federationId', 'status', 'createdAt'])
export class License extends IdentifiedEntity {
  @Column('uuid')
  dogId: string;

  @ManyToOne(() => Dog, { nullable: false })
  dog: Dog;

  @Column('uuid')
  handlerId: string;

  @ManyToOne(() => User, { nullable: false })
  handler: User;

  @Column('uuid')
  federationId: string;

  @ManyToOne(() => Federation, { nullable: false })
  federation: Federation;

  @Column('smallint')
  season: number;

  @Column('text', { nullable: true })
  number: string | null;

  @Column('smallint', { nullable: true })
  level: Level | null;

  /** The stored status. Read it through `getLicenseStatus`. */
  @Column('text')
  status: LicenseStatus;

  @Column('text')
  regime: LicenseRegime;

  @Column('text', { nullable: true })
  reason: string | null;

  @Column('uuid', { nullable: true })
  decidedBy: string | null;

  @Column('timestamptz', { nullable: true })
  decidedAt: Date | null;

  @Column('timestamptz')
  createdAt: Date;
}
