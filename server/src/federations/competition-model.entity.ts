import { Column, Entity, Index, ManyToOne } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import type { RankingRule } from '../scoring/rank-runs.js';
import { Federation } from './federation.entity.js';

@Entity('competition_models')
@Index(['federationId'])
export class CompetitionModel extends IdentifiedEntity {
  @Column('uuid')
  federationId: string;

  @ManyToOne(() => Federation, { nullable: false })
  federation: Federation;

  @Column('text')
  name: string;

  @Column('numeric', { precision: 6, scale: 2, default: 5 })
  faultPoints: number;

  @Column('numeric', { precision: 6, scale: 2, default: 5 })
  refusalPoints: number;

  @Column('numeric', { precision: 6, scale: 2, default: 1 })
  timeFaultPerSecond: number;

  @Column('smallint', { default: 3 })
  maxRefusals: number;

  @Column('text', { default: 'faults_then_time' })
  rankingRule: RankingRule;

  @Column('timestamptz')
  createdAt: Date;
}
