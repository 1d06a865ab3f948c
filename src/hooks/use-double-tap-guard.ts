import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Wraps an action that removes its row from a list. The second tap of a double tap would land on the row that takes
 * its position, so a call within `DOUBLE_TAP_INTERVAL_MS` of the previous one is ignored.
 */
export function useDoubleTapGuard<Argument>(perform: (argument: Argument) => unknown): (argument: Argument) => void {
  const lastCallTimeRef = useRef(-Infinity);
  return (argument) => {
    if (Date.now() - lastCallTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastCallTimeRef.current = Date.now();
    perform(argument);
  };
}
