export const RESULTS_PROBLEMS = {} as const;
