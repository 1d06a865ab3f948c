import { Check, Column, Entity, Index, ManyToOne } from 'typeorm';
import { Club } from '../clubs/club.entity.js';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { Federation } from '../federations/federation.entity.js';

export const EVENT_STATUSES = ['draft', 'published', 'entries_closed', 'running', 'finished', 'cancelled'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

@Entity('events')
@Index(['startDate', 'id', 'endDate'])
@Index(['region', 'startDate'])
@Index(['endDate'])
@Index(['clubId', 'startDate'])
@Index(['federationId', 'startDate'])
@Check('end_date >= start_date')
export class Event extends IdentifiedEntity {
  @Column('uuid')
  clubId: string;

  @ManyToOne(() => Club, { nullable: false })
  club: Club;

  @Column('uuid')
  federationId: string;

  @ManyToOne(() => Federation, { nullable: false })
  federation: Federation;

  @Column('text')
  title: string;

  @Column('date')
  startDate: string;

  @Column('date')
  endDate: string;

  @Column('text')
  venue: string;

  @Column('text')
  country: string;

  @Column('text')
  region: string;

  @Column('text')
  timeZone: string;

  @Column('text', { default: '' })
  description: string;

  @Column('text', { default: '' })
  contact: string;

  @Column('timestamptz')
  entryClose: Date;

  /** The stored status. Read it through `getEventStatus`. */
  @Column('text', { default: 'draft' })
  status: EventStatus;

  @Column('text', { nullable: true })
  cancellationReason: string | null;

  /** Null while the event is sanctioned. */
  @Column('text', { nullable: true })
  sanctionRevocationReason: string | null;

  /** Incremented by each edit of the event or its trials; an edit based on an older version is refused. */
  @Column('integer', { default: 1 })
  version: number;
}
