import { QueryFailedError, QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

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

/** SQLSTATEs of a lost connection, too many connections and a shutdown; then socket and DNS error codes. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53300|57P|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** pg gives no code to a dropped connection or to a timeout while waiting for the pool. */
const UNAVAILABLE_MESSAGE_PATTERN = /connection (terminated|error)|timeout exceeded when trying to connect/i;

export function isDatabaseUnavailable(error: Error): boolean {
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(error)) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message) ||
    // TypeORM releases a transaction's query runner when its connection drops between two queries.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  );
}
