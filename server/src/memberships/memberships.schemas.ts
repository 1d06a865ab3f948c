import { z } from 'zod';
import { emailSchema, idSchema, instantSchema } from '../common/common.schemas.js';
import { MEMBERSHIP_ROLES, MEMBERSHIP_STATUSES, ORGANISATION_TYPES } from './membership.entity.js';

const membershipRoleSchema = z.enum(MEMBERSHIP_ROLES).meta({ id: 'MembershipRole' });
const clubRoleSchema = z.enum(['admin', 'staff', 'judge']);

const memberSchema = z
  .object({
    id: idSchema.describe('The id of the membership.'),
    userId: idSchema.nullable().describe('Null until the invitation is accepted.'),
    name: z.string().nullable(),
    email: z.string().nullable().describe('Null unless the caller manages the members.'),
    role: membershipRoleSchema,
    status: z.enum(MEMBERSHIP_STATUSES),
    createdAt: instantSchema,
  })
  .meta({ id: 'Member' });
export type Member = z.input<typeof memberSchema>;

export const memberListSchema = z.object({ items: z.array(memberSchema) }).meta({ id: 'MemberList' });
export type MemberList = z.input<typeof memberListSchema>;

export const clubInvitationInputSchema = z
  .object({ email: emailSchema, role: clubRoleSchema })
  .meta({ id: 'ClubInvitationInput' });
export type ClubInvitationInput = z.output<typeof clubInvitationInputSchema>;

export const officerInvitationInputSchema = z.object({ email: emailSchema }).meta({ id: 'OfficerInvitationInput' });
export type OfficerInvitationInput = z.output<typeof officerInvitationInputSchema>;

export const roleChangeSchema = z.object({ role: clubRoleSchema }).meta({ id: 'RoleChange' });
export type RoleChange = z.output<typeof roleChangeSchema>;

const ownInvitationSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    orgType: z.enum(ORGANISATION_TYPES),
    orgName: z.string(),
    role: membershipRoleSchema,
  })
  .meta({ id: 'OwnInvitation' });
export type OwnInvitation = z.input<typeof ownInvitationSchema>;

export const ownInvitationListSchema = z
  .object({ items: z.array(ownInvitationSchema) })
  .meta({ id: 'OwnInvitationList' });
export type OwnInvitationList = z.input<typeof ownInvitationListSchema>;
