import { z } from 'zod';
import { languageQuerySchema, levelSchema, lineSchema, seasonParamSchema } from '../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { dogProfileSchema } from '../dogs/dogs.schemas.js';
import { LICENSE_STATUSES } from './license.entity.js';
import { licenseSummarySchema } from './licenses.schemas.js';

const registeredLicenseSchema = licenseSummarySchema
  .extend({
    dog: dogProfileSchema,
    handler: z.object({ name: z.string(), email: z.string() }),
    previousLicense: z
      .object({ season: z.number(), number: z.string().nullable(), level: levelSchema.nullable() })
      .nullable()
      .describe("The dog's latest approved license of an earlier season in this federation."),
  })
  .meta({ id: 'RegisteredLicense' });

export const registeredLicensePageSchema = createPageSchema(registeredLicenseSchema)
  .extend({ totalCount: z.number(), currentSeason: z.number(), seasonStartMonth: z.number() })
  .meta({ id: 'RegisteredLicensePage' });
export type RegisteredLicensePage = z.input<typeof registeredLicensePageSchema>;

const licenseFiltersSchema = z.object({
  search: lineSchema.optional().describe('Matches the dog, the handler, the microchip and the license number.'),
  status: z.enum(LICENSE_STATUSES).optional(),
  season: seasonParamSchema.optional(),
});
export type LicenseFilters = z.output<typeof licenseFiltersSchema>;

export const licenseRegisterQuerySchema = licenseFiltersSchema.extend({
  ...pageQuerySchema.shape,
  order: z.enum(['oldest', 'newest']).default('newest').describe('By request time.'),
});
export type LicenseRegisterQuery = z.output<typeof licenseRegisterQuerySchema>;

export const licenseExportQuerySchema = licenseFiltersSchema.extend(languageQuerySchema.shape);
export type LicenseExportQuery = z.output<typeof licenseExportQuerySchema>;
