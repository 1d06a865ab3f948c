import type { TFunction } from 'i18next';
import { isRetryable, toApiError } from '@/api/api-error';
import { getErrorMessage } from '@/api/problem-message';
import { showToast } from '@/lib/toast';

/** Matches the errors of a request whose session has ended. One in flight is aborted when the API state is reset. */
export function isSessionEndError(error: unknown): boolean {
  const isAborted = typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError';
  const { code } = toApiError(error);
  return isAborted || code === 'SESSION_CHANGED' || code === 'UNAUTHENTICATED';
}

/** Reports a failed action, with Retry when repeating can help. `useSessionExpiry` reports an ended session. */
export function showErrorToast(t: TFunction, error: unknown, retry: () => void): void {
  if (isSessionEndError(error)) return;
  const action = isRetryable(toApiError(error)) ? { label: t('common.retry'), onPress: retry } : undefined;
  showToast({ tone: 'danger', message: getErrorMessage(t, error), action });
}
