export const CATALOGUE_PROBLEMS = {} as const;
