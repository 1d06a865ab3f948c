/** Bounds of the values entered at the ring, shared by the server and the judge assistant. */
export const RUN_LIMITS = {
  faultCount: 99,
  timeSeconds: 999.99,
  courseLengthM: 999.99,
  /** How far a confirmation time may be ahead of the server's clock. */
  clockSkewMs: 10 * 60 * 1000,
} as const;
