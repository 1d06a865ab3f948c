import { z } from 'zod';
import { idSchema, nameSchema } from '../common/common.schemas.js';
import { createBaseSchema } from '../common/lost-update.js';
import { FEDERATION_LIMITS } from '../domain/federation-limits.js';
import { RANKING_RULES } from '../scoring/rank-runs.js';

const faultPointsSchema = z.number().min(0).max(FEDERATION_LIMITS.faultPoints).multipleOf(0.01);

export const competitionModelInputSchema = z
  .object({
    name: nameSchema,
    faultPoints: faultPointsSchema,
    refusalPoints: faultPointsSchema,
    timeFaultPerSecond: faultPointsSchema,
    maxRefusals: z.int().min(1).max(FEDERATION_LIMITS.maxRefusals),
    rankingRule: z.enum(RANKING_RULES),
  })
  .meta({ id: 'CompetitionModelInput' });
export type CompetitionModelInput = z.output<typeof competitionModelInputSchema>;

const storedModelSchema = competitionModelInputSchema.extend({ name: z.string() });

export const competitionModelUpdateSchema = competitionModelInputSchema
  .extend({ base: createBaseSchema(storedModelSchema.shape) })
  .meta({ id: 'CompetitionModelUpdate' });
export type CompetitionModelUpdate = z.output<typeof competitionModelUpdateSchema>;

const competitionModelDetailsSchema = storedModelSchema
  .extend({
    id: idSchema,
    isInUse: z.boolean().describe('A trial uses the model, so it cannot be deleted.'),
    isLocked: z.boolean().describe('A published start list uses the model, so only its name can change.'),
  })
  .meta({ id: 'CompetitionModelDetails' });
export type CompetitionModelDetails = z.input<typeof competitionModelDetailsSchema>;

export const competitionModelListSchema = z
  .object({ items: z.array(competitionModelDetailsSchema).describe('Oldest first.') })
  .meta({ id: 'CompetitionModelList' });
export type CompetitionModelList = z.input<typeof competitionModelListSchema>;
