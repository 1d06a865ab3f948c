import { groupBy } from '../common/group-by.js';

export interface PointsResult {
  trialId: string;
  entryId: string;
  dogId: string;
  rank: number;
  points: number;
}

export interface Standing {
  dogId: string;
  rank: number;
  points: number;
  /** Every result that earned points, best first. The first `countedResultCount` make up `points`. */
  results: PointsResult[];
  countedResultCount: number;
}

/** Sums each dog's best `bestResultCount` results (all when null), most points first. Equal sums share a rank. */
export function computeStandings(results: PointsResult[], bestResultCount: number | null): Standing[] {
  const resultsByDogId = groupBy(
    results.toSorted((left, right) => right.points - left.points),
    (result) => result.dogId,
  );
  const totals = [...resultsByDogId]
    .map(([dogId, dogResults]) => {
      const countedResults = dogResults.slice(0, bestResultCount ?? undefined);
      const points = countedResults.reduce((sum, result) => sum + result.points, 0);
      return { dogId, points, results: dogResults, countedResultCount: countedResults.length };
    })
    .sort((left, right) => right.points - left.points || (left.dogId < right.dogId ? -1 : 1));

  let rank = 0;
  return totals.map((total, index) => {
    if (total.points !== totals[index - 1]?.points) rank = index + 1;
    return { ...total, rank };
  });
}
