export const RUNS_PROBLEMS = {} as const;
