export const ORGANISATIONS_PROBLEMS = {} as const;
