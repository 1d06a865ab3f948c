import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApiError, toApiError } from '@/api/api-error';
import { isSessionEndError, showErrorToast } from './show-error-toast';

interface Action<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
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
      if (isSessionEndError(caughtError)) return;
      const error = toApiError(caughtError);
      if (!handleError?.(error)) showErrorToast(t, error, () => void run(...actionArguments));
    });
    isRunningRef.current = false;
    setIsRunning(false);
  };
  return { run, isRunning };
}
