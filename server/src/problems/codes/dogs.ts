export const DOGS_PROBLEMS = {} as const;
