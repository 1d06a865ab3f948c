import { z } from 'zod';
import { idSchema, instantSchema, levelSchema, seasonSchema } from '../common/common.schemas.js';
import { licenseRegimeSchema } from '../federations/federations.schemas.js';
import { LICENSE_STATUSES } from './license.entity.js';

export const licenseSummarySchema = z.object({
  id: idSchema,
  season: z.number(),
  number: z.string().nullable(),
  level: levelSchema.nullable(),
  status: z.enum(LICENSE_STATUSES),
  reason: z.string().nullable().describe('Why the license was rejected or revoked.'),
  isRevoked: z.boolean().describe('True for a rejected license that had been approved.'),
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable(),
});
export type LicenseSummary = z.input<typeof licenseSummarySchema>;

export const ownLicenseSchema = licenseSummarySchema
  .extend({
    dogId: idSchema,
    federation: z.object({ id: idSchema, name: z.string(), shortName: z.string(), seasonStartMonth: z.number() }),
    regime: licenseRegimeSchema,
    seasonEndDate: z.iso.date(),
    renewalSeason: z.number().nullable().describe('The season for which a request renews this license, if any.'),
  })
  .meta({ id: 'OwnLicense' });
export type OwnLicense = z.input<typeof ownLicenseSchema>;

export const ownLicenseListSchema = z.object({ items: z.array(ownLicenseSchema) }).meta({ id: 'OwnLicenseList' });
export type OwnLicenseList = z.input<typeof ownLicenseListSchema>;

export const licenseRequestSchema = z
  .object({ dogId: idSchema, federationId: idSchema, season: seasonSchema })
  .meta({ id: 'LicenseRequest' });
export type LicenseRequest = z.output<typeof licenseRequestSchema>;
