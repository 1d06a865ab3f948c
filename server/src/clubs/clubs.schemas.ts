import { z } from 'zod';
import {
  countrySchema,
  idSchema,
  instantSchema,
  lineSchema,
  longTextSchema,
  nameSchema,
} from '../common/common.schemas.js';
import { createBaseSchema } from '../common/lost-update.js';
import { isValidRegion } from '../domain/regions.js';
import { AFFILIATION_STATUSES } from './club.entity.js';

const clubFieldsSchema = z.object({
  id: idSchema,
  name: z.string(),
  country: z.string(),
  region: z.string(),
  description: z.string(),
  contact: z.string(),
});

const clubFederationSchema = z.object({ id: idSchema, name: z.string(), shortName: z.string() });

export const clubProfileSchema = clubFieldsSchema
  .extend({ federation: clubFederationSchema.nullable().describe('Null unless the club is affiliated.') })
  .meta({ id: 'ClubProfile' });
export type ClubProfile = z.input<typeof clubProfileSchema>;

export const clubWorkspaceSchema = clubFieldsSchema
  .extend({
    federation: clubFederationSchema.nullable().describe('The federation that affiliationStatus refers to.'),
    affiliationStatus: z.enum(AFFILIATION_STATUSES),
    affiliationReason: z.string().nullable(),
    affiliationRequestedAt: instantSchema.nullable(),
    memberCount: z.number(),
  })
  .meta({ id: 'ClubWorkspace' });
export type ClubWorkspace = z.input<typeof clubWorkspaceSchema>;

export const clubInputSchema = z
  .object({
    name: nameSchema,
    country: countrySchema,
    region: nameSchema,
    description: longTextSchema.default(''),
    contact: lineSchema.default(''),
  })
  .refine(({ country, region }) => isValidRegion(country, region), { path: ['region'] })
  .meta({ id: 'ClubInput' });
export type ClubInput = z.output<typeof clubInputSchema>;

export const clubUpdateSchema = clubInputSchema
  .safeExtend({ base: createBaseSchema(clubFieldsSchema.omit({ id: true }).shape) })
  .meta({ id: 'ClubUpdate' });
export type ClubUpdate = z.output<typeof clubUpdateSchema>;

export const affiliationInputSchema = z.object({ federationId: idSchema }).meta({ id: 'AffiliationInput' });
export type AffiliationInput = z.output<typeof affiliationInputSchema>;

export const affiliationQuerySchema = z.object({ status: z.enum(['pending', 'affiliated']) });
export type AffiliationQuery = z.output<typeof affiliationQuerySchema>;

const clubAffiliationSchema = clubFieldsSchema
  .extend({ affiliationRequestedAt: instantSchema.nullable() })
  .meta({ id: 'ClubAffiliation' });

export const clubAffiliationListSchema = z
  .object({ items: z.array(clubAffiliationSchema) })
  .meta({ id: 'ClubAffiliationList' });
export type ClubAffiliationList = z.input<typeof clubAffiliationListSchema>;
