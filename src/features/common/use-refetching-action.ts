import { isRetryable } from '@/api/api-error';
import { useAction } from './use-action';

/** Like `useAction`, and calls `refetch` after a refusal, so that the user sees the state that caused it. */
export function useRefetchingAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
  refetch: () => unknown,
): ReturnType<typeof useAction<Arguments>> {
  return useAction(perform, (error) => {
    if (!isRetryable(error)) void refetch();
    return false;
  });
}
