import type { z } from 'zod';
import { ProblemException } from './problem.exception.js';
import { type FieldError, problemCodeSchema } from './problem.schemas.js';

const MAX_FIELD_ERROR_COUNT = 50;

/** A check whose zod `error` message is a problem code reports that code. */
function describeIssue(issue: z.core.$ZodIssue): Omit<FieldError, 'field'> {
  const customCode = problemCodeSchema.safeParse(issue.message);
  if (customCode.success) return { code: customCode.data, params: {} };

  if (issue.code === 'too_big') {
    const params = { limit: Number(issue.maximum) };
    if (issue.origin === 'string') return { code: 'TEXT_TOO_LONG', params };
    return { code: issue.origin === 'array' ? 'TOO_MANY_ITEMS' : 'NUMBER_TOO_LARGE', params };
  }
  if (issue.code === 'too_small') {
    const isNumber = issue.origin === 'number' || issue.origin === 'int';
    return isNumber
      ? { code: 'NUMBER_TOO_SMALL', params: { limit: Number(issue.minimum) } }
      : { code: 'FIELD_REQUIRED', params: {} };
  }
  return { code: 'FIELD_INVALID', params: {} };
}

export function createValidationProblem(allIssues: readonly z.core.$ZodIssue[]): ProblemException {
  const issues = allIssues.slice(0, MAX_FIELD_ERROR_COUNT);
  const detail = issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
  const errors = issues.map((issue) => ({ field: issue.path.join('.'), ...describeIssue(issue) }));
  return new ProblemException('VALIDATION_FAILED', detail, { errors });
}
