import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The table layout that rate-limiter-flexible requires. */
@Entity('rate_limits')
export class RateLimit {
  @PrimaryColumn('varchar', { length: 255 })
  key: string;

  @Column('integer', { default: 0 })
  points: number;

  @Column('bigint', { nullable: true })
  expire: number | null;
}
