/** Input limits, shared by the server's schemas and the app's forms. */
export const LIMITS = {
  jsonBodyBytes: 1024 * 1024,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  nameLength: 120,
  longTextLength: 5000,
  trialsPerEvent: 400,
  entriesPerTrial: 1000,
  runsPerSync: 500,
  pageSize: 100,
} as const;
