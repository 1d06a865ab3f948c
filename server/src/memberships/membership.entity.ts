import { Check, Column, Entity, Index, ManyToOne, Unique } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { User } from '../users/user.entity.js';

export const MEMBERSHIP_ROLES = ['admin', 'staff', 'judge', 'officer'] as const;
export type MembershipRole = (typeof MEMBERSHIP_ROLES)[number];

export const ORGANISATION_TYPES = ['club', 'federation'] as const;
export type OrganisationType = (typeof ORGANISATION_TYPES)[number];

export const MEMBERSHIP_STATUSES = ['invited', 'active'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

@Entity('memberships')
@Unique('memberships_org_user_key', ['orgId', 'userId'])
@Unique('memberships_org_invited_email_key', ['orgId', 'invitedEmail'])
@Index(['userId'])
@Index(['invitedEmail'])
@Check(`(status = 'active') = (user_id IS NOT NULL) AND (status = 'invited') = (invited_email IS NOT NULL)`)
@Check(`(org_type = 'federation') = (role = 'officer')`)
export class Membership extends IdentifiedEntity {
  /** Null until the invitation is accepted. */
  @Column('uuid', { nullable: true })
  userId: string | null;

  @ManyToOne(() => User)
  user: User | null;

  /** Null once the invitation is accepted. */
  @Column('text', { nullable: true })
  invitedEmail: string | null;

  @Column('uuid')
  orgId: string;

  @Column('text')
  orgType: OrganisationType;

  @Column('text')
  role: MembershipRole;

  @Column('text')
  status: MembershipStatus;

  @Column('timestamptz')
  createdAt: Date;
}
