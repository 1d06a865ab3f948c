export const LICENSES_PROBLEMS = {} as const;
