export const LICENSE_NUMBER_MAX_LENGTH = 30;

export const LICENSES_PER_DECISION = 1000;

/** A license can be requested for the current season or the next. */
export function listRequestableSeasons(currentSeason: number): number[] {
  return [currentSeason, currentSeason + 1];
}
