import { Column, Entity, Index } from 'typeorm';
import type { Language } from '../common/common.schemas.js';
import { IdentifiedEntity } from '../database/identified-entity.js';
import type { NoticeCategory } from '../notices/notice-types.js';

export const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

/** A deleted account keeps its row, with every personal field null, so that its results remain. */
@Entity('users')
@Index('users_search_index', { synchronize: false })
export class User extends IdentifiedEntity {
  /** The opaque WebAuthn user handle. */
  @Column('uuid', { unique: true, generated: 'uuid' })
  authId: string;

  @Column('text', { nullable: true })
  name: string | null;

  @Column('text', { unique: true, nullable: true })
  email: string | null;

  @Column('text')
  language: Language;

  @Column('text', { default: 'system' })
  theme: Theme;

  @Column('text', { nullable: true })
  country: string | null;

  @Column('text', { array: true, default: '{}' })
  mutedNoticeCategories: NoticeCategory[];

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz', { nullable: true })
  deletedAt: Date | null;
}
