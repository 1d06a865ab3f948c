import { z } from 'zod';
import {
  countrySchema,
  idSchema,
  lineSchema,
  longTextSchema,
  nameSchema,
  timeZoneSchema,
} from '../common/common.schemas.js';
import { createBaseSchema } from '../common/lost-update.js';
import { FEDERATION_LIMITS } from '../domain/federation-limits.js';
import { LICENSE_REGIMES } from './federation.entity.js';

export const licenseRegimeSchema = z.enum(LICENSE_REGIMES).meta({ id: 'LicenseRegime' });

export const federationProfileSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    shortName: z.string(),
    country: z.string(),
    timeZone: z.string(),
    licenseRegime: licenseRegimeSchema,
    seasonStartMonth: z.number(),
    currentSeason: z.number(),
    description: z.string(),
    contact: z.string(),
  })
  .meta({ id: 'FederationProfile' });
export type FederationProfile = z.input<typeof federationProfileSchema>;

export const federationListSchema = z
  .object({ items: z.array(federationProfileSchema) })
  .meta({ id: 'FederationList' });
export type FederationList = z.input<typeof federationListSchema>;

export const federationSetupSchema = federationProfileSchema
  .extend({
    isSeasonStartLocked: z.boolean(),
    officerCount: z.number(),
    affiliatedClubCount: z.number(),
    competitionModelCount: z.number(),
    approvedLicenseCount: z.number().describe('In the current season.'),
    pendingLicenseCount: z.number(),
  })
  .meta({ id: 'FederationSetup' });
export type FederationSetup = z.input<typeof federationSetupSchema>;

export const newFederationSchema = z.object({
  name: nameSchema,
  shortName: nameSchema.max(FEDERATION_LIMITS.shortNameLength),
  country: countrySchema,
  timeZone: timeZoneSchema,
  licenseRegime: z.enum(LICENSE_REGIMES),
  seasonStartMonth: z.int().min(1).max(12),
});
export type NewFederation = z.output<typeof newFederationSchema>;

export const federationChangesSchema = newFederationSchema
  .extend({ description: longTextSchema, contact: lineSchema })
  .partial()
  .extend({
    base: createBaseSchema(
      federationProfileSchema.pick({
        name: true,
        shortName: true,
        country: true,
        timeZone: true,
        description: true,
        contact: true,
      }).shape,
    ),
  })
  .meta({ id: 'FederationChanges' });
export type FederationChanges = z.output<typeof federationChangesSchema>;

/** The body of an officer's negative decision. */
export const officerReasonSchema = z.object({ reason: longTextSchema.min(1) }).meta({ id: 'OfficerReason' });
export type OfficerReason = z.output<typeof officerReasonSchema>;
