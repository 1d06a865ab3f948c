export const ENTRIES_PROBLEMS = {} as const;
