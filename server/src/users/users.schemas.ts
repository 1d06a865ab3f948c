import { z } from 'zod';
import { countrySchema, idSchema, languageSchema, nameSchema } from '../common/common.schemas.js';
import { MEMBERSHIP_ROLES, ORGANISATION_TYPES } from '../memberships/membership.entity.js';
import { NOTICE_CATEGORIES } from '../notices/notice-types.js';
import { THEMES } from './user.entity.js';

const themeSchema = z.enum(THEMES).meta({ id: 'ThemePreference' });
const noticeCategorySchema = z.enum(NOTICE_CATEGORIES).meta({ id: 'NoticeCategory' });

const ownMembershipSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    orgType: z.enum(ORGANISATION_TYPES),
    orgName: z.string(),
    role: z.enum(MEMBERSHIP_ROLES),
  })
  .meta({ id: 'OwnMembership' });
export type OwnMembership = z.input<typeof ownMembershipSchema>;

export const profileSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string().nullable().describe('Null until profile setup is complete.'),
    language: languageSchema,
    theme: themeSchema,
    country: z.string().nullable(),
    mutedNoticeCategories: z.array(noticeCategorySchema),
    memberships: z.array(ownMembershipSchema).describe('Active memberships only.'),
  })
  .meta({ id: 'Profile' });
export type Profile = z.input<typeof profileSchema>;

export const profileChangesSchema = z
  .object({
    name: nameSchema,
    language: languageSchema,
    theme: themeSchema,
    country: countrySchema,
    mutedNoticeCategories: z.array(noticeCategorySchema).max(NOTICE_CATEGORIES.length),
  })
  .partial()
  .meta({ id: 'ProfileChanges' });
export type ProfileChanges = z.output<typeof profileChangesSchema>;
