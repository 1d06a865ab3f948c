import type { TFunction } from 'i18next';
import { type ApiError, toApiError } from './api-error';

/** Translates a problem code. The type check fails when a code of the API has no translation. */
export function translateProblem(t: TFunction, { code, params }: Pick<ApiError, 'code' | 'params'>): string {
  return t(`problems.${code}`, { replace: params, defaultValue: t('problems.UNEXPECTED_ERROR') });
}

/** Returns the most specific message for `error`: its first field error's, else its own. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const apiError = toApiError(error);
  return translateProblem(t, apiError.errors[0] ?? apiError);
}
