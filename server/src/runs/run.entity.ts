import { Check, Column, Entity, Index, ManyToOne, Unique } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { Entry } from '../entries/entry.entity.js';
import { Trial } from '../events/trial.entity.js';
import type { ManualOutcome } from '../scoring/score-run.js';

/** The raw values of the winning confirmation of an entry. Totals, outcomes and ranks are computed from them. */
@Entity('runs')
@Unique(['entryId'])
@Index(['trialId'])
@Check('faults >= 0 AND refusals >= 0 AND time_seconds > 0')
export class Run extends IdentifiedEntity {
  @Column('uuid')
  trialId: string;

  @ManyToOne(() => Trial, { nullable: false })
  trial: Trial;

  @Column('uuid')
  entryId: string;

  @ManyToOne(() => Entry, { nullable: false })
  entry: Entry;

  /** The id of the winning `RunConfirmation`. */
  @Column('uuid')
  confirmationId: string;

  @Column('smallint')
  faults: number;

  @Column('smallint')
  refusals: number;

  @Column('numeric', { precision: 6, scale: 2, nullable: true })
  timeSeconds: number | null;

  @Column('text', { nullable: true })
  manualOutcome: ManualOutcome | null;

  @Column('uuid')
  recordedBy: string;

  @Column('timestamptz')
  recordedAt: Date;
}
