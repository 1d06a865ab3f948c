import { z } from 'zod';
import { idSchema, instantSchema } from '../common/common.schemas.js';
import { competitorSchema, faultRulesSchema } from './judging.schemas.js';
import { HOLD_REASONS } from './run-confirmation.entity.js';
import { courseFiguresSchema, rawRunSchema } from './run-sync.schemas.js';

const runVersionSchema = z
  .object({
    id: idSchema,
    state: z.enum(['current', 'overwritten', 'held', 'dismissed']),
    holdReason: z.enum(HOLD_REASONS).nullable(),
    /** Null for a void. */
    run: rawRunSchema.nullable(),
    confirmedByName: z.string().nullable(),
    confirmedAt: instantSchema,
    /** `yyyy-MM-ddTHH:mm` at the venue. */
    confirmedAtLocal: z.string(),
  })
  .meta({ id: 'RunVersion' });
export type RunVersion = z.input<typeof runVersionSchema>;

/** `versions` is sorted last confirmation first. */
const runHistorySchema = competitorSchema.extend({ versions: z.array(runVersionSchema) }).meta({ id: 'RunHistory' });
export type RunHistory = z.input<typeof runHistorySchema>;

export const runLogSchema = z
  .object({
    course: courseFiguresSchema,
    model: faultRulesSchema,
    /** The entries that have a version other than the current one, by bib. */
    histories: z.array(runHistorySchema),
  })
  .meta({ id: 'RunLog' });
export type RunLog = z.input<typeof runLogSchema>;

export const heldRunDecisionSchema = z
  .object({ decision: z.enum(['apply', 'dismiss']) })
  .meta({ id: 'HeldRunDecision' });
export type HeldRunDecision = z.output<typeof heldRunDecisionSchema>;
