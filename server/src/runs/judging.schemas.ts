import { z } from 'zod';
import { idSchema, instantSchema } from '../common/common.schemas.js';
import { trialSummarySchema } from '../events/trial.schemas.js';
import { courseFiguresSchema, rawRunSchema } from './run-sync.schemas.js';

export const faultRulesSchema = z.object({
  faultPoints: z.number(),
  refusalPoints: z.number(),
  timeFaultPerSecond: z.number(),
  maxRefusals: z.number(),
});

/** `handlerName` is null for a deleted account. */
export const competitorSchema = z.object({
  entryId: idSchema,
  bib: z.number().nullable(),
  dogName: z.string(),
  handlerName: z.string().nullable(),
});

const judgingStarterSchema = competitorSchema
  .extend({
    run: rawRunSchema.nullable(),
    /** The time of the winning confirmation, a void included. A correction must be stamped later. */
    confirmedAt: instantSchema.nullable(),
  })
  .meta({ id: 'JudgingStarter' });
export type JudgingStarter = z.input<typeof judgingStarterSchema>;

/** Everything that a device needs to score one trial offline. */
const judgingTrialSchema = trialSummarySchema
  .extend({
    eventId: idSchema,
    eventTitle: z.string(),
    ring: z.number(),
    sequenceIndex: z.number(),
    startTime: z.string().nullable(),
    ...courseFiguresSchema.shape,
    courseFiguresSetAt: instantSchema.nullable(),
    model: faultRulesSchema,
    startListPublished: z.boolean(),
    resultsPublished: z.boolean(),
    isCancelled: z.boolean(),
    /** In running order; empty until the start list is published. */
    starters: z.array(judgingStarterSchema),
  })
  .meta({ id: 'JudgingTrial' });
export type JudgingTrial = z.input<typeof judgingTrialSchema>;

export const judgingDownloadSchema = z
  .object({ serverTime: instantSchema, trials: z.array(judgingTrialSchema) })
  .meta({ id: 'JudgingDownload' });
export type JudgingDownload = z.input<typeof judgingDownloadSchema>;

export const openEntrySchema = z.object({ entryId: idSchema.nullable() }).meta({ id: 'OpenEntry' });
export type OpenEntry = z.output<typeof openEntrySchema>;
