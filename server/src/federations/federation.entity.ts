import { Check, Column, Entity } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';

export const LICENSE_REGIMES = ['official', 'informative'] as const;
export type LicenseRegime = (typeof LICENSE_REGIMES)[number];

@Entity('federations')
@Check('season_start_month BETWEEN 1 AND 12')
export class Federation extends IdentifiedEntity {
  @Column('text')
  name: string;

  @Column('text')
  shortName: string;

  @Column('text')
  country: string;

  @Column('text')
  timeZone: string;

  @Column('text')
  licenseRegime: LicenseRegime;

  @Column('smallint', { default: 1 })
  seasonStartMonth: number;

  @Column('text', { default: '' })
  description: string;

  @Column('text', { default: '' })
  contact: string;

  /** Database triggers replace it whenever a ranking definition, a model's values or the season start changes. */
  @Column('uuid', { generated: 'uuid' })
  rulesRevision: string;
}
