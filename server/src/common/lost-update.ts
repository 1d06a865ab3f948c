import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { ProblemException } from '../problems/problem.exception.js';

/** Declares the `base` of an update. `shape` must not normalize, because its values are compared with stored ones. */
export function createBaseSchema<Shape extends z.ZodRawShape>(shape: Shape): z.ZodOptional<z.ZodObject<Shape>> {
  return z
    .object(shape)
    .optional()
    .describe('The values that the client last read. An update that would overwrite a later value is refused.');
}

/**
 * Refuses `changes` that would overwrite a value of `stored` that is not in `base`. Writing the stored value again
 * loses nothing, so an update can be repeated after a timeout. The caller must hold the lock on `stored`.
 */
export function assertNoLostUpdate<Base extends object>(
  stored: Record<keyof Base, unknown>,
  base: Base | undefined,
  changes: Partial<Record<keyof Base, unknown>>,
): void {
  if (!base) return;
  const lostFields = (Object.keys(base) as (keyof Base)[]).filter(
    (field) =>
      changes[field] !== undefined &&
      !isDeepStrictEqual(stored[field], base[field]) &&
      !isDeepStrictEqual(stored[field], changes[field]),
  );
  if (lostFields.length > 0) {
    throw new ProblemException('BASE_VALUES_STALE', `base differs from the stored ${lostFields.join(', ')}.`);
  }
}
