import { z } from 'zod';
import { dateSchema, idSchema, levelSchema, sizeCategorySchema } from '../common/common.schemas.js';
import { LIMITS } from '../domain/limits.js';
import { EVENT_STATUSES } from './event.entity.js';
import { DISCIPLINES } from './trial.entity.js';

export const eventStatusSchema = z.enum(EVENT_STATUSES).meta({ id: 'EventStatus' });

export const disciplineSchema = z.enum(DISCIPLINES).meta({ id: 'Discipline' });

export const trialIdsSchema = z.array(idSchema).min(1).max(LIMITS.trialsPerEvent);

/** The fields that name a trial. Every response that mentions a trial extends it. */
export const trialSummarySchema = z.object({
  id: idSchema,
  date: dateSchema,
  discipline: disciplineSchema,
  level: levelSchema,
  sizeCategory: sizeCategorySchema,
});
