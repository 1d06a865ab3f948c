import { RUN_LIMITS } from '@domain/run-limits';

export interface ConfirmationClock {
  /** The server's time minus the device's, as last measured. */
  offsetMs: number;
  /** Every new stamp is later than this time, so a device clock that is set back cannot reorder confirmations. */
  floorMs: number;
}

export const INITIAL_CLOCK: ConfirmationClock = { offsetMs: 0, floorMs: 0 };

/** A smaller difference is network latency, and not worth a write to the queue. */
const OFFSET_TOLERANCE_MS = 1000;

/** Returns the clock after a confirmation; its `floorMs` is that confirmation's time. */
export function advanceClock(clock: ConfirmationClock, correctedAt: string | null): ConfirmationClock {
  const correctedAtMs = correctedAt === null ? 0 : Date.parse(correctedAt);
  return { ...clock, floorMs: Math.max(Date.now() + clock.offsetMs, clock.floorMs + 1, correctedAtMs + 1) };
}

/** Returns `clock` itself when `serverTime`, received at the device time `receivedAtMs`, agrees with it. */
export function calibrateClock(clock: ConfirmationClock, serverTime: string, receivedAtMs: number): ConfirmationClock {
  const serverTimeMs = Date.parse(serverTime);
  const offsetMs = serverTimeMs - receivedAtMs;
  // A floor this far ahead came from a stamp that the server refuses; keeping it would spoil every later stamp.
  const isFloorInvalid = clock.floorMs === 0 || clock.floorMs > serverTimeMs + RUN_LIMITS.clockSkewMs;
  if (!isFloorInvalid && Math.abs(offsetMs - clock.offsetMs) < OFFSET_TOLERANCE_MS) return clock;
  return { offsetMs, floorMs: isFloorInvalid ? serverTimeMs : Math.max(clock.floorMs, serverTimeMs) };
}
