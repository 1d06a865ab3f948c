import { Check, Column, Entity, Index, ManyToOne } from 'typeorm';
import type { Level, SizeCategory } from '../common/common.schemas.js';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { CompetitionModel } from '../federations/competition-model.entity.js';
import { User } from '../users/user.entity.js';
import { Event } from './event.entity.js';

export const DISCIPLINES = ['agility', 'jumping'] as const;
export type Discipline = (typeof DISCIPLINES)[number];

@Entity('trials')
@Index(['eventId', 'level', 'sizeCategory'])
@Index(['modelId'])
// Covers the checksum that validates a cached ranking.
@Index(['level', 'sizeCategory', 'date', 'eventId', 'revision'], { where: 'results_published' })
@Check('level BETWEEN 1 AND 3')
@Check('mct_seconds >= sct_seconds')
export class Trial extends IdentifiedEntity {
  @Column('uuid')
  eventId: string;

  @ManyToOne(() => Event, { nullable: false, onDelete: 'CASCADE' })
  event: Event;

  @Column('uuid')
  modelId: string;

  @ManyToOne(() => CompetitionModel, { nullable: false })
  model: CompetitionModel;

  @Column('date')
  date: string;

  @Column('text')
  discipline: Discipline;

  @Column('smallint')
  level: Level;

  @Column('text')
  sizeCategory: SizeCategory;

  @Column('smallint', { default: 1 })
  ring: number;

  /** Zero-based order within the ring and day. */
  @Column('integer', { default: 0 })
  sequenceIndex: number;

  /** `HH:mm` at the venue. */
  @Column('text', { nullable: true })
  startTime: string | null;

  @Column('integer', { nullable: true })
  entryLimit: number | null;

  @Column('uuid', { nullable: true })
  judgeUserId: string | null;

  @ManyToOne(() => User)
  judgeUser: User | null;

  /** A typed name, used when the judge is not a member. */
  @Column('text', { nullable: true })
  judgeName: string | null;

  @Column('numeric', { precision: 6, scale: 2, nullable: true })
  courseLengthM: number | null;

  @Column('numeric', { precision: 6, scale: 2, nullable: true })
  sctSeconds: number | null;

  @Column('numeric', { precision: 6, scale: 2, nullable: true })
  mctSeconds: number | null;

  /** When the course figures were last set; an offline change stamped earlier loses. */
  @Column('timestamptz', { nullable: true })
  courseFiguresSetAt: Date | null;

  @Column('boolean', { default: false })
  startListPublished: boolean;

  /** Incremented by each change of the order; 0 before the list is generated. */
  @Column('integer', { default: 0 })
  startListVersion: number;

  /** The entry that a judge last opened. */
  @Column('uuid', { nullable: true })
  openEntryId: string | null;

  @Column('timestamptz', { nullable: true })
  openEntrySetAt: Date | null;

  @Column('boolean', { default: false })
  resultsPublished: boolean;

  @Column('timestamptz', { nullable: true })
  resultsPublishedAt: Date | null;

  @Column('timestamptz', { nullable: true })
  resultsAmendedAt: Date | null;

  /** Null unless this trial alone was cancelled. */
  @Column('text', { nullable: true })
  cancellationReason: string | null;

  /** Database triggers replace it whenever the start list or the results change. */
  @Column('uuid', { generated: 'uuid' })
  revision: string;
}
