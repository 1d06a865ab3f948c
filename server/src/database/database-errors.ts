import { QueryFailedError } from 'typeorm';

/** Returns the SQLSTATE or the socket error code of `error`, or an empty string. */
function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof QueryFailedError && 'constraint' in error && error.constraint === constraintName;
}

/** Matches a foreign key violation, a unique violation or a deadlock. */
export function isWriteConflict(error: unknown): boolean {
  return ['23503', '23505', '40P01'].includes(getErrorCode(error));
}

/** Matches SQLSTATE class 22: a value that its column cannot store. */
export function isDataException(error: unknown): boolean {
  return getErrorCode(error).startsWith('22');
}

export function isDatabaseUnavailable(error: Error): boolean {
  return /^(08|57P|ECONN|EPIPE)/.test(getErrorCode(error)) || /connection (terminated|error)/i.test(error.message);
}
