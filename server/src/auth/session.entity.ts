import { Column, Entity, Index, ManyToOne } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { User } from '../users/user.entity.js';

@Entity('sessions')
export class Session extends IdentifiedEntity {
  @Index()
  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('text', { unique: true })
  tokenHash: string;

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz')
  lastUsedAt: Date;

  /** When the user last confirmed this session with a new code. */
  @Column('timestamptz', { nullable: true })
  reauthenticatedAt: Date | null;
}
