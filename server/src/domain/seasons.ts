/** Returns the season of a calendar date: the year in which that season starts. */
export function getSeason(date: string, seasonStartMonth: number): number {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  return month >= seasonStartMonth ? year : year - 1;
}

/** Returns the first calendar date of `season`. The season ends the day before `season + 1` starts. */
export function getSeasonStartDate(season: number, seasonStartMonth: number): string {
  return `${season}-${String(seasonStartMonth).padStart(2, '0')}-01`;
}

/** Returns "2027" for a calendar-year season and "2026/27" for any other. */
export function formatSeason(season: number, seasonStartMonth: number): string {
  return seasonStartMonth === 1 ? String(season) : `${season}/${String(season + 1).slice(2)}`;
}
