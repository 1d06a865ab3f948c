import { z } from 'zod';
import { idSchema, levelSchema, longTextSchema } from '../common/common.schemas.js';
import { createBaseSchema } from '../common/lost-update.js';
import { LICENSE_NUMBER_MAX_LENGTH, LICENSES_PER_DECISION } from '../domain/licenses.js';
import { normalizeLine } from '../domain/user-text.js';

const licenseIdsSchema = z.array(idSchema).min(1).max(LICENSES_PER_DECISION);
const licenseNumberSchema = z.string().overwrite(normalizeLine).toUpperCase().min(1).max(LICENSE_NUMBER_MAX_LENGTH);
const reasonSchema = longTextSchema.min(1);

export const licenseApprovalSchema = z
  .object({
    licenseIds: licenseIdsSchema,
    number: licenseNumberSchema
      .optional()
      .describe("Only with one license. When omitted: the dog's previous number, or the next in sequence."),
    level: levelSchema.nullable().optional().describe("When omitted: the level of the dog's previous license."),
  })
  .refine(({ licenseIds, number }) => number === undefined || licenseIds.length === 1, { path: ['number'] })
  .meta({ id: 'LicenseApproval' });
export type LicenseApproval = z.output<typeof licenseApprovalSchema>;

export const licenseRejectionSchema = z
  .object({ licenseIds: licenseIdsSchema, reason: reasonSchema })
  .meta({ id: 'LicenseRejection' });
export type LicenseRejection = z.output<typeof licenseRejectionSchema>;

export const licenseDecisionOutcomeSchema = z
  .object({
    decidedCount: z.number(),
    skippedCount: z.number().describe('Licenses that were no longer pending.'),
  })
  .meta({ id: 'LicenseDecisionOutcome' });
export type LicenseDecisionOutcome = z.input<typeof licenseDecisionOutcomeSchema>;

export const licenseAmendmentSchema = z
  .object({
    number: licenseNumberSchema,
    level: levelSchema.nullable(),
    base: createBaseSchema({ number: z.string().nullable(), level: levelSchema.nullable() }),
  })
  .meta({ id: 'LicenseAmendment' });
export type LicenseAmendment = z.output<typeof licenseAmendmentSchema>;

export const licenseRevocationSchema = z.object({ reason: reasonSchema }).meta({ id: 'LicenseRevocation' });
export type LicenseRevocation = z.output<typeof licenseRevocationSchema>;
