import { Column, Entity, Index, ManyToOne, Unique } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { Dog } from '../dogs/dog.entity.js';
import { Trial } from '../events/trial.entity.js';
import { User } from '../users/user.entity.js';
import { Participant } from './participant.entity.js';

export const ENTRY_STATUSES = ['submitted', 'accepted', 'rejected', 'withdrawn'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

@Entity('entries')
@Unique('entries_trial_dog_key', ['trialId', 'dogId'])
@Index(['handlerId'])
@Index(['dogId'])
@Index(['participantId'])
export class Entry extends IdentifiedEntity {
  @Column('uuid')
  trialId: string;

  @ManyToOne(() => Trial, { nullable: false })
  trial: Trial;

  @Column('uuid')
  dogId: string;

  @ManyToOne(() => Dog, { nullable: false })
  dog: Dog;

  @Column('uuid')
  handlerId: string;

  @ManyToOne(() => User, { nullable: false })
  handler: User;

  @Column('uuid')
  participantId: string;

  @ManyToOne(() => Participant, { nullable: false })
  participant: Participant;

  @Column('text')
  status: EntryStatus;

  /** Why the organiser rejected the entry. */
  @Column('text', { nullable: true })
  reason: string | null;

  /** Orders the waitlist. An entry made again after a withdrawal takes a new value. */
  @Column('integer', { generated: 'increment' })
  submissionIndex: number;

  @Column('timestamptz')
  createdAt: Date;
}
