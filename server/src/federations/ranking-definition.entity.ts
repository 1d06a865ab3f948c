import { Column, Entity, ManyToOne, Unique } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import type { Qualification } from '../scoring/score-run.js';
import { Federation } from './federation.entity.js';

/** A season without a definition uses the latest earlier one. */
@Entity('ranking_definitions')
@Unique(['federationId', 'season'])
export class RankingDefinition extends IdentifiedEntity {
  @Column('uuid')
  federationId: string;

  @ManyToOne(() => Federation, { nullable: false })
  federation: Federation;

  @Column('smallint')
  season: number;

  /** Index 0 holds the points for first. */
  @Column('integer', { array: true, default: '{10,8,6,1,1,1,1,1,1,1}' })
  pointsByRank: number[];

  @Column('text', { default: 'excellent' })
  minimumQualification: Qualification;

  @Column('integer', { default: 0 })
  cleanRunBonus: number;

  @Column('integer', { default: 0 })
  excellentRunBonus: number;

  /** Null counts every result. */
  @Column('integer', { nullable: true })
  bestResultCount: number | null;
}
