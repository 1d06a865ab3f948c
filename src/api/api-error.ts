import type { Problem, ProblemCode } from './generated';

/** The error of a failed request: the server's problem document, or a client-side code with status 0. */
export interface ApiError extends Pick<Problem, 'status' | 'params' | 'errors'> {
  code: ProblemCode | 'NETWORK_ERROR' | 'SESSION_CHANGED' | 'UNEXPECTED_ERROR';
}

export function createClientError(code: ApiError['code'], status = 0): ApiError {
  return { status, code, params: {}, errors: [] };
}

/** Narrows a caught value or a hook's `error`. Anything that is not an API error becomes `UNEXPECTED_ERROR`. */
export function toApiError(error: unknown): ApiError {
  const isApiError =
    typeof error === 'object' && error !== null && 'code' in error && 'status' in error && 'errors' in error;
  return isApiError ? (error as ApiError) : createClientError('UNEXPECTED_ERROR');
}

/** Tests whether the API as a whole is unreachable. A 500 is the failure of one request. */
export function isConnectionFailure(error: ApiError): boolean {
  return error.code === 'NETWORK_ERROR' || [502, 503, 504].includes(error.status);
}

/** Tests whether repeating the same request can succeed. */
export function isRetryable(error: ApiError): boolean {
  return error.code === 'NETWORK_ERROR' || error.status >= 500;
}
