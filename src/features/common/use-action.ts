import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApiError, isRetryable, toApiError } from '@/api/api-error';
import { getErrorMessage } from '@/api/problem-message';
import { showToast } from '@/lib/toast';

interface Action<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Matches the rejection of a request that was in flight when its session ended and the API state was reset. */
function isAbortError(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError';
}

function showErrorToast(t: TFunction, error: ApiError, retry: () => void): void {
  // The session guard reports an ended session.
  if (error.code === 'SESSION_CHANGED' || error.code === 'UNAUTHENTICATED') return;
  const action = isRetryable(error) ? { label: t('common.retry'), onPress: retry } : undefined;
  showToast({ tone: 'danger', message: getErrorMessage(t, error), action });
}

/**
 * Wraps an asynchronous user action: it cannot run twice at once, and a failure shows a toast, with Retry when
 * repeating can help. `handleError` returns true for an error that the caller has shown itself.
 */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
  handleError?: (error: ApiError) => boolean,
): Action<Arguments> {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  // State updates after the next render, which is too late for a double tap.
  const isRunningRef = useRef(false);

  // React Compiler skips a hook that has a recursive function declaration.
  const run = async (...actionArguments: Arguments): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await perform(...actionArguments).catch((caughtError: unknown) => {
      if (isAbortError(caughtError)) return;
      const error = toApiError(caughtError);
      if (!handleError?.(error)) showErrorToast(t, error, () => void run(...actionArguments));
    });
    isRunningRef.current = false;
    setIsRunning(false);
  };
  return { run, isRunning };
}
