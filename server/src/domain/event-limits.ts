/** Limits of an event's schedule, shared by the server's schemas and the app's forms. */
export const EVENT_LIMITS = {
  dayCount: 31,
  ringCount: 12,
} as const;
