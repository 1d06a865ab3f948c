import { Column, Entity, Index, ManyToOne, Unique } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { User } from '../users/user.entity.js';
import type { NoticeContent, NoticeType } from './notice-types.js';

@Entity('notices')
@Index(['userId', 'createdAt'])
@Unique(['userId', 'deduplicationKey'])
export class Notice extends IdentifiedEntity {
  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('text')
  type: NoticeType;

  @Column('jsonb')
  params: NoticeContent['params'];

  @Column('text', { nullable: true })
  deduplicationKey: string | null;

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz', { nullable: true })
  readAt: Date | null;
}
