import { Check, Column, Entity, Index, ManyToOne } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { Federation } from '../federations/federation.entity.js';

export const AFFILIATION_STATUSES = ['none', 'pending', 'affiliated', 'rejected'] as const;
export type AffiliationStatus = (typeof AFFILIATION_STATUSES)[number];

@Entity('clubs')
@Index(['federationId'])
@Check(`affiliation_status = 'none' OR federation_id IS NOT NULL`)
export class Club extends IdentifiedEntity {
  @Column('text')
  name: string;

  @Column('text')
  country: string;

  /** A region code in Portugal and Spain; free text elsewhere. */
  @Column('text')
  region: string;

  @Column('text', { default: '' })
  description: string;

  @Column('text', { default: '' })
  contact: string;

  @Column('uuid', { nullable: true })
  federationId: string | null;

  @ManyToOne(() => Federation)
  federation: Federation | null;

  @Column('text', { default: 'none' })
  affiliationStatus: AffiliationStatus;

  @Column('text', { nullable: true })
  affiliationReason: string | null;

  @Column('timestamptz', { nullable: true })
  affiliationRequestedAt: Date | null;
}
