/** Limits of a federation's settings, shared by the server's schemas and the app's forms. */
export const FEDERATION_LIMITS = {
  shortNameLength: 12,
  faultPoints: 100,
  maxRefusals: 20,
  rankCount: 50,
  rankingPoints: 999,
  bestResultCount: 200,
} as const;
