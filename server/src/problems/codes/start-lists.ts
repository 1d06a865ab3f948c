export const START_LISTS_PROBLEMS = {} as const;
