export const EVENTS_PROBLEMS = {} as const;
