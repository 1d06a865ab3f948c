import { z } from 'zod';
import { idSchema, instantSchema } from '../common/common.schemas.js';
import { LIMITS } from '../domain/limits.js';
import { problemCodeSchema } from '../problems/problem.schemas.js';

/** Ranges are checked per item by `sync-rules.ts`: a schema error would refuse the whole batch. */
export const rawRunSchema = z.object({
  faults: z.number(),
  refusals: z.number(),
  timeSeconds: z.number().nullable(),
  manualOutcome: z.enum(['eliminated', 'dns']).nullable(),
});

export const courseFiguresSchema = z.object({
  courseLengthM: z.number().nullable(),
  sctSeconds: z.number().nullable(),
  mctSeconds: z.number().nullable(),
});

const uploadSchema = z.object({
  id: idSchema,
  trialId: idSchema,
  confirmedAt: z.iso.datetime(),
});
export type Upload = z.output<typeof uploadSchema>;

const runUploadSchema = uploadSchema
  .extend({ entryId: idSchema, isVoid: z.boolean().default(false), ...rawRunSchema.shape })
  .meta({ id: 'RunUpload' });
export type RunUpload = z.output<typeof runUploadSchema>;

const courseFiguresUploadSchema = uploadSchema.extend(courseFiguresSchema.shape).meta({ id: 'CourseFiguresUpload' });
export type CourseFiguresUpload = z.output<typeof courseFiguresUploadSchema>;

export const syncBatchSchema = z
  .object({
    runs: z.array(runUploadSchema).max(LIMITS.runsPerSync),
    courseFigures: z.array(courseFiguresUploadSchema).max(LIMITS.runsPerSync).default([]),
  })
  .meta({ id: 'SyncBatch' });
export type SyncBatch = z.output<typeof syncBatchSchema>;

/** `stored` and `held` uploads are on the server. `code` is set only for a `refused` one. */
const syncAnswerSchema = z
  .object({ id: idSchema, status: z.enum(['stored', 'held', 'refused']), code: problemCodeSchema.nullable() })
  .meta({ id: 'SyncAnswer' });
export type SyncAnswer = z.input<typeof syncAnswerSchema>;

export const syncReceiptSchema = z
  .object({ serverTime: instantSchema, runs: z.array(syncAnswerSchema), courseFigures: z.array(syncAnswerSchema) })
  .meta({ id: 'SyncReceipt' });
export type SyncReceipt = z.input<typeof syncReceiptSchema>;
