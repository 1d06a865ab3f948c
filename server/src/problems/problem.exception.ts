import type { ProblemCode } from './problem-codes.js';
import type { FieldError } from './problem.schemas.js';

interface ProblemOptions {
  /** Request field that caused the problem. The app shows the message beside that field. */
  field?: string;
  /** Values that the app interpolates into the translated message. */
  params?: FieldError['params'];
  errors?: FieldError[];
}

/** A refusal that the client can act on. `detail` is for developers; the app shows its translation of `code`. */
export class ProblemException extends Error {
  readonly params: FieldError['params'];
  readonly errors: FieldError[];

  constructor(
    readonly code: ProblemCode,
    detail: string,
    { field, params = {}, errors = [] }: ProblemOptions = {},
  ) {
    super(detail);
    this.params = params;
    this.errors = field ? [{ field, code, params }] : errors;
  }
}
