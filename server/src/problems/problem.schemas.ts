import { z } from 'zod';
import { PROBLEM_STATUSES } from './problem-codes.js';

export const problemCodeSchema = z
  .enum(Object.keys(PROBLEM_STATUSES) as (keyof typeof PROBLEM_STATUSES)[])
  .meta({ id: 'ProblemCode' });

const paramsSchema = z.record(z.string(), z.union([z.string(), z.number()]));

const fieldErrorSchema = z.object({ field: z.string(), code: problemCodeSchema, params: paramsSchema });
export type FieldError = z.output<typeof fieldErrorSchema>;

/** An RFC 9457 problem document. */
export const problemSchema = z
  .object({
    title: z.string(),
    status: z.number(),
    detail: z.string(),
    code: problemCodeSchema,
    params: paramsSchema,
    errors: z.array(fieldErrorSchema),
  })
  .meta({ id: 'Problem' });
export type Problem = z.output<typeof problemSchema>;
