import { Column, Entity, ManyToOne, Unique } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { Entry } from '../entries/entry.entity.js';
import { Trial } from '../events/trial.entity.js';

@Entity('start_positions')
@Unique(['entryId'])
@Unique(['trialId', 'order'], { deferrable: 'INITIALLY DEFERRED' })
export class StartPosition extends IdentifiedEntity {
  @Column('uuid')
  trialId: string;

  @ManyToOne(() => Trial, { nullable: false })
  trial: Trial;

  @Column('uuid')
  entryId: string;

  @ManyToOne(() => Entry, { nullable: false })
  entry: Entry;

  /** One-based position in the start list. */
  @Column('integer')
  order: number;
}
