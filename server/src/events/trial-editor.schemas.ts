import { z } from 'zod';
import { dateSchema, idSchema, levelSchema, nameSchema, sizeCategorySchema } from '../common/common.schemas.js';
import { EVENT_LIMITS } from '../domain/event-limits.js';
import { LIMITS } from '../domain/limits.js';
import { RUN_LIMITS } from '../domain/run-limits.js';
import { localTimeSchema, versionSchema } from './event-editor.schemas.js';
import { disciplineSchema, trialIdsSchema } from './trial.schemas.js';

const courseFigureSchema = z.number().min(1).multipleOf(0.01);

const ringSchema = z.int().min(1).max(EVENT_LIMITS.ringCount);

/** An absent field is left unchanged; null clears it. Setting `judgeUserId` or `judgeName` clears the other. */
const trialSettingsSchema = z
  .object({
    modelId: idSchema,
    ring: ringSchema,
    entryLimit: z.int().min(1).max(LIMITS.entriesPerTrial).nullable(),
    judgeUserId: idSchema.nullable(),
    judgeName: nameSchema.nullable(),
    courseLengthM: courseFigureSchema.max(RUN_LIMITS.courseLengthM).nullable(),
    sctSeconds: courseFigureSchema.max(RUN_LIMITS.timeSeconds).nullable(),
    mctSeconds: courseFigureSchema.max(RUN_LIMITS.timeSeconds).nullable(),
  })
  .partial();
export type TrialSettings = z.output<typeof trialSettingsSchema>;

export const trialBatchSchema = trialSettingsSchema
  .extend({
    version: versionSchema,
    dates: z.array(dateSchema).min(1).max(EVENT_LIMITS.dayCount),
    disciplines: z.array(disciplineSchema).min(1),
    levels: z.array(levelSchema).min(1),
    sizeCategories: z.array(sizeCategorySchema).min(1),
  })
  .meta({ id: 'TrialBatch' });
export type TrialBatch = z.output<typeof trialBatchSchema>;

export const trialsUpdateSchema = trialSettingsSchema
  .extend({
    version: versionSchema,
    trialIds: trialIdsSchema,
    date: dateSchema.optional(),
    discipline: disciplineSchema.optional(),
    level: levelSchema.optional(),
    sizeCategory: sizeCategorySchema.optional(),
  })
  .meta({ id: 'TrialsUpdate' });
export type TrialsUpdate = z.output<typeof trialsUpdateSchema>;

export const trialsDeletionSchema = z
  .object({ version: versionSchema, trialIds: trialIdsSchema })
  .meta({ id: 'TrialsDeletion' });
export type TrialsDeletion = z.output<typeof trialsDeletionSchema>;

export const ringOrderSchema = z
  .object({
    version: versionSchema,
    date: dateSchema,
    ring: ringSchema,
    /** Every trial of that ring and day that is not cancelled, in running order. */
    trials: z.array(z.object({ id: idSchema, startTime: localTimeSchema.nullable() })).max(LIMITS.trialsPerEvent),
  })
  .meta({ id: 'RingOrder' });
export type RingOrder = z.output<typeof ringOrderSchema>;
